import type { Mail } from '@waypurse/server/mail/mailer';
import { parseSettings } from '@waypurse/server/settings';
import { type ServerOptions, startServer } from '@waypurse/server/startServer';

import { createTestDatabase } from './testDatabase';
import { fixedRateFeeds } from '../../dev/server/fixedRates';

export const TEST_ENVIRONMENT = {
  PORT: '0',
  PUBLIC_URL: 'https://waypurse.example',
  SMTP_URL: 'smtp://mail.example',
  MAIL_FROM: 'hello@waypurse.example',
  LOG_LEVEL: 'silent',
};

type TestServerOptions = Partial<Omit<ServerOptions, 'settings'>> & { environment?: Record<string, string> };

/** Starts the real server on a new database. By default its rates are the fixed table and its mail goes to `sentMails`. */
export async function startTestServer({ environment, ...options }: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const sentMails: Mail[] = [];
  const server = await startServer({
    settings: parseSettings({ ...TEST_ENVIRONMENT, DATABASE_URL: database.url, ...environment }),
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
    feeds: fixedRateFeeds,
    ...options,
  });
  async function close() {
    await server.close();
    await database.drop();
  }
  return { ...server, database, sentMails, close };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
