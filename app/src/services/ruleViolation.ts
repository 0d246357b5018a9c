import type { RejectionReason } from '@waypurse/core/wire/errorCodes';

/** An edit that the phone refuses because the server would reject it for `reason`. */
export class RuleViolation extends Error {
  constructor(
    readonly reason: RejectionReason,
    message: string,
  ) {
    super(message);
  }
}

export function checkLimit(reason: RejectionReason, resultingCount: number, maxCount: number): void {
  if (resultingCount > maxCount)
    throw new RuleViolation(reason, `row count ${resultingCount} exceeds the limit of ${maxCount}`);
}
