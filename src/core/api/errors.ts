import type { ErrorCode, Schemas } from './types';

/** The server answered with an error response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly body: Schemas['ErrorResponse'],
  ) {
    super(`HTTP ${status} ${body.code}: ${body.message}`);
  }
}

/** No complete response arrived: the network is down or the request timed out. */
export class OfflineError extends Error {
  override readonly name = 'OfflineError';
}

/** An attempt whose response was lost created the record, and the record cannot take the later changes. */
export class EarlierVersionStoredError extends Error {
  override readonly name = 'EarlierVersionStoredError';
}

/** The file of a picked photo is no longer on the device. */
export class MissingPhotoError extends Error {
  override readonly name = 'MissingPhotoError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.body.code === code;
}

/** True when the resource was deleted or the account may no longer read it, so a cached copy must not be used. */
export function isUnavailableError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
