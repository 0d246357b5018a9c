// The entry of a simulated server process: the real server with stand-in rates and mail, and its parent's clock.
import { parseSettings } from '@waypurse/server/settings';
import { startServer } from '@waypurse/server/startServer';

import type { ServerControl } from './simulatedServer';
import { fixedRateFeeds } from '../../dev/server/fixedRates';
import { TEST_ENVIRONMENT } from '../support/testServer';

let control: ServerControl = { time: Date.now() };

function countQuery(): void {
  if (control.queriesUntilKill === undefined) return;
  control.queriesUntilKill -= 1;
  if (control.queriesUntilKill === 0) process.kill(process.pid, 'SIGKILL');
}

const server = await startServer({
  settings: parseSettings({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: process.env.DATABASE_URL,
    LOG_LEVEL: 'error',
  }),
  mailer: { sendMail: async () => undefined },
  feeds: fixedRateFeeds,
  getNow: () => new Date(control.time),
});

// A pg client emits "drain" when PostgreSQL has answered a query, before the server's code sees the answer.
const pool = server.context.database.$client;
pool.on('acquire', (client) => client.on('drain', countQuery));
pool.on('release', (_error, client) => client.off('drain', countQuery));

process.on('message', (message: ServerControl) => {
  control = message;
  process.send?.('applied');
});
process.on('disconnect', () => process.exit());
process.send?.(server.url);
