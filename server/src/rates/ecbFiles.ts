import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { daySchema } from '@waypurse/core/wire/primitives';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { z } from 'zod';

import { perEurRatesSchema, type PublishedRates } from './rateFeeds';

const publicationsSchema = z.array(z.object({ day: daySchema, rates: perEurRatesSchema })).min(1);

function listCubes(parent: XmlElement | null): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement => child instanceof XmlElement && child.name === 'Cube',
  );
}

/** Parses eurofxref-daily.xml or eurofxref-hist-90d.xml. */
export function parseEcbXml(xml: string): PublishedRates[] {
  const dayCubes = listCubes(parseXml(xml).root).flatMap(listCubes);
  return publicationsSchema.parse(
    dayCubes.map((dayCube) => ({
      day: dayCube.attributes.time,
      rates: Object.fromEntries(
        listCubes(dayCube).map(({ attributes }) => [attributes.currency, attributes.rate]),
      ),
    })),
  );
}

/** Parses eurofxref-hist.zip: one CSV with a column per currency, "N/A" cells and a trailing comma. */
export function parseEcbHistory(zip: Uint8Array): PublishedRates[] {
  const [csv = new Uint8Array()] = Object.values(unzipSync(zip));
  const { data, errors } = Papa.parse<Record<string, string>>(strFromU8(csv), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  if (errors[0]) throw new Error(`ECB history row ${errors[0].row} is malformed: ${errors[0].message}`);
  return publicationsSchema.parse(
    data.map(({ Date: day, ...cells }) => ({
      day,
      rates: Object.fromEntries(
        Object.entries(cells).filter(([currency, rate]) => currency !== '' && rate !== 'N/A'),
      ),
    })),
  );
}
