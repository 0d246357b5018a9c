/** `npm run dev`: starts the inbox, the API server and the browser preview, and stops them together. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createSmtpMailer } from '@waypurse/server/mail/mailer';
import { createBankFeeds } from '@waypurse/server/rates/bankFeeds';
import { parseSettings } from '@waypurse/server/settings';
import { startServer } from '@waypurse/server/startServer';
import getPort from 'get-port';

import { copyVendorFiles, PUBLIC_DIRECTORY, runExpo } from './expoCli';
import { PREVIEW_CONFIG_PATH, type PreviewConfig } from '../preview/previewConfig';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../samples/accounts';
import { createDatabaseIfMissing, getDatabaseUrl } from '../server/databases';
import { deleteFixedRates, fixedRateFeeds, markRatesAsFixed } from '../server/fixedRates';
import { startInbox } from '../server/inbox';
import { seedSamples } from '../server/seedSamples';

const PREFERRED_PORTS = { app: 8081, api: 3000, inbox: 1080 };

async function runDevelopment(shutdownSignal: AbortSignal): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const inbox = await startInbox(PREFERRED_PORTS.inbox);
  const appPort = await getPort({ port: PREFERRED_PORTS.app });
  const appUrl = `http://localhost:${appPort}`;
  const settings = parseSettings({
    PORT: String(await getPort({ port: PREFERRED_PORTS.api })),
    PUBLIC_URL: `${appUrl}/#`,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Waypurse <hello@example.com>',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
  const usesBanks = process.env.RATES === 'banks' || process.env.ECB_URL !== undefined;
  const feeds = usesBanks ? createBankFeeds(settings.ECB_URL, settings.BDI_URL) : fixedRateFeeds;
  if (usesBanks) await deleteFixedRates(databaseUrl);
  const server = await startServer({
    settings,
    feeds,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  });
  if (!usesBanks) await markRatesAsFixed(databaseUrl);
  await seedSamples(server);

  const previewConfig: PreviewConfig = { apiUrl: server.url, inboxUrl: inbox.webUrl };
  await copyVendorFiles();
  await writeFile(path.join(PUBLIC_DIRECTORY, PREVIEW_CONFIG_PATH), JSON.stringify(previewConfig));

  console.log(`
  Waypurse is running. The first page load takes up to a minute. Ctrl-C stops everything.

  App      ${appUrl}
  API      ${server.url} (rates from ${usesBanks ? 'the banks' : 'a fixed table'})
  Inbox    ${inbox.webUrl}
  Sign in  ${SAMPLE_ACCOUNTS.owner.email} / ${SAMPLE_PASSWORD}
`);
  try {
    await runExpo('dev', ['start', '--web', '--port', String(appPort)], { cancelSignal: shutdownSignal });
  } finally {
    await server.close();
    await inbox.close();
  }
}

const shutdown = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutdown.abort());

try {
  await runDevelopment(shutdown.signal);
} catch (error) {
  if (!shutdown.signal.aborted) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
