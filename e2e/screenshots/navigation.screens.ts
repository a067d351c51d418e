import { storageKeys } from '@dev/browser-adapters/storage-keys';

import { goOffline } from '../support';
import { captureScreen, captureState, signInAsOwner } from './support';

const QUERY_CACHE_KEY = `${storageKeys.keyValueStorePrefix}query-cache`;

captureScreen('not-found', { signIn: signInAsOwner, url: '/no-such-screen', states: ['content', 'small'] });

captureState('offline-start-without-cache', {
  signIn: signInAsOwner,
  url: '/',
  preparePage: async (page) => {
    await goOffline(page);
    await page.addInitScript((key) => localStorage.removeItem(key), QUERY_CACHE_KEY);
    await page.reload();
  },
});
