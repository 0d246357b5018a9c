import { expect, it } from 'vitest';

import {
  codeFieldSchema,
  createUniqueNameSchema,
  emailFieldSchema,
  nameFieldSchema,
  newPasswordFieldSchema,
  shareIdFieldSchema,
} from '../../../app/src/services/formSchemas';

it.each([
  [' Ana@Example.COM ', 'ana@example.com', emailFieldSchema],
  [' Ana ', 'Ana', nameFieldSchema],
  ['123 456', '123456', codeFieldSchema],
  ['01abc-defgh', '01ABCDEFGH', shareIdFieldSchema],
  [' password ', ' password ', newPasswordFieldSchema],
])('submits %j as %j', (text, expected, schema) => {
  expect(schema.parse(text)).toBe(expected);
});

it.each([
  ['ana@example', 'email_invalid', emailFieldSchema],
  ['1234567', 'password_length', newPasswordFieldSchema],
  [' ', 'name_required', nameFieldSchema],
  ['a\0', 'name_invalid', nameFieldSchema],
  ['12345', 'code_invalid', codeFieldSchema],
  ['01ABC', 'share_id_invalid', shareIdFieldSchema],
  ['JOSE ', 'name_taken', createUniqueNameSchema(['José'])],
])('refuses %j with only the code %s', (text, message, schema) => {
  expect(schema.safeParse(text).error?.issues).toMatchObject([{ message }]);
});
