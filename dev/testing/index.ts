export { createInMemoryApi } from '../in-memory-api';
export { buildOwnerAccount, buildVetAccount } from '../in-memory-api/routes/accounts';
export { createFakeDevice, DEVICE_POSITION, PICKED_PHOTO } from './fake-device';
export { pressButton } from './press-button';
export { flushRequests, readStoredText, renderApp } from './render-app';
export { renderAppHook } from './render-app-hook';
