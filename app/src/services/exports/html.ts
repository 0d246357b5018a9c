import { escape } from 'html-escaper';

/** Markup that is safe to embed. Only `html` creates it. */
export interface Markup {
  readonly markup: string;
}

export type HtmlValue = Markup | string | number | null | false | readonly HtmlValue[];

function renderValue(value: HtmlValue | undefined): string {
  if (typeof value === 'string' || typeof value === 'number') return escape(String(value));
  if (!value) return '';
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string, so users' text cannot become markup. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
