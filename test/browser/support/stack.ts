import { once } from 'node:events';
import { createServer } from 'node:http';

import { createSmtpMailer } from '@waypurse/server/mail/mailer';
import sirv from 'sirv';

import { PREVIEW_CONFIG_PATH } from '../../../dev/preview/previewConfig';
import { fixedRateFeeds } from '../../../dev/server/fixedRates';
import { startInbox } from '../../../dev/server/inbox';
import { startTestServer, TEST_ENVIRONMENT } from '../../support/testServer';

/** The one day whose pound differs from the fixed table's 0.85, which shows that a lookup used that day. */
export const DISTINCT_RATE = { day: '2026-02-11', GBP: 0.8699 };

const feeds = {
  ...fixedRateFeeds,
  async fetchEcbRates(range, signal) {
    const publications = await fixedRateFeeds.fetchEcbRates(range, signal);
    const distinct = { day: DISTINCT_RATE.day, rates: { ...publications[0].rates, GBP: DISTINCT_RATE.GBP } };
    return range === 'history' ? [...publications, distinct] : publications;
  },
};

/** Starts an SMTP inbox, the real API server and a static host for the preview build. */
export async function startStack() {
  const inbox = await startInbox();
  const server = await startTestServer({
    feeds,
    mailer: createSmtpMailer(inbox.smtpUrl, TEST_ENVIRONMENT.MAIL_FROM),
  });
  const serveBuild = sirv('dev/dist');
  const host = createServer((request, response) => {
    if (request.url === PREVIEW_CONFIG_PATH)
      response.end(JSON.stringify({ apiUrl: server.url, inboxUrl: inbox.webUrl }));
    else serveBuild(request, response);
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');

  async function close() {
    host.close().closeAllConnections();
    await server.close();
    await inbox.close();
  }
  return { server, inbox, appUrl: `http://127.0.0.1:${host.address().port}`, close };
}
