import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';
// SQLSTATE classes 08 (connection exception) and 57P (shutdown), too_many_connections, and the code
// of a database that does not accept connections.
const CONNECTION_SQLSTATE_PATTERN = /^(08|57P|53300|55000)/;
const SOCKET_ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg reports these failures as plain errors without a code.
const CLIENT_ERROR_MESSAGE_PATTERN =
  /^Connection terminated|not queryable|timeout exceeded when trying to connect/;

export function isPrimaryKeyViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === `${error.table}_pkey`
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    CONNECTION_SQLSTATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODE_PATTERN.test(code) ||
    CLIENT_ERROR_MESSAGE_PATTERN.test(error.message)
  );
}
