import { toLocalDay } from '@waypurse/core/calendar';
import type { SignUpRequest } from '@waypurse/core/wire/accounts';
import { findUserByEmail, toWireUser, updateUser } from '@waypurse/server/accounts/users';
import type { RunningServer } from '@waypurse/server/startServer';

import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../samples/accounts';
import { authenticate, type HttpUser } from '../samples/httpUser';
import { seedTrip } from '../samples/seedTrip';
import { SAMPLE_TRIPS } from '../samples/trips';

/** Signs up with the sample password and marks the address verified directly in the database. */
export async function createVerifiedUser(
  server: RunningServer,
  account: Omit<SignUpRequest, 'password'>,
): Promise<HttpUser> {
  const httpUser = await authenticate(server.url, 'signup', { ...account, password: SAMPLE_PASSWORD });
  const user = await updateUser(server.context.database, httpUser.user.id, { emailVerified: true });
  return { ...httpUser, user: toWireUser(user) };
}

/** Creates the sample accounts and trips, unless one of the accounts exists. */
export async function seedSamples(server: RunningServer): Promise<void> {
  for (const { email } of Object.values(SAMPLE_ACCOUNTS)) {
    if (await findUserByEmail(server.context.database, email)) return;
  }
  const owner = await createVerifiedUser(server, SAMPLE_ACCOUNTS.owner);
  const companion = await createVerifiedUser(server, SAMPLE_ACCOUNTS.companion);
  for (const sample of Object.values(SAMPLE_TRIPS))
    await seedTrip(sample, toLocalDay(new Date()), owner, companion);
}
