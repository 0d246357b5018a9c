/** Regenerates core's bundled currency names from Unicode CLDR, because Hermes has no `Intl.DisplayNames`. */
import { writeFileSync } from 'node:fs';

import cldr from 'cldr-core/supplemental/currencyData.json';
import * as isoCurrencies from 'dinero.js/currencies';

type CurrencyPeriods = Record<string, { _from?: string; _to?: string; _tender?: string } | undefined>[];

const OUTPUT_PATH = 'core/src/money/currencyNames.json';
/** Currencies withdrawn since this day stay selectable for recent trips. */
const EARLIEST_WITHDRAWAL = '2025-07-01';
const EXTRA_COUNTRY_NAMES: Record<string, string[]> = {
  AE: ['UAE', 'Dubai'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales'],
  ID: ['Bali'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA'],
};

const regionNames = new Intl.DisplayNames('en', { type: 'region' });
const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

function listRegions(code: string): string[] {
  return Object.entries<CurrencyPeriods>(cldr.supplemental.currencyData.region)
    .filter(([, periods]) =>
      periods.some(
        ({ [code]: period }) =>
          period && period._tender !== 'false' && (period._to ?? '9999') >= EARLIEST_WITHDRAWAL,
      ),
    )
    .map(([region]) => region);
}

function getSymbol(currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const parts = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).formatToParts(
    1,
  );
  return parts.find((part) => part.type === 'currency')?.value ?? currency;
}

function getFlag(code: string): string {
  if (code.startsWith('X')) return '🌐';
  return String.fromCodePoint(...[...code.slice(0, 2)].map((letter) => 0x1f1e6 + letter.charCodeAt(0) - 65));
}

const codes = Object.keys(isoCurrencies).filter((code) => listRegions(code).length > 0);
const localSymbols = codes.map((code) => getSymbol(code, 'narrowSymbol'));

const lines = codes.map((code) => {
  const localSymbol = getSymbol(code, 'narrowSymbol');
  // "5 K" reads as five thousand, so the kyat keeps its code.
  const isUnique =
    localSymbol !== 'K' && localSymbols.filter((symbol) => symbol === localSymbol).length === 1;
  // Phone fonts lack some rarer signs, and right-to-left ones reorder the digits around them.
  const isWidelyRendered = /^[\u0020-\u024f\u0e3f\u20a0-\u20be]+$/.test(localSymbol);
  return JSON.stringify({
    code,
    name: currencyNames.of(code),
    symbol: isUnique && isWidelyRendered ? localSymbol : getSymbol(code, 'symbol'),
    localSymbol,
    flag: getFlag(code),
    countries: listRegions(code).flatMap((region) => [
      regionNames.of(region),
      ...(EXTRA_COUNTRY_NAMES[region] ?? []),
    ]),
  });
});

writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
