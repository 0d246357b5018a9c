import type { PublishedRates } from '@waypurse/server/rates/rateFeeds';
import { strToU8, zipSync } from 'fflate';

/** Builds eurofxref-hist-90d.xml. With single quotes it is eurofxref-daily.xml. */
export function buildEcbXml(publications: PublishedRates[]): string {
  const dayCubes = publications.map(({ day, rates }) => {
    const rateCubes = Object.entries(rates).map(
      ([code, rate]) => `<Cube currency="${code}" rate="${rate}"/>`,
    );
    return `<Cube time="${day}">${rateCubes.join('')}</Cube>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
<gesmes:subject>Reference rates</gesmes:subject>
<Cube>
${dayCubes.join('\n')}
</Cube>
</gesmes:Envelope>`;
}

/** Builds eurofxref-hist.zip: one CSV with "N/A" cells and a trailing comma. */
export function buildEcbZip(publications: PublishedRates[]): Uint8Array {
  const codes = [...new Set(publications.flatMap(({ rates }) => Object.keys(rates))), 'CYP'];
  const rows = publications.map(({ day, rates }) => [day, ...codes.map((code) => rates[code] ?? 'N/A')]);
  const csv = [['Date', ...codes], ...rows].map((cells) => `${cells.join(',')},\n`).join('');
  return zipSync({ 'eurofxref-hist.csv': strToU8(csv) });
}

/** Builds Banca d'Italia's dailyRates CSV, with two countries a currency and an unquoted RUB. */
export function buildBdiCsv({ day, rates }: PublishedRates): string {
  const rows = Object.entries({ ...rates, RUB: 'N.A.' }).flatMap(([code, rate]) =>
    ['NORTHLAND', '"SOUTHLAND, REPUBLIC OF"'].map(
      (country) => `${country},Money,${code},001,${rate},Foreign currency amount for 1 Euro.,${day}`,
    ),
  );
  const header = 'Country,Currency,ISO Code,UIC Code,Rate,Rate convention,Reference date (CET)';
  return [header, ...rows, '', '# These rates are invented.', ''].join('\n');
}
