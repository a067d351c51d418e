import { randomUUID } from 'expo-crypto';

import type { Block } from '@/core/queries/blocks';

import { deleteRecordById, insertRecordOnce } from '../record-writes';
import type { Router } from '../route-types';

export function buildBlock(overrides: Partial<Block> = {}): Block {
  return { id: randomUUID(), name: 'Daniel', createdAt: '2027-01-09T09:00:00.000Z', ...overrides };
}

/** A new block takes the id of its target, so that a list can leave that post out. */
export function registerBlockRoutes(router: Router): Block[] {
  const blocks: Block[] = [];
  router.get('/me/blocks', () => ({ items: blocks, nextCursor: null }));
  router.post('/me/blocks', ({ body }) => insertRecordOnce(blocks, buildBlock({ id: body.targetId })));
  router.delete('/me/blocks/{id}', ({ params }) => deleteRecordById(blocks, params.id));
  return blocks;
}
