import { createRequire } from 'node:module';

import { CURRENCIES } from '@waypurse/core/money/currencies';
import { createNumberFormatter } from '@waypurse/core/money/numberFormatter';
import {
  createEqualSplit,
  getWeightDecimals,
  isSplitComplete,
  type Split,
  SPLIT_MODES,
} from '@waypurse/core/splits/shares';
import fc from 'fast-check';

import { createExpense, createLiveRate } from './fixtures';

/** Every locale in Unicode's CLDR. */
export const LOCALES: string[] = createRequire(import.meta.url)('cldr-core/availableLocales.json')
  .availableLocales.full;

/** One locale for each way of writing numbers: separators, lakh grouping, minimum grouping and other digits. */
const DISTINCT_LOCALES = 'en-US de-DE fr-FR de-CH es-ES en-IN ar-EG fa-IR bn-BD my-MM he-IL ff-Adlm'.split(
  ' ',
);

export const PARTICIPANT_IDS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'];

export const formatterArbitrary = fc
  .oneof(fc.constantFrom(...DISTINCT_LOCALES), fc.constantFrom(...LOCALES))
  .map((locale) => ({ ...createNumberFormatter(locale), [fc.toStringMethod]: () => locale }));

/** Any currency, with extra weight on those that have zero or three decimals. */
export const currencyArbitrary = fc.oneof(
  fc.constantFrom('EUR', 'JPY', 'JOD', 'IDR', 'IQD'),
  fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
);

/** A positive integer of up to `maxDigitCount` digits, with every length equally likely. */
export function createAmountArbitrary(maxDigitCount: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: 1, max: maxDigitCount })
    .chain((digitCount) => fc.integer({ min: 10 ** (digitCount - 1), max: 10 ** digitCount - 1 }));
}

/** A complete split in any mode. Its weights may miss their total by the tolerated 0.01. */
export function createSplitArbitrary(amountLocal: number, currency: string): fc.Arbitrary<Split> {
  return fc
    .tuple(
      fc.constantFrom(...SPLIT_MODES),
      fc.shuffledSubarray(PARTICIPANT_IDS, { minLength: 1 }),
      fc.constantFrom(0, 1, -1),
    )
    .chain(([mode, participantIds, errorSign]): fc.Arbitrary<Split> => {
      if (mode === 'equal') return fc.constant(createEqualSplit(participantIds));
      const unit = 10 ** getWeightDecimals(mode, currency);
      const fullWeight = mode === 'percent' ? 100 * unit : amountLocal;
      const totalWeight = Math.max(fullWeight + errorSign * Math.floor(unit / 100), 1);
      const cutCount = participantIds.length - 1;
      return fc
        .array(fc.integer({ min: 0, max: totalWeight }), { minLength: cutCount, maxLength: cutCount })
        .map((cuts) => {
          const bounds = [0, ...cuts, totalWeight].sort((left, right) => left - right);
          const parts = participantIds.map((participantId, index) => ({
            participantId,
            weight: bounds[index + 1]! - bounds[index]!,
          }));
          return { mode, parts };
        });
    })
    .filter((split) => isSplitComplete({ amountLocal, currency, split }));
}

export const sharedExpenseArbitrary = fc
  .tuple(createAmountArbitrary(7), currencyArbitrary)
  .chain(([amountLocal, currency]) =>
    fc.record({
      amountLocal: fc.constant(amountLocal),
      currency: fc.constant(currency),
      payerId: fc.constantFrom(...PARTICIPANT_IDS),
      rate: fc.constantFrom('1', '1.14955742', '0.000032405457', '30859').map(createLiveRate),
      split: createSplitArbitrary(amountLocal, currency),
    }),
  )
  .map((fields) => createExpense(fields));
