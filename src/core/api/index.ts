export { type ApiClient, readData } from './client';
export { getErrorMessage } from './error-messages';
export { ApiError, hasErrorCode, isUnavailableError, OfflineError } from './errors';
export { limits } from './limits';
export type { Account, ErrorCode, Schemas } from './types';
