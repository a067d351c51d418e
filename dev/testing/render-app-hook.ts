import type { Account } from '@/core/api';

import { buildOwnerAccount } from '../in-memory-api/routes/accounts';
import { renderApp } from './render-app';

/** Runs a hook in a screen of the signed-in app. `getResult` returns its latest result. */
export async function renderAppHook<Result>(useHook: () => Result, account: Account = buildOwnerAccount()) {
  const recordResult = jest.fn();

  function HookScreen() {
    recordResult(useHook());
    return null;
  }

  const app = await renderApp({ url: '/hook', account, routes: { '(account)/hook': HookScreen } });
  return { ...app, getResult: (): Result => recordResult.mock.lastCall[0] };
}
