/** The outcome of an operation that can fail on user input. `error` is a code that the app translates. */
export type Result<Value, ErrorCode> = { ok: true; value: Value } | { ok: false; error: ErrorCode };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const ErrorCode>(error: ErrorCode): Result<never, ErrorCode> {
  return { ok: false, error };
}
