import type { MinorUnits } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import { type DecimalMark, parseAmount } from '@waypurse/core/money/numberParser';
import { createFailure, type Result } from '@waypurse/core/result';
import { parseShareId } from '@waypurse/core/sharing/shareId';
import { normalizeForSearch } from '@waypurse/core/text';
import { codeSchema, emailSchema, passwordSchema } from '@waypurse/core/wire/accounts';
import { nameSchema } from '@waypurse/core/wire/primitives';
import { z } from 'zod';

/** Reuses a wire schema in a form, reporting any failure as the translatable `errorCode`. */
function withErrorCode<Output>(
  schema: z.ZodType<Output, string>,
  errorCode: string,
): z.ZodType<Output, string> {
  return z
    .string()
    .refine((text) => schema.safeParse(text).success, errorCode)
    .pipe(schema);
}

export const emailFieldSchema = withErrorCode(emailSchema, 'email_invalid');
export const newPasswordFieldSchema = withErrorCode(passwordSchema, 'password_length');
export const nameFieldSchema = z
  .string()
  .trim()
  .min(1, 'name_required')
  .pipe(withErrorCode(nameSchema, 'name_invalid'));
export const codeFieldSchema = withErrorCode(codeSchema, 'code_invalid');
export const shareIdFieldSchema = z.string().transform(parseShareId).pipe(z.string('share_id_invalid'));

export function parsePositiveAmount(
  text: string,
  currency: CurrencyCode,
  decimalMark: DecimalMark,
): Result<MinorUnits, string> {
  const amount = parseAmount(text, currency, decimalMark);
  return amount.ok && amount.value === 0 ? createFailure('amount_not_positive') : amount;
}

/** Returns the value of `result` inside a transform, or reports its error code at `path`. */
export function unwrapField<Value>(
  result: Result<Value, string>,
  context: z.core.$RefinementCtx,
  path: (string | number)[],
): Value {
  if (result.ok) return result.value;
  context.addIssue({ code: 'custom', path, message: result.error });
  return z.NEVER;
}

/** A name that differs from all of `takenNames`, ignoring case and accents. */
export function createUniqueNameSchema(takenNames: readonly string[]): z.ZodType<string, string> {
  const normalizedNames = takenNames.map(normalizeForSearch);
  return nameFieldSchema.refine((name) => !normalizedNames.includes(normalizeForSearch(name)), 'name_taken');
}
