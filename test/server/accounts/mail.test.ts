import { createSmtpMailer } from '@waypurse/server/mail/mailer';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import { startInbox } from '../../../dev/server/inbox';
import { createApiClient } from '../../support/apiClient';
import { startTcpProxy } from '../../support/tcpProxy';
import { type Account, createUnverifiedAccount } from '../support/accounts';
import { expectError } from '../support/errors';
import { dumpDatabase, startSuiteServer } from '../support/servers';

interface ReceivedMail {
  from: { address: string }[];
  to: { address: string }[];
  subject: string;
  text: string;
  html: string;
}

const inbox = await startInbox();
afterAll(inbox.close);
const smtpProxy = await startTcpProxy({ host: '127.0.0.1', port: Number(new URL(inbox.smtpUrl).port) });
afterAll(smtpProxy.close);
afterEach(smtpProxy.endOutage);
const server = await startSuiteServer({
  mailer: createSmtpMailer(`smtp://${smtpProxy.host}?ignoreTLS=true`, 'Waypurse <hello@waypurse.example>'),
});
const client = createApiClient(server.url);

function receiveMail({ user }: Account, subject = 'Verify your e-mail') {
  return vi.waitFor(
    async () => {
      const mails: ReceivedMail[] = (await createApiClient(inbox.webUrl).get('/api/email')).body;
      const mail = mails.find((item) => item.to[0]?.address === user.email && item.subject.includes(subject));
      if (!mail) throw new Error(`the inbox has no mail "${subject}" to ${user.email}`);
      const [link, code] = /https:\S+\/(\d{6})/.exec(mail.text)!;
      return { ...mail, link, code: code! };
    },
    { timeout: 10_000 },
  );
}

describe('mail over SMTP', () => {
  test('delivers a code that verifies a new account', async () => {
    const account = await createUnverifiedAccount(server);

    const { code, from } = await receiveMail(account);

    expect(from).toMatchObject([{ address: 'hello@waypurse.example' }]);
    expect((await account.post('/auth/verify', { code })).body.user.email_verified).toBe(true);
  });

  test.each([
    ['magic-link', 'Your sign-in link'],
    ['reset', 'Reset your password'],
  ])('carries the %s link and code in text and HTML', async (purpose, subject) => {
    const account = await createUnverifiedAccount(server);
    await client.post(`/auth/${purpose}`, { email: account.user.email });

    const { text, html, link, code } = await receiveMail(account, subject);

    expect(link).toBe(`https://waypurse.example/open/${purpose}/${code}`);
    expect(text).toContain(`in the app: ${code}`);
    expect(html).toContain(`href="${link}"`);
    expect(html).toContain(`>${code}<`);
  });

  test('prints markup in a name as typed', async () => {
    const { text, html } = await receiveMail(await createUnverifiedAccount(server, '<img src=x>'));

    expect(text).toContain('Hello <img src=x>.');
    expect(html).toContain('Hello &lt;img src=x&gt;.');
    expect(html).not.toContain('<img');
  });
});

describe('the page behind a mailed link', () => {
  test('offers the deep link and is not cached', async () => {
    const page = await client.get('/open/reset/123456');

    expect(page.body).toContain('href="waypurse://code/reset/123456"');
    expect(page.headers.get('cache-control')).toBe('no-store');
  });

  test('changes nothing when it is fetched', async () => {
    const { link } = await receiveMail(await createUnverifiedAccount(server));
    const dumpBefore = await dumpDatabase(server);

    expect((await client.get(new URL(link).pathname)).status).toBe(200);

    expect(await dumpDatabase(server)).toBe(dumpBefore);
  });

  test('refuses markup in place of a code', async () => {
    expectError(await client.get('/open/reset/<img src=x>'), 400, 'invalid_request', 'code');
  });
});

describe('while the mail server is down', () => {
  test('sign-up succeeds and a resend reports the outage', async () => {
    smtpProxy.beginOutage();

    const account = await createUnverifiedAccount(server);

    expectError(await account.post('/auth/verify/resend'), 503, 'mail_unavailable');
  });

  test('failed resends do not use up the mail quota', async () => {
    smtpProxy.beginOutage();
    const account = await createUnverifiedAccount(server);
    for (let count = 0; count < 10; count += 1) await account.post('/auth/verify/resend');

    smtpProxy.endOutage();

    expect((await account.post('/auth/verify/resend')).status).toBe(200);
    const { code } = await receiveMail(account);
    expect((await account.post('/auth/verify', { code })).status).toBe(200);
  });

  test('a magic-link request does not reveal that the address is known', async () => {
    smtpProxy.beginOutage();
    const { user } = await createUnverifiedAccount(server);

    expect((await client.post('/auth/magic-link', { email: user.email })).status).toBe(200);
  });
});
