import type { MinorUnits } from '../money/amount';
import { type CurrencyCode, getCurrency } from '../money/currencies';

export const SPLIT_MODES = ['equal', 'percent', 'amount'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

export interface SplitPart {
  participantId: string;
  /** An integer scaled by `getWeightDecimals`: 1, a percentage, or minor units of the expense's currency. */
  weight: number;
}

export interface Split {
  mode: SplitMode;
  parts: SplitPart[];
}

export interface Share {
  participantId: string;
  amount: MinorUnits;
}

export interface SplitExpense {
  amountLocal: MinorUnits;
  currency: CurrencyCode;
  split: Split;
}

const PERCENT_DECIMALS = 4;

export function getWeightDecimals(mode: SplitMode, currency: CurrencyCode): number {
  if (mode === 'equal') return 0;
  return mode === 'percent' ? PERCENT_DECIMALS : getCurrency(currency).decimals;
}

export function createEqualSplit(participantIds: readonly string[]): Split {
  return { mode: 'equal', parts: participantIds.map((participantId) => ({ participantId, weight: 1 })) };
}

function sumWeights({ parts }: Split): number {
  return parts.reduce((total, part) => total + part.weight, 0);
}

/** Returns the weight still to allocate. Negative when the parts exceed the whole. */
export function computeUnallocatedWeight({ amountLocal, split }: SplitExpense): number {
  if (split.mode === 'equal') return 0;
  const fullWeight = split.mode === 'percent' ? 100 * 10 ** PERCENT_DECIMALS : amountLocal;
  return fullWeight - sumWeights(split);
}

/** Whether someone has a share and the parts total 100 % or the full amount, within 0.01. */
export function isSplitComplete(expense: SplitExpense): boolean {
  const tolerance = Math.floor(10 ** getWeightDecimals(expense.split.mode, expense.currency) / 100);
  return (
    expense.split.parts.some((part) => part.weight > 0) &&
    Math.abs(computeUnallocatedWeight(expense)) <= tolerance
  );
}

/** Returns `floor(amount × weight ÷ totalWeight)`. BigInt is slow, so it is used only when a double is inexact. */
function computeFlooredShare(amount: MinorUnits, weight: number, totalWeight: number): MinorUnits {
  const product = amount * weight;
  if (Number.isSafeInteger(product)) return Math.floor(product / totalWeight);
  return Number((BigInt(amount) * BigInt(weight)) / BigInt(totalWeight));
}

/**
 * Divides `amount` by the weights of a complete split. The payer's weight absorbs the tolerated 0.01, and the
 * payer takes the rounding remainder even when not in the split.
 */
export function computeShares(amount: MinorUnits, expense: SplitExpense & { payerId: string }): Share[] {
  const { payerId, split } = expense;
  const payerWeight = split.parts.find((part) => part.participantId === payerId)?.weight ?? 0;
  const unallocatedWeight = computeUnallocatedWeight(expense);
  const payerAdjustment = payerWeight + unallocatedWeight >= 0 ? unallocatedWeight : 0;
  const totalWeight = sumWeights(split) + payerAdjustment;

  const shares: Share[] = [];
  let payerAmount = amount;
  for (const { participantId, weight } of split.parts) {
    if (participantId === payerId) continue;
    const shareAmount = computeFlooredShare(amount, weight, totalWeight);
    shares.push({ participantId, amount: shareAmount });
    payerAmount -= shareAmount;
  }
  shares.push({ participantId: payerId, amount: payerAmount });
  return shares;
}
