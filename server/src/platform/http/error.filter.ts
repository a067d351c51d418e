import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, Logger } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import {
  isConnectionError,
  isForeignKeyViolation,
  isPrimaryKeyViolation,
} from '../database/database-errors.js';
import { AppError, createValidationError, type ErrorCode } from '../errors.js';

const ERROR_CODE_BY_FRAMEWORK_STATUS: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const error = convertToAppError(exception);
    if (error.cause instanceof Error) {
      this.logger.error({ requestId: reply.request.id, code: error.code }, error.cause.stack);
    }
    sendError(reply, error);
  }
}

/** The router rejects an undecodable or overlong path before ErrorFilter can see it. */
export function sendRouterError(error: Error, _request: unknown, reply: FastifyReply): void {
  sendError(reply, createValidationError({ url: error.message }));
}

function sendError(reply: FastifyReply, error: AppError): void {
  void reply
    .status(error.httpStatus)
    .type('application/json')
    .send({ code: error.code, message: error.message, ...error.details });
}

function convertToAppError(exception: unknown): AppError {
  if (exception instanceof AppError) {
    return exception;
  }
  if (exception instanceof HttpException && exception.getStatus() < 500) {
    const code = ERROR_CODE_BY_FRAMEWORK_STATUS[exception.getStatus()] ?? 'validation_failed';
    return new AppError(code, exception.message);
  }
  if (isPrimaryKeyViolation(exception)) {
    return new AppError('id_conflict', 'id is already used by another record');
  }
  if (isForeignKeyViolation(exception)) {
    return new AppError('not_found', 'A record that the request refers to was deleted during the request');
  }
  if (isConnectionError(exception)) {
    return new AppError('service_unavailable', 'The database is unreachable', {}, { cause: exception });
  }
  return new AppError('internal_error', 'The request failed on the server', {}, { cause: exception });
}
