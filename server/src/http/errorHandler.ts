import { LIMITS } from '@waypurse/core/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { ApiError } from './apiError';
import { DeletedUserError } from '../accounts/users';
import { isConnectionError } from '../db/connection';

const MAX_MESSAGE_LENGTH = 500;

/** Whether a statement violated a foreign key to `users`. */
function referencesDeletedUser({ cause }: Error): boolean {
  return cause instanceof pg.DatabaseError && (cause.constraint ?? '').endsWith('_users_id_fk');
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new ApiError(413, 'request_too_large', `body must be at most ${LIMITS.requestBytes} bytes`);
  if (statusCode === 429) return new ApiError(429, 'rate_limited', error.message);
  if (statusCode < 500)
    return new ApiError(statusCode, 'invalid_request', error.message.slice(0, MAX_MESSAGE_LENGTH));
  if (referencesDeletedUser(error)) return new DeletedUserError();
  if (isConnectionError(error))
    return new ApiError(503, 'database_unavailable', 'the database is unavailable');
  return new ApiError(500, 'internal_error', 'internal server error');
}

/** Replaces Fastify's default handler, whose 500 reply would include SQL parameters. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  void reply.status(statusCode).send({ code, message });
}
