import {
  type EntryPosition,
  findAdjustedBase,
  getNetPayment,
  isPayment,
  isRepeated,
  matchesItemSum,
} from './crossChecks';
import type { Entry } from './entries';
import { scoreEvidence } from './evidence';
import { isTotalKind } from './labels';
import { findLargestEntry, findPaidEntry } from './largestAmount';
import type { FieldReading } from './types';

/** The weight of each observation for or against an entry being the total. */
const WEIGHTS = {
  hasSummaryLabel: 2,
  hasGrandTotalKeyword: 1.5,
  matchesNetPayment: 4,
  matchesPayment: 2,
  matchesSum: 3,
  isRepeated: 1,
  isLargest: 1.5,
  isAdjustedLater: -6,
  followsPayment: -1.5,
  isTabular: -1.5,
  isUnformatted: -2,
  equalsTax: -3,
};

type Evidence = Record<keyof typeof WEIGHTS, boolean>;

interface Candidate {
  entry: Entry;
  evidence: Evidence;
  score: number;
  contradictsPayment: boolean;
}

const MAX_CANDIDATE_COUNT = 30;
/** The lead over every other amount that a total needs to be certain. */
const MIN_SCORE_MARGIN = 2;

function getPosition(entries: readonly Entry[], entry: Entry): EntryPosition {
  const index = entries.indexOf(entry);
  return { entry, above: entries.slice(0, index), below: entries.slice(index + 1) };
}

function rankCandidates(entries: readonly Entry[], largest: Entry): Candidate[] {
  const positions = entries
    .filter((entry) => isTotalKind(entry.kind) && entry.amount > 0)
    .slice(-MAX_CANDIDATE_COUNT)
    .map((entry) => getPosition(entries, entry));
  const bases = positions.map(findAdjustedBase);
  const netPayment = getNetPayment(entries);

  const candidates = positions.map((position, index) => {
    const { entry, above } = position;
    const equalEntries = entries.filter((other) => Math.abs(other.amount) === entry.amount);
    const evidence: Evidence = {
      hasSummaryLabel: entry.isSummary,
      hasGrandTotalKeyword: entry.kind === 'grandTotal',
      matchesNetPayment: netPayment === entry.amount,
      matchesPayment: equalEntries.some(isPayment),
      matchesSum: bases[index] !== undefined || matchesItemSum(position),
      isRepeated: isRepeated(position),
      isLargest:
        positions.every((other) => other.entry.amount <= entry.amount) && entry.amount * 2 > largest.amount,
      isAdjustedLater: bases.slice(index + 1).some((base) => base?.amount === entry.amount),
      followsPayment: above.some((other) => other.isSummary && (isPayment(other) || other.kind === 'change')),
      isTabular: entry.isTabular,
      isUnformatted: !entry.isFormatted,
      equalsTax: equalEntries.some((other) => other.kind === 'tax') && entry.amount * 3 < largest.amount,
    };
    const contradictsPayment = netPayment !== null && !evidence.matchesNetPayment;
    return { entry, evidence, score: scoreEvidence(evidence, WEIGHTS), contradictsPayment };
  });
  return candidates.sort((left, right) => right.score - left.score || right.entry.amount - left.entry.amount);
}

function isConfirmed({ evidence, contradictsPayment }: Candidate): boolean {
  if (evidence.matchesNetPayment) return true;
  if (contradictsPayment) return evidence.matchesSum && evidence.isRepeated;
  return evidence.matchesSum || (evidence.hasSummaryLabel && evidence.isRepeated) || evidence.matchesPayment;
}

/** Finds the best supported entry with a total keyword, or else the largest amount, which is uncertain. */
export function findTotal(entries: readonly Entry[]): FieldReading<Entry | null> {
  const paid = findPaidEntry(entries);
  const largest = paid ?? findLargestEntry(entries);
  if (!largest) return { value: null, isUncertain: true };

  const [best, ...others] = rankCandidates(entries, largest);
  if (!best || best.score <= 0) return { value: largest, isUncertain: true };
  // Some tills print the amount before tax as "Net total" and the amount paid as "Subtotal".
  if (paid?.kind === 'subtotal' && !isConfirmed(best)) return { value: paid, isUncertain: true };

  const isOnlyAmount = entries.length === 1 && best.entry.isSummary && best.entry.isFormatted;
  const hasCloseAlternative = others.some(
    (other) => other.entry.amount !== best.entry.amount && best.score - other.score < MIN_SCORE_MARGIN,
  );
  return { value: best.entry, isUncertain: hasCloseAlternative || !(isOnlyAmount || isConfirmed(best)) };
}
