import { type MinorUnits, multiplyAndDivide, unscaleDecimal } from '@waypurse/core/money/amount';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import type { NumberFormatter } from '@waypurse/core/money/numberFormatter';
import { type DecimalMark, type NumberError, parseScaledNumber } from '@waypurse/core/money/numberParser';
import {
  computeShares,
  createEqualSplit,
  getWeightDecimals,
  isSplitComplete,
  type Split,
  type SplitExpense,
  type SplitMode,
  type SplitPart,
} from '@waypurse/core/splits/shares';

/** The state of the split sheet. Each mode keeps its input, so switching between them loses nothing. */
export interface SplitDraft {
  mode: SplitMode;
  equal: string[];
  /** Typed values by participant id. */
  percent: Record<string, string>;
  amount: Record<string, string>;
}

export interface ParsedSplit {
  /** Holds the parts whose text is valid and above zero. */
  split: Split;
  errors: Map<string, NumberError>;
}

export function createSplitDraft(
  { mode, parts }: Split,
  currency: CurrencyCode,
  formatter: NumberFormatter,
): SplitDraft {
  const decimals = getWeightDecimals(mode, currency);
  const texts = Object.fromEntries(
    parts.map(({ participantId, weight }) => [
      participantId,
      formatter.formatEditableNumber(unscaleDecimal(weight, decimals)),
    ]),
  );
  return {
    mode,
    equal: Object.keys(texts),
    percent: mode === 'percent' ? texts : {},
    amount: mode === 'amount' ? texts : {},
  };
}

export function parseSplitDraft(
  draft: SplitDraft,
  currency: CurrencyCode,
  decimalMark: DecimalMark,
): ParsedSplit {
  const { mode } = draft;
  const errors = new Map<string, NumberError>();
  if (mode === 'equal') return { split: createEqualSplit(draft.equal), errors };

  const parts: SplitPart[] = [];
  for (const [participantId, text] of Object.entries(draft[mode])) {
    const number = mode === 'percent' ? text.replace(/^\s*[%％٪]|[%％٪]\s*$/, '') : text;
    const weight = parseScaledNumber(number, { decimals: getWeightDecimals(mode, currency), decimalMark });
    if (weight.ok && weight.value > 0) parts.push({ participantId, weight: weight.value });
    if (!weight.ok && weight.error !== 'number_empty') errors.set(participantId, weight.error);
  }
  return { split: { mode, parts }, errors };
}

/** Returns each share in the expense's own currency. An incomplete split shows each part as it is typed. */
export function previewShares(expense: SplitExpense & { payerId: string }): Map<string, MinorUnits> {
  const { amountLocal, split } = expense;
  if (isSplitComplete(expense))
    return new Map(computeShares(amountLocal, expense).map((share) => [share.participantId, share.amount]));
  const fullPercent = 100 * 10 ** getWeightDecimals('percent', expense.currency);
  return new Map(
    split.parts.map(({ participantId, weight }) => [
      participantId,
      split.mode === 'percent' ? multiplyAndDivide(amountLocal, weight, fullPercent) : weight,
    ]),
  );
}
