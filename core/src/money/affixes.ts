import { normalizeForSearch } from '../text';
import { CURRENCIES, isCurrencyCode } from './currencies';

/** Signs and abbreviations on price tags that the currency table does not list. */
const INFORMAL_SIGNS =
  'US$ AU$ S$ Fr SFr TL RMB yuan kroner kronor reais đ 円 元 원 บาท р руб грн лв дин د.إ ر.س ج.م د.أ د.ك';

/** These match the signs of the kyat and the pula, but "5k" means 5,000 and "50p" means 0.50. */
const SCALING_SUFFIX = /^\s*[Kkp]\.?$/;

function normalizeAffix(affix: string): string {
  return normalizeForSearch(affix.normalize('NFKC')).replace(/[\s.]/g, '');
}

/** Returns the unit of a currency's name in the singular and the plural, such as "Dollar" and "Dollars". */
function listUnitNames(currencyName: string): string[] {
  const unitName = currencyName.slice(currencyName.lastIndexOf(' ') + 1);
  return [unitName, `${unitName}s`];
}

const CURRENCY_AFFIXES = new Set(
  [
    ...CURRENCIES.flatMap(({ code, symbol, localSymbol, name }) => [
      code,
      symbol,
      localSymbol,
      ...listUnitNames(name),
    ]),
    ...INFORMAL_SIGNS.split(' '),
  ].map(normalizeAffix),
);

/** Accepts nothing, one currency sign, code or name, or a code and a sign as in "USD $". */
function isValidAffix(affix: string): boolean {
  const text = normalizeAffix(affix);
  if (text === '' || CURRENCY_AFFIXES.has(text)) return true;
  return isCurrencyCode(text.slice(0, 3).toUpperCase()) && CURRENCY_AFFIXES.has(text.slice(3));
}

/** Rewrites price notations whose punctuation would otherwise be read as an operator or a decimal mark. */
export function normalizePriceNotation(text: string): string {
  return (
    text
      // The marks around a copied figure: "≈ €12", "+€12", "12 =".
      .replace(/^[\s≈~=+]+|[\s=]+$/g, '')
      // A dash for no cents: "12,-", "12:-", "500/-".
      .replace(/(\d)[.,:/]-+(?![^+*×/÷]*\d)/g, '$1')
      // The sign of the Peruvian sol: "S/ 12", "S/.12".
      .replace(/(^|[^a-z])S\/\.?/gi, '$1PEN')
      // The euro sign as the decimal mark: "12€50".
      .replace(/(\d)(?:€| € )(\d\d)(?![\d.,])/g, '$1,$2')
  );
}

/** Returns the number in `text` without a currency at either end, or null when anything else surrounds it. */
export function stripAffixes(text: string): string | null {
  // A point directly after a letter closes an abbreviation, as in "Rs.500". Any other starts a fraction.
  const withLeadingZero = text.replace(
    /^((?:\D*[^\d\p{L}])?)([.,]\d)/u,
    (_, prefix, fraction) => `${prefix}0${fraction}`,
  );
  const withoutFullStop = withLeadingZero.replace(/([.,]\d{1,2})\.$/, '$1');
  const match = /^(\D*)(\d(?:.*\d)?[.,]?)(\D*)$/.exec(withoutFullStop);
  if (!match) return null;
  const [, prefix = '', number = '', suffix = ''] = match;
  if (SCALING_SUFFIX.test(suffix)) return null;
  return isValidAffix(prefix) && isValidAffix(suffix) ? number : null;
}
