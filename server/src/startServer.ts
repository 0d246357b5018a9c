import type { DestinationStream } from 'pino';

import { deleteExpiredCodes } from './accounts/codes';
import { deleteExpiredQuotaEvents } from './accounts/quotas';
import { BackgroundTasks } from './backgroundTasks';
import type { ServerContext } from './context';
import { connectDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { buildApi } from './http/buildApi';
import { createLogger } from './logger';
import type { Mailer } from './mail/mailer';
import type { RateFeeds } from './rates/rateFeeds';
import { RateService } from './rates/rateService';
import type { Settings } from './settings';
import { resolvePendingRates } from './sync/pendingRates';

export interface ServerOptions {
  settings: Settings;
  mailer: Mailer;
  feeds: RateFeeds;
  getNow?: () => Date;
  logDestination?: DestinationStream;
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes open requests and background tasks, then closes the database pool. */
  close(): Promise<void>;
}

const MINUTE_MS = 60_000;

/** Migrates the database, starts the background jobs and listens. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, mailer, feeds, getNow = () => new Date() } = options;
  const logger = createLogger(settings.LOG_LEVEL, options.logDestination);
  const database = connectDatabase(settings.DATABASE_URL, logger);
  await migrateDatabase(database).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot open the database at DATABASE_URL: ${error.message || error.code}`, {
      cause: error,
    });
  });

  const tasks = new BackgroundTasks(logger);
  const rates = new RateService({
    database,
    feeds,
    logger,
    tasks,
    getNow,
    onTableStored: () => requestRateResolution(),
  });
  const requestRateResolution = tasks.schedule('resolve pending rates', MINUTE_MS, () =>
    resolvePendingRates(database, rates),
  );
  tasks.schedule("refresh today's rates", 5 * MINUTE_MS, () => rates.refreshToday());
  tasks.schedule('delete expired records', 60 * MINUTE_MS, async () => {
    await deleteExpiredCodes(database, getNow());
    await deleteExpiredQuotaEvents(database, getNow());
  });

  const context = { settings, database, logger, mailer, rates, tasks, getNow, requestRateResolution };
  const api = await buildApi(context);
  const url = await api.listen({ host: settings.HOST, port: settings.PORT });

  async function shutDown(): Promise<void> {
    await api.close();
    rates.abortDownloads();
    await tasks.stop();
    await database.$client.end();
  }

  let shutdown: Promise<void> | undefined;
  return { url, context, close: () => (shutdown ??= shutDown()) };
}
