import { randomUUID } from 'node:crypto';

import { hash as hashPassword } from '@node-rs/argon2';
import type { CodePurpose } from '@waypurse/core/sharing/links';
import type { Session } from '@waypurse/core/wire/accounts';
import { generateShareId } from '@waypurse/server/accounts/secrets';
import { createSession } from '@waypurse/server/accounts/sessions';
import { users } from '@waypurse/server/db/schema';
import { expect, vi } from 'vitest';

import { createApiClient } from '../../support/apiClient';
import type { TestServer } from '../../support/testServer';

export const PASSWORD = 'correct horse battery';
const PASSWORD_HASH = await hashPassword(PASSWORD);

export function openAccount(server: { url: string }, { user, token }: Session) {
  return { user, token, ...createApiClient(server.url, token) };
}

export type Account = ReturnType<typeof openAccount>;

/** Inserts a signed-in account directly, because hashing a password for each would dominate the run time. */
export async function createAccount(server: TestServer, displayName = 'Alex'): Promise<Account> {
  const { database } = server.context;
  const [user] = await database
    .insert(users)
    .values({
      email: generateEmail(),
      emailVerified: true,
      passwordHash: PASSWORD_HASH,
      displayName,
      homeCurrency: 'EUR',
      shareId: generateShareId(),
    })
    .returning();
  return openAccount(server, await createSession(database, user!));
}

export function buildSignUpRequest(fields: object = {}) {
  return {
    email: generateEmail(),
    password: PASSWORD,
    display_name: 'Alex',
    home_currency: 'EUR',
    ...fields,
  };
}

/** Signs up through the API, which also sends the verification mail. */
export async function createUnverifiedAccount(server: { url: string }, name = 'Alex'): Promise<Account> {
  const request = buildSignUpRequest({ display_name: name });
  const { status, body } = await createApiClient(server.url).post('/auth/signup', request);
  expect(status, body.message).toBe(200);
  return openAccount(server, body);
}

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Waits for the oldest unread mail to `email` about `purpose`, removes it and extracts its code. */
export function takeMail({ sentMails }: TestServer, email: string, purpose: CodePurpose) {
  return vi.waitFor(
    () => {
      const index = sentMails.findIndex(({ to, text }) => to === email && text.includes(`/open/${purpose}/`));
      if (index < 0) throw new Error(`no ${purpose} mail was sent to ${email}`);
      const mail = sentMails.splice(index, 1)[0]!;
      return { ...mail, code: /in the app: (\d{6})/.exec(mail.text)![1]! };
    },
    { interval: 5, timeout: 10_000 },
  );
}

/** Asks for a code and returns the body that redeems it. */
export async function requestCode(server: TestServer, purpose: 'magic-link' | 'reset', email: string) {
  const { body } = await createApiClient(server.url).post(`/auth/${purpose}`, { email });
  const { code } = await takeMail(server, email, purpose);
  return { request_id: body.request_id as string, code };
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
