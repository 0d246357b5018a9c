import { LIMITS } from '../limits';
import type { Entry } from './entries';
import { scoreEvidence } from './evidence';
import { isShortName, listNameCandidates, matchHeaderTerms, type NameCandidate } from './merchantNames';
import { type TextRow, truncateText } from './rows';
import { extractLetters, splitIntoWords } from './terms';
import type { FieldReading } from './types';

/** The weight of each observation for or against a header row being the merchant's name. */
const WEIGHTS = {
  hasLegalForm: 3.5,
  hasBusinessWord: 1.5,
  matchesDomain: 2,
  isRepeated: 2,
  isLargePrint: 1,
  isAddress: -4,
  hasNumber: -3,
  isShort: -1.5,
  isSentence: -2,
  isLowerCase: -2,
};

const HEADER_ROW_COUNT = 12;
/** The score lost for each candidate printed higher. */
const POSITION_PENALTY = 1.2;
const FOOTER_ROW_COUNT = 4;
const FOOTER_PENALTY = 2.5;
const MIN_SCORE = -3;
const MAX_NAME_WORDS = 6;
const LARGE_PRINT_RATIO = 1.3;
const DOMAIN_PREFIX_LENGTH = 6;

function getMedianHeight(rows: readonly TextRow[]): number {
  const heights = rows.map((row) => row.height).sort((left, right) => left - right);
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

function listDomainPrefixes(rows: readonly TextRow[]): string[] {
  return rows
    .map((row) => extractLetters(/(?:www ?\. ?|\w@)([\w-]+)/i.exec(row.text)?.[1] ?? ''))
    .filter((domain) => !isShortName(domain))
    .map((domain) => domain.slice(0, DOMAIN_PREFIX_LENGTH));
}

function scoreName(
  { name, row, isRepeated }: NameCandidate,
  domainPrefixes: readonly string[],
  medianHeight: number,
): number {
  const words = splitIntoWords(name);
  const terms = matchHeaderTerms(words);
  const hasNumber = /\d{3}|\d[a-z]?,|[^.]\d[a-z]?$/i.test(name);
  const hasLegalForm = terms.some(({ kind }) => kind === 'legalForm') && !hasNumber;
  const evidence = {
    hasLegalForm,
    hasBusinessWord: terms.some(({ kind }) => kind === 'business') && words.length > 1,
    matchesDomain: domainPrefixes.some((prefix) => words.join('').startsWith(prefix)),
    // A card slip repeats the legal name whether or not it is the name that customers know.
    isRepeated: isRepeated && !hasLegalForm,
    isLargePrint: row.height > LARGE_PRINT_RATIO * medianHeight,
    isAddress: terms.some(({ kind }) => kind === 'address') && !hasLegalForm,
    hasNumber,
    isShort: isShortName(name),
    isSentence: words.filter((word) => word.length > 1).length > MAX_NAME_WORDS && !hasLegalForm,
    isLowerCase: /^[a-z ]+$/.test(name),
  };
  return scoreEvidence(evidence, WEIGHTS);
}

/** Finds the merchant's name among the rows above the first price, or in a logo at the foot. */
export function findMerchant(
  rows: readonly TextRow[],
  entries: readonly Entry[],
): FieldReading<string | null> {
  const firstPriceIndex = entries.find((entry) => entry.isFormatted)?.rowIndex ?? rows.length;
  const domainPrefixes = listDomainPrefixes(rows);
  const medianHeight = getMedianHeight(rows);
  const headerRows = rows.slice(0, Math.min(firstPriceIndex, HEADER_ROW_COUNT));
  const lastPriceIndex = entries.at(-1)?.rowIndex ?? rows.length;
  const footerLogoRows = rows
    .slice(lastPriceIndex + 1)
    .slice(-FOOTER_ROW_COUNT)
    .filter((row) => row.height > LARGE_PRINT_RATIO * medianHeight);

  const [best] = [
    ...listNameCandidates(headerRows, rows).map((candidate, index) => ({
      candidate,
      penalty: POSITION_PENALTY * index,
    })),
    ...listNameCandidates(footerLogoRows, rows).map((candidate) => ({ candidate, penalty: FOOTER_PENALTY })),
  ]
    .map(({ candidate, penalty }) => ({
      name: candidate.name,
      score: scoreName(candidate, domainPrefixes, medianHeight) - penalty,
    }))
    .sort((left, right) => right.score - left.score);
  if (!best || best.score < MIN_SCORE) return { value: null, isUncertain: true };
  return { value: truncateText(best.name, LIMITS.merchantLength), isUncertain: best.score < 0 };
}
