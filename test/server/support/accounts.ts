import { randomUUID } from 'node:crypto';

import type { CodePurpose } from '@waypurse/core/sharing/links';
import type { Session } from '@waypurse/core/wire/accounts';
import { vi } from 'vitest';

import { createApiClient } from '../../support/apiClient';
import type { TestServer } from '../../support/testServer';
import { signUpUnverified, signUpVerified } from '../../support/testUsers';

export { SAMPLE_PASSWORD as PASSWORD } from '../../../dev/samples/accounts';

export function openAccount(server: { url: string }, { user, token }: Session) {
  return { user, token, ...createApiClient(server.url, token) };
}

export type Account = ReturnType<typeof openAccount>;

export async function createAccount(server: TestServer, name?: string): Promise<Account> {
  return openAccount(server, await signUpVerified(server, name));
}

export async function createUnverifiedAccount(server: { url: string }, name?: string): Promise<Account> {
  return openAccount(server, await signUpUnverified(server, name));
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
