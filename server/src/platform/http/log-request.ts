import { Logger } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';

const logger = new Logger('Request');

/** Logs the route pattern, never the URL, headers or body: those hold tokens, codes and positions. */
export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  logger.log({
    requestId: request.id,
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  });
}
