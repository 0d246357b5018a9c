import { listDays, shiftDay } from '@waypurse/core/calendar';
import { isClosingDay, toFrankfurtDay } from '@waypurse/server/rates/bankCalendar';
import type { EcbRange, RateFeeds } from '@waypurse/server/rates/rateFeeds';

import { runStatement } from './databases';

/** Round, plausible figures per 1 EUR. They are not the rates of any real day. */
// prettier-ignore
const ECB_RATES = {
  AUD: 1.65, BRL: 6.1, CAD: 1.55, CHF: 0.94, CNY: 8.1, CZK: 24.8, DKK: 7.46, GBP: 0.85, HKD: 8.9, HUF: 390,
  IDR: 18500, ILS: 3.9, INR: 98, ISK: 145, JPY: 160.2, KRW: 1600, MXN: 21, MYR: 4.8, NOK: 11.5, NZD: 1.9,
  PHP: 65, PLN: 4.25, RON: 5.05, SEK: 11, SGD: 1.48, THB: 37, TRY: 48, USD: 1.15, ZAR: 20,
};

// prettier-ignore
const BDI_RATES = {
  AED: 4.22, ALL: 97, ARS: 1600, BAM: 1.9558, CLP: 1050, COP: 4500, CRC: 580, EGP: 56, GEL: 3.1, JOD: 0.815,
  KES: 149, KHR: 4600, KWD: 0.353, LAK: 24800, LKR: 345, MAD: 10.6, NPR: 157, PEN: 4, QAR: 4.19, RSD: 117,
  SAR: 4.31, TND: 3.4, TWD: 35.5, TZS: 2900, UAH: 48, UYU: 46, VND: 30000, XOF: 655.957,
};

const RANGE_DAY_COUNTS: Record<EcbRange, number> = { latest: 5, recent: 90, history: 5 * 365 };

/** Stands in for both banks with the same table on every business day. */
export const fixedRateFeeds: RateFeeds = {
  async fetchEcbRates(range) {
    const today = toFrankfurtDay(new Date());
    return listDays({ startDate: shiftDay(today, -RANGE_DAY_COUNTS[range]), endDate: today })
      .filter((day) => !isClosingDay(day))
      .map((day) => ({ day, rates: ECB_RATES }));
  },
  fetchBdiRates: async () => BDI_RATES,
};

export function markRatesAsFixed(databaseUrl: string): Promise<void> {
  return runStatement(databaseUrl, "COMMENT ON TABLE rate_days IS 'fixed'");
}

/** Empties a table marked by `markRatesAsFixed`. Stored rates never change, so they would hide the banks'. */
export function deleteFixedRates(databaseUrl: string): Promise<void> {
  return runStatement(
    databaseUrl,
    `DO $$ BEGIN
      IF obj_description(to_regclass('rate_days'), 'pg_class') = 'fixed' THEN
        TRUNCATE rate_days;
        COMMENT ON TABLE rate_days IS NULL;
      END IF;
    END $$`,
  );
}
