import type { Schemas } from '@/core/api/types';

import type { Actors } from './actors';

export async function hidePost(actors: Actors, target: Omit<Schemas['CreateReportRequest'], 'reason'>) {
  const moderator = await actors.createModerator();
  await moderator.api.POST('/moderation/posts/{targetType}/{targetId}/hide', {
    params: { path: target },
    body: { reason: 'spam' },
  });
}
