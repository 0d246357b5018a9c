import * as isoCurrencies from 'dinero.js/currencies';

import currencyNames from './currencyNames.json' with { type: 'json' };

/** An ISO 4217 alphabetic code. */
export type CurrencyCode = string;

export interface Currency {
  code: CurrencyCode;
  name: string;
  /** Unique among currencies, such as "MX$". */
  symbol: string;
  /** The symbol printed in its own countries, such as "$". */
  localSymbol: string;
  flag: string;
  countries: string[];
  decimals: number;
  /** Whether everyday prices are whole numbers, as in JPY and IDR. */
  hasWholePrices: boolean;
}

/** Currencies with ISO decimals that are absent from everyday prices. */
const WHOLE_PRICE_CODES = new Set(
  'AFN ALL AMD ARS CDF COP CRC HUF IDR IQD IRR KHR KPW KZT LAK LBP MGA MMK MNT PKR RSD SOS SYP TWD TZS UZS YER'.split(
    ' ',
  ),
);

/** MGA and MRU divide into fifths, which are written with two decimals. */
const NON_DECIMAL_CURRENCY_DECIMALS = 2;

function buildCurrency(names: (typeof currencyNames)[number]): Currency {
  const { base, exponent } = isoCurrencies[names.code as keyof typeof isoCurrencies];
  const decimals = base === 10 ? exponent : NON_DECIMAL_CURRENCY_DECIMALS;
  return { ...names, decimals, hasWholePrices: decimals === 0 || WHOLE_PRICE_CODES.has(names.code) };
}

export const CURRENCIES: readonly Currency[] = currencyNames.map(buildCurrency);

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getCurrency(code: CurrencyCode): Currency {
  const currency = currenciesByCode.get(code);
  if (!currency) throw new RangeError(`code "${code}" is not a supported ISO 4217 currency`);
  return currency;
}
