import { buildExpenseCsv } from '@waypurse/core/exports/expenseCsv';
import type { TFunction } from 'i18next';

import { listCategoryInfos } from '../../i18n/describeLedger';
import type { Ledger } from '../ledger';

/** Builds the trip's CSV, oldest expense first. */
export function buildTripCsv(t: TFunction, ledger: Ledger): string {
  const categoryLabels = new Map(
    listCategoryInfos(t, ledger.categories).map(({ key, label }) => [key, label]),
  );
  return buildExpenseCsv([...ledger.expenses].reverse(), ledger.participants, {
    getColumnLabel: (column) => t(`csv.${column}`),
    getShareLabel: (name) => t('csv.share', { name }),
    getCategoryLabel: (key) => categoryLabels.get(key) ?? key,
  });
}
