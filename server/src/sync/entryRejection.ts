import type { RejectionReason } from '@waypurse/core/wire/errorCodes';
import type { EntryResult } from '@waypurse/core/wire/sync';
import type { z } from 'zod';

/** Thrown while an entry is validated, before it has written anything. */
export class EntryRejection extends Error {
  constructor(
    readonly reason: RejectionReason,
    message: string,
  ) {
    super(message);
  }

  static fromZodError({ issues: [issue] }: z.ZodError): EntryRejection {
    return new EntryRejection('invalid_entry', `${issue?.path.join('.')}: ${issue?.message}`);
  }

  toResult(entryId: string): EntryResult {
    return { id: entryId, status: 'rejected', reason: this.reason, message: this.message };
  }
}

export function parsePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  const parsed = schema.safeParse(payload);
  if (!parsed.success) throw EntryRejection.fromZodError(parsed.error);
  return parsed.data;
}
