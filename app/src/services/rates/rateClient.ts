import type { Day } from '@waypurse/core/calendar';
import {
  type ExpenseRate,
  findReferenceRate,
  type RateKey,
  UNKNOWN_RATE,
} from '@waypurse/core/rates/expenseRate';
import { type RateTable, rateTableSchema } from '@waypurse/core/wire/rates';

import { cacheRateTable, readCachedTables } from '../../db/rateCache';
import type { AccountContext } from '../accountContext';
import { isRequestError } from '../api/requestError';

export interface RateLookup {
  /** "pending" can succeed on a retry; "unsupported" needs a manual rate. */
  status: 'live' | 'pending' | 'unsupported';
  rate: ExpenseRate;
}

const UNSUPPORTED: RateLookup = { status: 'unsupported', rate: UNKNOWN_RATE };

/** Looks up reference rates on the server, and estimates them from the phone's cache. */
export class RateClient {
  /** Requests in flight, and replies that can no longer change. */
  private readonly tablesByDay = new Map<Day, Promise<RateTable>>();

  constructor(private readonly account: Pick<AccountContext, 'api' | 'database' | 'platform'>) {}

  /** Returns a pending rate from the latest cached table up to the day, else from the earliest one after it. */
  async estimateRate(key: RateKey): Promise<ExpenseRate> {
    const tables = await this.account.database.read((database) =>
      readCachedTables(database, [key.currency, key.homeCurrency]),
    );
    const earlierTables = tables.filter((table) => table.date <= key.spentOn).reverse();
    for (const table of [...earlierTables, ...tables]) {
      const rate = findReferenceRate(table, key);
      if (rate) return { ...rate, source: 'pending' };
    }
    return UNKNOWN_RATE;
  }

  async lookUpRate(key: RateKey): Promise<RateLookup> {
    if (this.account.platform.network.isOnline()) {
      try {
        const table = await this.fetchTable(key.spentOn);
        const rate = findReferenceRate(table, key);
        if (rate) return { status: 'live', rate };
        if (!table.partial) return UNSUPPORTED;
      } catch (error) {
        if (isRequestError(error, 'rates_not_found')) return UNSUPPORTED;
      }
    }
    return { status: 'pending', rate: await this.estimateRate(key) };
  }

  /** Fills the cache ahead of a time without a connection. A failure leaves the cache as it was. */
  async prefetchTable(day: Day): Promise<void> {
    await this.fetchTable(day).catch(() => undefined);
  }

  private fetchTable(day: Day): Promise<RateTable> {
    const table = this.tablesByDay.get(day) ?? this.downloadTable(day);
    this.tablesByDay.set(day, table);
    return table;
  }

  private async downloadTable(day: Day): Promise<RateTable> {
    let isFinal = false;
    try {
      const table = await this.account.api.get('/rates', rateTableSchema, { date: day });
      await this.account.database.write((transaction) => cacheRateTable(transaction, table));
      isFinal = table.final;
      return table;
    } finally {
      if (!isFinal) this.tablesByDay.delete(day);
    }
  }
}
