import type { CurrencyCode } from '../money/currencies';

/** The scripts that ML Kit recognizes, one per call. Each of the others also covers Latin. */
export type TextScript = 'latin' | 'japanese' | 'chinese' | 'korean' | 'devanagari';

const SCRIPTS_BY_CURRENCY: Record<CurrencyCode, TextScript> = {
  JPY: 'japanese',
  CNY: 'chinese',
  HKD: 'chinese',
  MOP: 'chinese',
  TWD: 'chinese',
  KRW: 'korean',
  KPW: 'korean',
  INR: 'devanagari',
  NPR: 'devanagari',
};

/** Returns the script in which receipts are printed where `currency` is used. */
export function getScriptForCurrency(currency: CurrencyCode): TextScript {
  return SCRIPTS_BY_CURRENCY[currency] ?? 'latin';
}
