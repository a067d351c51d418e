export { expect } from '@playwright/test';

export { readData } from '@/core/api/client';

export { uploadPhoto, type Actor, type Actors, type Session } from './actors';
export {
  DEFAULT_CITY,
  DEFAULT_POSITION,
  DEFAULT_TIME_ZONE,
  getPositionAtDistance,
  START_TIME,
} from './defaults';
export { test } from './fixtures';
export { goOffline, goOnline } from './network';
export { pickDate, pickPhotos, pickTime } from './pickers';
export type { TestServer } from './test-server';
