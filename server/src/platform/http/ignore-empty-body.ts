import type { FastifyRequest } from 'fastify';

/** Many HTTP clients send a JSON content type on every request. With it, Fastify refuses an empty body. */
export async function ignoreEmptyBody({ headers }: FastifyRequest): Promise<void> {
  const hasBody = Number(headers['content-length']) > 0 || headers['transfer-encoding'] !== undefined;
  if (!hasBody && headers['content-type']?.startsWith('application/json')) {
    delete headers['content-type'];
  }
}
