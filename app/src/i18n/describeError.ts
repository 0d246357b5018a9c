import { type CurrencyCode, getCurrency } from '@waypurse/core/money/currencies';
import type { TFunction } from 'i18next';

import { en } from './en';
import { RequestError } from '../services/api/requestError';
import { RuleViolation } from '../services/ruleViolation';

const DISK_FULL_MESSAGE = /disk is full|no space|enough space|ENOSPC/i;
const MAX_CAUSE_LENGTH = 160;

function isKeyOf<Messages extends object>(messages: Messages, key: string): key is keyof Messages & string {
  return key in messages;
}

/** Returns the innermost message. drizzle wraps SQLite's error in one that quotes the whole query. */
function getRootMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : getRootMessage(error.cause);
}

export function describeRejection(t: TFunction, reason: string): string {
  return t(`rejection.${isKeyOf(en.rejection, reason) ? reason : 'invalid_entry'}`);
}

/** Says what went wrong in an action and what to do next. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof RuleViolation) return describeRejection(t, error.reason);
  if (error instanceof RequestError)
    return t(`requestError.${isKeyOf(en.requestError, error.code) ? error.code : 'internal_error'}`);
  const cause = getRootMessage(error);
  return DISK_FULL_MESSAGE.test(cause)
    ? t('error.diskFull')
    : t('error.unknown', { cause: cause.slice(0, MAX_CAUSE_LENGTH) });
}

/** Translates a validation code. `currency` is that of an amount field. */
export function describeFieldError(t: TFunction, code: string, currency?: CurrencyCode): string {
  if (code === 'number_too_precise' && currency) {
    const { name, decimals } = getCurrency(currency);
    return decimals === 0
      ? t('error.wholeCurrency', { name })
      : t('error.currencyDecimals', { name, decimals });
  }
  return t(`fieldError.${isKeyOf(en.fieldError, code) ? code : 'invalid'}`);
}
