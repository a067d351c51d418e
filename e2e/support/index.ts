export { expect } from '@playwright/test';

export { readData } from '@/core/api/client';

export { uploadPhoto, type Actors } from './actors';
export { getPositionAtDistance } from './defaults';
export { test } from './fixtures';
export { goOffline } from './network';
export { pickDate, pickPhotos, pickTime } from './pickers';
