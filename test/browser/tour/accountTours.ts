import { signUpUnverified } from '../../support/testUsers';
import { expect } from '../support/fixtures';

export async function tourSignIn({ openPhone, capture }) {
  const phone = await openPhone();
  await expect(phone.getControl('Sign in')).toBeVisible();
  await capture(phone, 'sign-in');
  await phone.signIn(`unknown-${Date.now()}@example.com`, 'wrong password');
  await expect(phone.getText('don’t match')).toBeVisible();
  await capture(phone, 'sign-in-error');

  await phone.tap(/Create an account/);
  await capture(phone, 'sign-up');
  await phone.tap('Create account');
  await capture(phone, 'sign-up-errors');
  await phone.tap('Back');

  await phone.tap('E-mail me a sign-in link');
  await capture(phone, 'magic-link');
  await phone.tap('Back');
  await phone.tap('Forgot your password?');
  await phone.tap('Send the link');
  await expect(phone.getField('Six-digit code')).toBeVisible();
  await capture(phone, 'reset-code');
}

export async function tourProfile({ openPhone, capture, stack, alex }) {
  const unverifiedPhone = await openPhone(await signUpUnverified(stack.server));
  await unverifiedPhone.tap('Profile');
  await capture(unverifiedPhone, 'profile-unverified');
  await unverifiedPhone.tap('Enter code');
  await capture(unverifiedPhone, 'verify-code');

  const phone = await openPhone(alex);
  await phone.tap('Profile');
  await capture(phone, 'profile');
  for (const [control, name] of [
    ['Replace ID', 'replace-id'],
    [/^Name/, 'rename'],
    ['Sign out', 'sign-out'],
    ['Delete account', 'delete-account'],
  ]) {
    await phone.tap(control);
    await capture(phone, name);
    await phone.tap('Close');
  }
}
