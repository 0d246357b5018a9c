import { groupBy } from '../collections';
import { normalizeForSearch } from '../text';
import { VOCABULARIES } from './vocabulary/languages';
import type { Vocabulary } from './vocabulary/types';

export interface Term<Kind> {
  kind: Kind;
  /** Normalized letters without spaces. */
  text: string;
}

/** `start` and `end` are offsets into the concatenated words. */
export interface TermMatch<Kind> extends Term<Kind> {
  start: number;
  end: number;
}

/** Thai, kana, Han and Hangul, in which spaces do not delimit terms. */
export const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;

/** Splits `text` into normalized words. A 0 or 1 between letters is read as the letter that it resembles. */
export function splitIntoWords(text: string): string[] {
  const normalized = normalizeForSearch(text)
    .normalize('NFC')
    .replace(/([a-z])0(?=[a-z])/g, '$1o')
    .replace(/([a-z])1(?=[a-z])/g, '$1l');
  return normalized.match(/[\p{L}\p{M}]+/gu) ?? [];
}

export function extractLetters(text: string): string {
  return splitIntoWords(text).join('');
}

/** Whether `text` has a word, as opposed to digits, tax codes and stray letters. */
export function hasWord(text: string): boolean {
  return splitIntoWords(text).some((word) => word.length >= 3 || UNSPACED_SCRIPT.test(word));
}

export function listTerms<Kind extends keyof Vocabulary>(kinds: readonly Kind[]): Term<Kind>[] {
  return kinds.flatMap((kind) =>
    VOCABULARIES.flatMap((vocabulary) => vocabulary[kind]?.split(',') ?? []).map((phrase) => ({
      kind,
      text: extractLetters(phrase),
    })),
  );
}

function listWordBoundaries(words: readonly string[]): number[] {
  const boundaries = [0];
  for (const word of words) boundaries.push((boundaries.at(-1) ?? 0) + word.length);
  return boundaries;
}

function isNestedIn(inner: TermMatch<string>, outer: TermMatch<string>): boolean {
  return outer.text.length > inner.text.length && outer.start <= inner.start && inner.end <= outer.end;
}

/**
 * Creates a function that finds the longest terms of `kinds` in a list of words. OCR drops spaces, so a term
 * of at least `minEmbeddedLength` letters also matches inside a word.
 */
export function createTermMatcher<Kind extends keyof Vocabulary>(
  kinds: readonly Kind[],
  minEmbeddedLength: number,
): (words: readonly string[]) => TermMatch<Kind>[] {
  const termsByPrefix = groupBy(listTerms(kinds), (term) => term.text.slice(0, 2));

  return (words) => {
    const letters = words.join('');
    const occurrences: TermMatch<Kind>[] = [];
    for (let start = 0; start < letters.length; start += 1) {
      for (const term of termsByPrefix.get(letters.slice(start, start + 2)) ?? []) {
        if (letters.startsWith(term.text, start))
          occurrences.push({ ...term, start, end: start + term.text.length });
      }
    }
    const embedded = occurrences.filter(
      ({ text }) => text.length >= minEmbeddedLength || UNSPACED_SCRIPT.test(text),
    );
    const boundaries = new Set([
      ...listWordBoundaries(words),
      ...embedded.flatMap(({ start, end }) => [start, end]),
    ]);
    const matches = occurrences.filter(({ start, end }) => boundaries.has(start) && boundaries.has(end));
    return matches.filter((match) => !matches.some((other) => isNestedIn(match, other)));
  };
}
