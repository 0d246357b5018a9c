import { applyTextEdit } from '@waypurse/core/money/keypad';
import { createNumberFormatter } from '@waypurse/core/money/numberFormatter';
import { expect, it } from 'vitest';

it.each([
  ['deleting the last digit', 'de-DE', '36.000', '36.00', '3600'],
  ['deleting a digit in the middle', 'en-IE', '1,234.50', '1,24.50', '124.50'],
  ['appending a digit', 'en-IE', '9,000', '9,0000', '90000'],
  ['appending a comma as the decimal mark', 'en-IE', '9,000', '9,000,', '9000,'],
  ['pasting over the text', 'en-IE', '4,200', '4,5', '4,5'],
  ['clearing the text', 'en-IE', '4,200', '', ''],
])('%s in %s turns %s, edited to "%s", into "%s"', (_edit, locale, groupedText, editedText, expected) => {
  expect(applyTextEdit(groupedText, editedText, createNumberFormatter(locale))).toBe(expected);
});
