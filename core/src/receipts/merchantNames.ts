import { sumBy } from '../collections';
import type { TextRow } from './rows';
import { createTermMatcher, extractLetters, splitIntoWords, UNSPACED_SCRIPT } from './terms';

/** Header text that could be the merchant's name. */
export interface NameCandidate {
  name: string;
  row: TextRow;
  /** Whether another row repeats the name. */
  isRepeated: boolean;
}

const MIN_NAME_LETTERS = 3;
const MIN_DISTINCTIVE_LETTERS = 5;
/** A town repeats the name above it, as "York" does "York Castle", which does not make it the merchant. */
const NEARBY_ROW_COUNT = 2;
const MIN_GENERIC_COVERAGE = 0.6;

const GREETING =
  /^(?:welcome to|thank you for (?:shopping at|dining at|visiting|choosing)|(?:herzlich )?willkommen (?:bei|im)|bienvenue (?:chez|à|au)|bienvenidos? a)\s/i;
const WEB_ADDRESS = /www|https?:|\S@\S|\.com\b/i;

export const matchHeaderTerms = createTermMatcher(
  ['boilerplate', 'date', 'address', 'business', 'legalForm'],
  7,
);

/** Removes decoration, a greeting and a trailing registration or branch number. */
function cleanName(text: string): string {
  return text
    .replace(/\t/g, ' ')
    .replace(/^[\s*=#~_.:<>|-]+/, '')
    .replace(GREETING, '')
    .replace(/(?:\([^()]{0,12}\d{4}|\s#\s?\d|\s\d{5,}-?[A-Z]\b).*$/, '')
    .replace(/[\s*=#~_,!<>|-]+$/, '');
}

function isBoilerplate(name: string): boolean {
  const hasTerm = matchHeaderTerms(splitIntoWords(name)).some(
    ({ kind }) => kind === 'boilerplate' || kind === 'date',
  );
  return hasTerm || name.includes(':') || WEB_ADDRESS.test(name);
}

function canBeName(name: string): boolean {
  if (isBoilerplate(name)) return false;
  const letterCount = extractLetters(name).length;
  const minLetterCount = UNSPACED_SCRIPT.test(name) ? 2 : MIN_NAME_LETTERS;
  return letterCount >= minLetterCount && letterCount * 2 >= name.replace(/\s/g, '').length;
}

export function isShortName(name: string): boolean {
  return extractLetters(name).length < MIN_DISTINCTIVE_LETTERS && !UNSPACED_SCRIPT.test(name);
}

/** Whether `name` is mostly a kind of business or a legal form, such as "Bistro & Cafe". */
function isGeneric(name: string): boolean {
  const terms = matchHeaderTerms(splitIntoWords(name)).filter(({ kind }) => kind !== 'address');
  const termLength = sumBy(new Set(terms.map(({ text }) => text)), (text) => text.length);
  return termLength > MIN_GENERIC_COVERAGE * extractLetters(name).length;
}

/** Whether two adjacent rows belong together because either is incomplete, as "Supplies Ltd" is. */
function formOneName(upper: string, lower: string): boolean {
  const lowerWords = splitIntoWords(lower);
  const isWrappedLegalName = matchHeaderTerms(lowerWords).some(
    ({ kind, start }) => kind === 'legalForm' && start === lowerWords[0]?.length,
  );
  const isRestatement = extractLetters(upper).startsWith(lowerWords[0] ?? '');
  if (isRestatement) return false;
  return (
    /(?:&|^the)$/i.test(upper) ||
    lower.startsWith('&') ||
    isGeneric(upper) ||
    isGeneric(lower) ||
    isWrappedLegalName
  );
}

/** Lists the possible names in `searchedRows`, a subset of `rows`. A name may continue on the next row. */
export function listNameCandidates(
  searchedRows: readonly TextRow[],
  rows: readonly TextRow[],
): NameCandidate[] {
  const wordsByRow = rows.map((row) => splitIntoWords(row.text));

  return searchedRows.flatMap((row) => {
    const index = rows.indexOf(row);
    const [ownName = '', nextName = ''] = rows
      .slice(index, index + 2)
      .map(({ text, isSummary }) => (isSummary ? '' : cleanName(text)));
    if (!canBeName(ownName)) return [];

    const isRepeated = (name: string): boolean => {
      const letters = extractLetters(name);
      const isShort = isShortName(name);
      return wordsByRow
        .filter((_, otherIndex) => otherIndex > index || otherIndex < index - NEARBY_ROW_COUNT)
        .some((words) => (isShort ? words[0] === letters : words.join('').includes(letters)));
    };
    const joinedName = `${ownName} ${nextName}`;
    const isContinued =
      canBeName(nextName) &&
      !/\d/.test(nextName) &&
      (formOneName(ownName, nextName) || isRepeated(joinedName));
    const name = isContinued ? joinedName : ownName;
    return { name, row, isRepeated: isRepeated(name) };
  });
}
