import { randomUUID } from 'node:crypto';

import type { Session } from '@waypurse/core/wire/accounts';
import { onTestFinished } from 'vitest';

import { TestPhone } from './testPhone';
import { buildTripFields } from './testPhoneData';
import { dropRequest } from './testPhoneHttp';
import { createTrip } from '../../app/src/services/trips';

/** Builds a session that no server knows. */
export function buildSession(displayName: string): Session {
  const id = randomUUID();
  return {
    token: `token-${id}`,
    user: {
      id,
      email: `${id}@example.com`,
      email_verified: false,
      display_name: displayName,
      home_currency: 'EUR',
      share_id: null,
      created_at: new Date().toISOString(),
    },
  };
}

/** Starts a phone that has a trip and no server. */
export async function createOfflineTrip() {
  const phone = new TestPhone('');
  phone.httpAdapter = dropRequest;
  onTestFinished(() => phone.closeAccount());
  await phone.openAccount(buildSession('Ana'));
  return { phone, tripId: await createTrip(phone.account, buildTripFields(), 'Ana') };
}
