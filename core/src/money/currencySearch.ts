import { normalizeForSearch } from '../text';
import { CURRENCIES, type Currency } from './currencies';

const NO_MATCH = Infinity;

/** Returns a rank for `currency` against the normalized `query`. Lower is better. */
function rankMatch(currency: Currency, query: string): number {
  const code = currency.code.toLowerCase();
  if (code === query || normalizeForSearch(currency.symbol) === query) return 0;
  const names = [currency.name, ...currency.countries].map(normalizeForSearch);
  if (names.includes(query)) return 1;
  if (code.startsWith(query)) return 2;
  if (names.some((name) => name.startsWith(query))) return 3;
  return names.some((name) => name.includes(query)) ? 4 : NO_MATCH;
}

/** Finds currencies by code, symbol, name or country, best match first. */
export function searchCurrencies(query: string): Currency[] {
  const normalizedQuery = normalizeForSearch(query.trim());
  return CURRENCIES.map((currency) => ({ currency, rank: rankMatch(currency, normalizedQuery) }))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((left, right) => left.rank - right.rank)
    .map(({ currency }) => currency);
}
