import type { Locale } from 'expo-localization';

type DeviceLocale = Pick<Locale, 'languageTag' | 'languageCode' | 'regionCode' | 'decimalSeparator'>;

/** English with each decimal mark, for a language and region that have no locale data together. */
const FALLBACK_LOCALES = ['en-GB', 'en-DE'];

/**
 * Returns a locale whose decimal mark is the one on the phone's number pad. On iOS the language tag can be
 * "en-US" while the region, and so the pad, uses a comma; "1,250" typed there is not 1250.
 */
export function selectFormatLocale({
  languageTag,
  languageCode,
  regionCode,
  decimalSeparator,
}: DeviceLocale): string {
  if (!decimalSeparator) return languageTag;
  const regionalTags = languageCode && regionCode ? [`${languageCode}-${regionCode}`] : [];
  const matchingTag = [languageTag, ...regionalTags, ...FALLBACK_LOCALES].find((tag) =>
    new Intl.NumberFormat(tag).format(1.5).includes(decimalSeparator),
  );
  return matchingTag ?? languageTag;
}
