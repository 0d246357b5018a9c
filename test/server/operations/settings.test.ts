import { parseSettings } from '@waypurse/server/settings';
import { expect, test } from 'vitest';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://waypurse@db.example/waypurse',
  PUBLIC_URL: 'https://waypurse.example',
  SMTP_URL: 'smtp://mail.example',
  MAIL_FROM: 'Waypurse <hello@waypurse.example>',
};

test('the optional settings default to loopback and the real banks', () => {
  expect(parseSettings(REQUIRED_SETTINGS)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    ECB_URL: expect.stringContaining('ecb.europa.eu'),
    BDI_URL: expect.stringContaining('bancaditalia.it'),
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s is named', (name) => {
  expect(() => parseSettings({ ...REQUIRED_SETTINGS, [name]: undefined })).toThrow(name);
});

test.each([
  ['PORT', ''],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'waypurse.example'],
  ['SMTP_URL', 'https://mail.example'],
  ['MAIL_FROM', 'Waypurse'],
  ['ECB_URL', ''],
  ['BDI_URL', 'bank'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', 'loopback,10.0.0.0/33'],
  ['LOG_LEVEL', 'verbose'],
])('%s="%s" is named as invalid', (name, value) => {
  expect(() => parseSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name} must`);
});

test.each([
  ['BDI_URL', '', ''],
  ['ECB_URL', 'https://bank.example/rates/', 'https://bank.example/rates'],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8,::1', 'loopback, 10.0.0.0/8,::1'],
])('%s="%s" is read as "%s"', (name, value, expected) => {
  expect(parseSettings({ ...REQUIRED_SETTINGS, [name]: value })).toHaveProperty(name, expected);
});
