import { z } from 'zod';

import { isBuiltInCategory } from '../ledger/categories';
import { LIMITS } from '../limits';
import { countDecimals, type DecimalString, toMinorUnits } from '../money/amount';
import { type CurrencyCode, getCurrency, isCurrencyCode } from '../money/currencies';
import { removeUnstorableCharacters } from '../text';

export const EARLIEST_DAY = '1970-01-01';
export const LATEST_DAY = '2199-12-31';

export const idSchema = z.guid().toLowerCase();

export const daySchema = z.iso
  .date({ abort: true })
  .refine(
    (day) => day >= EARLIEST_DAY && day <= LATEST_DAY,
    `must be between ${EARLIEST_DAY} and ${LATEST_DAY}`,
  );

/** An ISO 8601 instant, normalized to UTC with milliseconds so that instants sort as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => new Date(instant).toISOString())
  .refine((instant) => /^\d{4}-/.test(instant), 'must have a four-digit year in UTC');

export const currencySchema = z
  .string()
  .refine(isCurrencyCode, { error: 'must be an ISO 4217 currency code', abort: true });

export const decimalSchema = z
  .string()
  .regex(/^\d{1,16}(\.\d{1,24})?$/, { error: 'must be a decimal string such as "12.50"', abort: true });

export const signedDecimalSchema = z
  .string()
  .regex(/^-?\d{1,16}(\.\d{1,24})?$/, { error: 'must be a decimal string such as "-12.50"', abort: true });

export const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'must be a color such as "#CC4A28"');

export const categoryKeySchema = z
  .string()
  .refine(
    (key) => isBuiltInCategory(key) || idSchema.safeParse(key).success,
    'must be a built-in category key or a category id',
  );

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `must have at most ${maxLength} characters`)
    .refine(
      (text) => removeUnstorableCharacters(text) === text,
      'must not contain NUL or unpaired surrogates',
    );
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1, 'must not be empty');

/** Whether `amount` fits the decimals of `currency` and the range of minor units. */
export function isRepresentable(amount: DecimalString, currency: CurrencyCode): boolean {
  return (
    countDecimals(amount) <= getCurrency(currency).decimals &&
    Math.abs(toMinorUnits(amount, currency)) < LIMITS.minorUnits
  );
}

export function isPositiveAmount(amount: DecimalString, currency: CurrencyCode): boolean {
  return Number(amount) > 0 && isRepresentable(amount, currency);
}

export const errorSchema = z.object({ code: z.string(), message: z.string() });
