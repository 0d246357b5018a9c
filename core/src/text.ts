/** Letters that have no canonical decomposition but that users type without their diacritic. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Folds case, width and accents so that "cafe" matches "Café". */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđłıς]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Removes NULs and unpaired surrogates, which PostgreSQL cannot store. Truncating an emoji leaves the latter. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1');
}

/** Orders by code unit. Unlike `localeCompare`, it gives the same order on every device. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
