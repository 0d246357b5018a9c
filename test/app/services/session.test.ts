import { expect, it, vi } from 'vitest';

import { clearSession, loadSession, storeSession } from '../../../app/src/services/session';
import { TestPhone } from '../../support/testPhone';
import { createMemoryStorage } from '../../support/testPhoneAdapters';
import { buildSession } from '../../support/testPhoneOffline';

async function createSignedInPlatform() {
  const { platform } = new TestPhone('');
  const session = buildSession('Ana');
  await storeSession(platform, session);
  return { platform, session };
}

/** On iOS a reinstall clears the settings and leaves the keychain. */
async function createReinstalledPlatform() {
  const { platform } = await createSignedInPlatform();
  return { ...platform, settingsStorage: createMemoryStorage() };
}

it('loads the stored session', async () => {
  const { platform, session } = await createSignedInPlatform();

  expect(await loadSession(platform)).toEqual(session);
});

it('has no session after it is cleared', async () => {
  const { platform } = await createSignedInPlatform();

  await clearSession(platform);

  expect(await loadSession(platform)).toBeNull();
});

it('has no session after a reinstall', async () => {
  expect(await loadSession(await createReinstalledPlatform())).toBeNull();
});

it("never pairs a user with an earlier account's token when a sign-in is interrupted", async () => {
  const platform = await createReinstalledPlatform();
  vi.spyOn(platform.secureStorage, 'setItem').mockRejectedValue(new Error('keychain is locked'));

  await expect(storeSession(platform, buildSession('Ben'))).rejects.toThrow('keychain is locked');

  expect(await loadSession(platform)).toBeNull();
});
