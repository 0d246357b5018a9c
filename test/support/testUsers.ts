import { randomUUID } from 'node:crypto';

import type { RunningServer } from '@waypurse/server/startServer';

import { SAMPLE_PASSWORD } from '../../dev/samples/accounts';
import { authenticate } from '../../dev/samples/httpUser';
import { createVerifiedUser } from '../../dev/server/seedSamples';

function buildAccount(name: string, homeCurrency: string) {
  return {
    email: `traveller-${randomUUID().slice(0, 8)}@example.com`,
    display_name: name,
    home_currency: homeCurrency,
  };
}

export function signUpVerified(server: RunningServer, name = 'Alex', homeCurrency = 'EUR') {
  return createVerifiedUser(server, buildAccount(name, homeCurrency));
}

export function signUpUnverified(server: { url: string }, name = 'Alex') {
  return authenticate(server.url, 'signup', { ...buildAccount(name, 'EUR'), password: SAMPLE_PASSWORD });
}
