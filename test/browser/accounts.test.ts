import { SAMPLE_PASSWORD } from '../../dev/samples/accounts';
import { signUpUnverified } from '../support/testUsers';
import { fetchMails, fetchServerRows, waitForMailLink } from './support/data';
import { expect, test } from './support/fixtures';

test('acceptance 8: an unverified user sees a banner with resend, and no ID or QR code', async ({
  openPhone,
  stack,
}) => {
  const account = await signUpUnverified(stack.server);
  const phone = await openPhone(account);
  await phone.tap('Profile');
  await expect(phone.getControl('Verify your e-mail', 'heading')).toBeVisible();
  await expect(phone.getControl('Your QR code', 'img')).toBeHidden();
  await expect(phone.getControl('Copy ID')).toBeHidden();

  await phone.tap('Resend e-mail');
  await expect.poll(() => fetchMails(stack, account.user.email, 'Verify')).toHaveLength(2);
});

test('typing the mailed code verifies the address and reveals the QR code', async ({ openPhone, stack }) => {
  const account = await signUpUnverified(stack.server);
  const phone = await openPhone(account);
  await phone.tap('Profile');
  await phone.tap('Enter code');
  await phone.fillField('Six-digit code', (await waitForMailLink(stack, account.user.email, 'Verify')).code);
  await phone.tap('Verify');
  await expect(phone.getControl('Your QR code', 'img')).toBeVisible();
});

test('a magic link signs in after the app was closed', async ({ openPhone, stack, alex }) => {
  const phone = await openPhone();
  await phone.fillField('E-mail', alex.user.email);
  await phone.tap('E-mail me a sign-in link');
  await phone.tap('Send the link');
  await expect(phone.getText('Check your inbox')).toBeVisible();
  await phone.page.goto('about:blank');

  const { path } = await waitForMailLink(stack, alex.user.email, 'sign-in link');
  await phone.page.goto(`${stack.appUrl}/#${path}`);
  await expect(phone.getText('No trips yet')).toBeVisible();
});

test('a reset sets a new password that signs in on another phone', async ({ openPhone, stack, alex }) => {
  const phone = await openPhone();
  await phone.tap('Forgot your password?');
  await phone.fillField('E-mail', alex.user.email);
  await phone.tap('Send the link');
  await phone.fillField('Six-digit code', (await waitForMailLink(stack, alex.user.email, 'Reset')).code);
  await phone.fillField('New password', 'a different password');
  await phone.tap('Save password and sign in');
  await expect(phone.getText('No trips yet')).toBeVisible();

  const otherPhone = await openPhone();
  await otherPhone.signIn(alex.user.email, 'a different password');
  await expect(otherPhone.getText('No trips yet')).toBeVisible();
});

test('the chosen appearance overrides the phone’s and survives a restart', async ({ openPhone, alex }) => {
  const phone = await openPhone(alex, { colorScheme: 'light' });
  await phone.tap('Profile');
  await phone.tap('Dark', 'radio');
  await phone.restart();
  await expect(phone.getControl('Trips', 'heading')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a profile change says that it needs a connection', async ({ openPhone, alex }) => {
  const phone = await openPhone(alex);
  await phone.tap('Profile');
  await phone.setSwitches({ isAirplaneMode: true });
  await phone.tap(/^Name/);
  await phone.fillField('Name', 'Alexandra');
  await phone.tap('Save');
  await expect(phone.getText('This needs a connection')).toBeVisible();
});

test('deleting the account hands a shared trip to the companion', async ({ openTrip, alex, bea }) => {
  const phone = await openTrip({}, { companion: bea });
  await phone.tap('Back');
  await phone.tap('Profile');
  await phone.tap('Delete account');
  await phone.tap('Delete my account');
  await phone.signIn(alex.user.email, SAMPLE_PASSWORD);
  await expect(phone.getText('don’t match')).toBeVisible();
  expect(await fetchServerRows(bea, 'trips')).toMatchObject([{ owner_id: bea.user.id }]);
});
