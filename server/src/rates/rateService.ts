import { countDaysBetween, type Day } from '@waypurse/core/calendar';
import type { RateTable } from '@waypurse/core/wire/rates';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';

import type { BackgroundTasks } from '../backgroundTasks';
import { isClosingDay, toFrankfurtDay } from './bankCalendar';
import type { EcbRange, RateFeeds } from './rateFeeds';
import { readRateDays, storeBdiRates, type StoredRateDay, storeEcbRates } from './rateStore';
import { listCandidateDays, selectTable, type TableSelection } from './selectTable';
import type { Database } from '../db/connection';

interface RateServiceDependencies {
  database: Database;
  feeds: RateFeeds;
  logger: Logger;
  tasks: BackgroundTasks;
  getNow(): Date;
  onTableStored(): void;
}

const DOWNLOAD_TIMEOUT_MS = 7000;
/** Bounds all downloads of one lookup together, well inside the app's 15 s request timeout. */
const LOOKUP_TIMEOUT_MS = 9000;
/** How long the outcome of a download is reused before the bank is asked for the same file again. */
const SUCCESS_COOLDOWN_MS = 60_000;
const FAILURE_COOLDOWN_MS = 1000;
/** The age up to which a day is looked for in the 90-day file before the full history. */
const RECENT_RANGE_DAYS = 80;
const MAX_LOGGED_REASON_LENGTH = 200;

/** Answers from the stored tables and downloads what they lack. */
export class RateService {
  private readonly downloads = new Map<string, { succeeded: Promise<boolean>; expiresAt: number }>();
  private readonly shutdown = new AbortController();

  constructor(private readonly dependencies: RateServiceDependencies) {}

  async getTable(day: Day): Promise<TableSelection> {
    const selection = await this.selectStoredTable(day);
    if (selection.status === 'found' && !selection.table.partial) return selection;
    return pTimeout(this.downloadMissingRates(day, selection), {
      milliseconds: LOOKUP_TIMEOUT_MS,
      fallback: () => this.selectStoredTable(day),
    });
  }

  /** Returns the stored table of each of `days` that has one. It never waits for a bank. */
  async findStoredTables(days: Day[]): Promise<Map<Day, RateTable>> {
    const { database, feeds } = this.dependencies;
    const tables = new Map<Day, RateTable>();
    if (days.length === 0) return tables;

    const today = this.getToday();
    const distinctDays = [...new Set(days)];
    const storedDays = await readRateDays(
      database,
      distinctDays.flatMap((day) => listCandidateDays(day, today)),
    );
    for (const day of distinctDays) {
      const selection = selectTable(day, today, storedDays, feeds.fetchBdiRates !== undefined);
      if (selection.status === 'found') tables.set(day, selection.table);
    }
    return tables;
  }

  async refreshToday(): Promise<void> {
    const today = this.getToday();
    const readToday = async (): Promise<StoredRateDay | undefined> =>
      (await readRateDays(this.dependencies.database, [today])).get(today);
    if (!isClosingDay(today) && !(await readToday())) await this.downloadEcbRates('latest');
    await this.getTable(today);
    const stored = await readToday();
    if (stored?.ecb && !stored.bdi) await this.downloadBdiRates(today);
  }

  abortDownloads(): void {
    this.shutdown.abort();
  }

  private getToday(): Day {
    return toFrankfurtDay(this.dependencies.getNow());
  }

  private async selectStoredTable(day: Day): Promise<TableSelection> {
    const { database, feeds } = this.dependencies;
    const today = this.getToday();
    const storedDays = await readRateDays(database, listCandidateDays(day, today));
    return selectTable(day, today, storedDays, feeds.fetchBdiRates !== undefined);
  }

  private async downloadMissingRates(day: Day, storedSelection: TableSelection): Promise<TableSelection> {
    let selection = storedSelection;
    if (
      selection.status === 'unavailable' &&
      countDaysBetween(selection.unknownDay, this.getToday()) < RECENT_RANGE_DAYS
    ) {
      await this.downloadEcbRates('recent');
      selection = await this.selectStoredTable(day);
    }
    if (selection.status === 'unavailable') {
      const hasFullHistory = await this.downloadEcbRates('history');
      selection = await this.selectStoredTable(day);
      if (hasFullHistory && selection.status === 'unavailable' && !selection.hasEarlierTable)
        return { status: 'not_found' };
    }
    if (selection.status === 'found' && selection.table.partial) {
      await this.downloadBdiRates(selection.table.date);
      selection = await this.selectStoredTable(day);
    }
    return selection;
  }

  private downloadEcbRates(range: EcbRange): Promise<boolean> {
    const { database, feeds } = this.dependencies;
    return this.downloadOnce(`ecb ${range}`, async (signal) =>
      storeEcbRates(database, await feeds.fetchEcbRates(range, signal)),
    );
  }

  private async downloadBdiRates(day: Day): Promise<void> {
    const {
      database,
      feeds: { fetchBdiRates },
    } = this.dependencies;
    if (!fetchBdiRates) return;
    await this.downloadOnce(`bdi ${day}`, async (signal) =>
      storeBdiRates(database, day, await fetchBdiRates(day, signal)),
    );
  }

  /** Shares one download of `file` among all callers until its cooldown ends. Resolves to whether it succeeded. */
  private downloadOnce(
    file: string,
    fetchAndStore: (signal: AbortSignal) => Promise<boolean>,
  ): Promise<boolean> {
    const { getNow, tasks } = this.dependencies;
    const previous = this.downloads.get(file);
    if (previous && previous.expiresAt > getNow().getTime()) return previous.succeeded;

    const succeeded = this.runDownload(file, fetchAndStore).then((isSuccess) => {
      const cooldownMs = isSuccess ? SUCCESS_COOLDOWN_MS : FAILURE_COOLDOWN_MS;
      this.downloads.set(file, {
        succeeded: Promise.resolve(isSuccess),
        expiresAt: getNow().getTime() + cooldownMs,
      });
      return isSuccess;
    });
    this.downloads.set(file, { succeeded, expiresAt: Infinity });
    tasks.track(`download ${file}`, succeeded);
    return succeeded;
  }

  private async runDownload(
    file: string,
    fetchAndStore: (signal: AbortSignal) => Promise<boolean>,
  ): Promise<boolean> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), DOWNLOAD_TIMEOUT_MS);
    try {
      const hasNewRates = await fetchAndStore(AbortSignal.any([timeout.signal, this.shutdown.signal]));
      if (hasNewRates) this.dependencies.onTableStored();
      return true;
    } catch (error) {
      this.dependencies.logger.warn(
        { file, reason: String(error).slice(0, MAX_LOGGED_REASON_LENGTH) },
        'rate download failed',
      );
      return false;
    } finally {
      clearTimeout(timer);
    }
  }
}
