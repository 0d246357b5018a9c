import 'intl-pluralrules';

import { createNumberFormatter, type NumberFormatter } from '@waypurse/core/money/numberFormatter';
import { createInstance, type TFunction } from 'i18next';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Formatter = NumberFormatter & DateFormatter;

/** Translates text and formats numbers and dates for the phone's region. */
export interface I18n {
  t: TFunction;
  format: Formatter;
}

export const i18next = createInstance();

// React renders text literally, and HTML output escapes whole strings itself.
void i18next.init({
  lng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

const formattersByLocale = new Map<string, Formatter>();

export function getFormatter(locale: string): Formatter {
  const formatter = formattersByLocale.get(locale) ?? {
    ...createNumberFormatter(locale),
    ...createDateFormatter(locale),
  };
  formattersByLocale.set(locale, formatter);
  return formatter;
}

/** Joins the parts that are present, as in "Food · You paid". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
