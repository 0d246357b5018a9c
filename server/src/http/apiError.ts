import type { ApiErrorCode } from '@waypurse/core/wire/errorCodes';

/** An expected failure, sent to the client as `{code, message}` with `statusCode`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}
