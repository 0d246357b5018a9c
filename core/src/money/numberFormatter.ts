import { type DecimalString, type MinorUnits, toDecimalString } from './amount';
import { type CurrencyCode, getCurrency } from './currencies';
import { normalizeNumerals } from './digits';
import { type DecimalMark, parseDigits } from './numberParser';

export interface MoneyOptions {
  /** Prefixes "≈", for a figure that includes an estimate. */
  isEstimate?: boolean;
  /** Omits an all-zero fraction, as in "of €2,400". */
  trimZeroFraction?: boolean;
  /** Prefixes "+" to a positive amount. */
  showPlusSign?: boolean;
}

export interface NumberFormatter {
  decimalMark: DecimalMark;
  formatNumber(value: number, minDecimals?: number, maxDecimals?: number): string;
  /** Formats the decimal mark followed by `digits`, which may be empty. */
  formatFraction(digits: string): string;
  /** Formats an amount without its symbol. */
  formatAmount(amount: MinorUnits, currency: CurrencyCode, options?: MoneyOptions): string;
  formatMoney(amount: MinorUnits, currency: CurrencyCode, options?: MoneyOptions): string;
  /**
   * Formats the initial text of a number field, without trailing zeros. It has no grouping, because deleting
   * a digit of "2,400" would leave "2,40", which reads as 2.40.
   */
  formatEditableNumber(value: DecimalString): string;
  /** Like `formatEditableNumber`, but an amount with a fraction keeps all of its currency's decimals. */
  formatEditableAmount(amount: MinorUnits, currency: CurrencyCode): string;
  /** Formats a quoted exchange rate, which is at least 1, to about five significant digits. */
  formatQuotedRate(rate: DecimalString): string;
}

const NO_BREAK_SPACE = '\u00a0';

/** A few locales group digits in pairs or with a rare separator, which the parser refuses. */
function hasReadableGrouping(locale: string): boolean {
  const sample = new Intl.NumberFormat(locale).format(123_456_789);
  return parseDigits(sample, { decimals: 0, decimalMark: '.' })?.integer === '123456789';
}

/** Creates a formatter for a BCP 47 `locale`. It uses only the Intl features that Hermes has. */
export function createNumberFormatter(locale: string): NumberFormatter {
  const intlFormats = new Map<string, Intl.NumberFormat>();
  const useGrouping = hasReadableGrouping(locale);

  function formatNumber(value: number, minDecimals = 0, maxDecimals = minDecimals): string {
    const key = `${minDecimals}-${maxDecimals}`;
    let intlFormat = intlFormats.get(key);
    if (!intlFormat) {
      intlFormat = new Intl.NumberFormat(locale, {
        useGrouping,
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
      });
      intlFormats.set(key, intlFormat);
    }
    return intlFormat.format(value);
  }

  const nativeDecimalMark = [...formatNumber(1.5, 1)].slice(1, -1).join('');
  const decimalMark = normalizeNumerals(nativeDecimalMark) === ',' ? ',' : '.';
  const currencySample = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(1);
  const isSymbolSuffix = normalizeNumerals(currencySample).startsWith('1');

  function formatAmount(amount: MinorUnits, currency: CurrencyCode, options: MoneyOptions = {}): string {
    const { decimals, hasWholePrices } = getCurrency(currency);
    const value = amount / 10 ** decimals;
    const hidesFraction = Number.isInteger(value) && (hasWholePrices || options.trimZeroFraction);
    return formatNumber(value, hidesFraction ? 0 : decimals);
  }

  function attachSymbol(number: string, symbol: string): string {
    if (isSymbolSuffix) return number + NO_BREAK_SPACE + symbol;
    return /[a-zà-ž.]$/i.test(symbol) ? symbol + NO_BREAK_SPACE + number : symbol + number;
  }

  function formatMoney(amount: MinorUnits, currency: CurrencyCode, options: MoneyOptions = {}): string {
    const money = attachSymbol(
      formatAmount(Math.abs(amount), currency, options),
      getCurrency(currency).symbol,
    );
    const plusSign = options.showPlusSign && amount > 0 ? '+' : '';
    return (options.isEstimate ? `≈${NO_BREAK_SPACE}` : '') + (amount < 0 ? '−' : plusSign) + money;
  }

  return {
    decimalMark,
    formatNumber,
    formatFraction: (digits) =>
      nativeDecimalMark + [...digits].map((digit) => formatNumber(Number(digit))).join(''),
    formatAmount,
    formatMoney,
    formatEditableNumber: (value) => value.replace(/\.0*$|(\.\d*[1-9])0+$/, '$1').replace('.', decimalMark),
    formatEditableAmount: (amount, currency) =>
      toDecimalString(amount, currency).replace(/\.0+$/, '').replace('.', decimalMark),
    formatQuotedRate(rate) {
      const maxDecimals = Math.max(5 - String(Math.trunc(Number(rate))).length, 0);
      return formatNumber(Number(rate), maxDecimals >= 2 ? 2 : 0, maxDecimals);
    },
  };
}
