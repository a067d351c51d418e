import { expect, it, vi } from 'vitest';
import type { Transaction } from '../../src/platform/database/database.js';
import { useTestServer } from '../support/use-test-server.js';

const { database } = await useTestServer();

it('refuses a statement after its transaction has committed', async () => {
  const endedTransaction = await database.runInTransaction(async (transaction) => transaction);

  await expect(endedTransaction.query('SELECT 1')).rejects.toThrow('The transaction has ended');
});

it('refuses the next statement of a branch after another branch has rejected', async () => {
  const runTwoStatements = vi.fn(async (transaction: Transaction) => {
    await transaction.query('SELECT 1');
    await transaction.query('SELECT 2');
  });

  const result = database.runInTransaction((transaction) =>
    Promise.all([runTwoStatements(transaction), Promise.reject(new Error('Rollback'))]),
  );

  await expect(result).rejects.toThrow('Rollback');
  await expect(runTwoStatements.mock.results[0]?.value).rejects.toThrow('The transaction has ended');
});
