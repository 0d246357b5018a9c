import type { DestinationStream, Logger } from 'pino';

import { BackgroundTasks } from './backgroundTasks';
import type { ServerContext } from './context';
import { connectDatabase, type Database } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { buildApi } from './http/buildApi';
import { scheduleJobs } from './jobs';
import { createLogger } from './logger';
import type { Mailer } from './mail/mailer';
import type { RateFeeds } from './rates/rateFeeds';
import { RateService } from './rates/rateService';
import type { Settings } from './settings';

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

/** Returns the message of the innermost cause, since drizzle wraps the error that explains a failure. */
function describeRootCause(error: NodeJS.ErrnoException): string {
  return error.cause instanceof Error ? describeRootCause(error.cause) : error.message || String(error.code);
}

async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database).catch(async (error: Error) => {
    await database.$client.end();
    throw new Error(`Cannot open the database at DATABASE_URL: ${describeRootCause(error)}`, {
      cause: error,
    });
  });
  return database;
}

/** Migrates the database, starts the background jobs and listens. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, mailer, feeds, getNow = () => new Date() } = options;
  const logger = createLogger(settings.LOG_LEVEL, options.logDestination);
  const database = await openDatabase(settings.DATABASE_URL, logger);

  const tasks = new BackgroundTasks(logger);
  const rates = new RateService({
    database,
    feeds,
    logger,
    tasks,
    getNow,
    onTableStored: () => jobs.onTableStored(),
  });
  const jobs = scheduleJobs({ database, rates, tasks, getNow });

  const { requestRateResolution } = jobs;
  const context = { settings, database, logger, mailer, rates, tasks, getNow, requestRateResolution };
  const api = await buildApi(context);

  async function shutDown(): Promise<void> {
    logger.info('shutting down');
    await api.close();
    rates.abortDownloads();
    await tasks.stop();
    await database.$client.end();
  }

  const url = await api.listen({ host: settings.HOST, port: settings.PORT }).catch(async (error: Error) => {
    await shutDown();
    throw new Error(`Cannot listen at HOST and PORT: ${describeRootCause(error)}`, { cause: error });
  });

  let shutdown: Promise<void> | undefined;
  return { url, context, close: () => (shutdown ??= shutDown()) };
}
