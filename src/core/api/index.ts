export { type ApiClient, readData } from './client';
export { getErrorMessage } from './error-messages';
export {
  ApiError,
  EarlierVersionStoredError,
  hasErrorCode,
  isUnavailableError,
  MissingPhotoError,
  OfflineError,
} from './errors';
export { limits } from './limits';
export type { Account, ErrorCode, Schemas } from './types';
