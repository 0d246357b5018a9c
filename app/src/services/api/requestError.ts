import type { ApiErrorCode } from '@waypurse/core/wire/errorCodes';

/** "unreachable" means no reply in time; "unexpected_reply" one that is not the API's, such as a portal page. */
export type RequestErrorCode = ApiErrorCode | 'unreachable' | 'unexpected_reply';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function isRequestError(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** A rejection handler for best-effort requests. Any other error is rethrown. */
export function ignoreRequestError(error: unknown): void {
  if (!(error instanceof RequestError)) throw error;
}
