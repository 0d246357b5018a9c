import { countDays } from '@waypurse/core/calendar';
import { BUILT_IN_CATEGORIES, isBuiltInCategory } from '@waypurse/core/ledger/categories';
import type { Total } from '@waypurse/core/ledger/totals';
import type { CategoryKey, CustomCategory, Expense, Pacing, Transfer } from '@waypurse/core/ledger/types';
import type { CurrencyCode } from '@waypurse/core/money/currencies';
import {
  computeUnallocatedWeight,
  getWeightDecimals,
  type Split,
  type SplitExpense,
} from '@waypurse/core/splits/shares';
import type { TFunction } from 'i18next';

import { type I18n, joinParts } from './i18n';
import type { Ledger } from '../services/ledger';
import { CATEGORY_STYLES, type CategoryStyle, CUSTOM_CATEGORY_ICONS } from '../theme/categoryStyles';

export interface CategoryInfo extends CategoryStyle {
  key: CategoryKey;
  label: string;
}

/** The part of a ledger that names people. */
export type Roster = Pick<Ledger, 'participants' | 'selfId'>;

export function getCategoryInfo(
  t: TFunction,
  key: CategoryKey,
  customCategories: readonly CustomCategory[],
): CategoryInfo {
  if (isBuiltInCategory(key)) return { key, label: t(`category.${key}`), ...CATEGORY_STYLES[key] };
  const custom = customCategories.find((category) => category.id === key);
  if (!custom) return getCategoryInfo(t, 'other', []);
  return {
    key,
    label: custom.label,
    color: custom.color,
    icon: CUSTOM_CATEGORY_ICONS.find((icon) => icon === custom.icon) ?? 'pricetag',
  };
}

export function listCategoryInfos(t: TFunction, customCategories: readonly CustomCategory[]): CategoryInfo[] {
  return [...BUILT_IN_CATEGORIES, ...customCategories.map(({ id }) => id)].map((key) =>
    getCategoryInfo(t, key, customCategories),
  );
}

export function getExpenseTitle(
  t: TFunction,
  expense: Expense,
  customCategories: readonly CustomCategory[],
): string {
  return expense.merchant ?? getCategoryInfo(t, expense.category, customCategories).label;
}

/** Returns the home amount, marked "≈" while pending. Without any rate it is the local amount, as in "≈ ¥500". */
export function describeHomeAmount({ format }: I18n, expense: Expense): string {
  const options = { isEstimate: expense.rate.source === 'pending' };
  return expense.amountHome === null
    ? format.formatMoney(expense.amountLocal, expense.currency, options)
    : format.formatMoney(expense.amountHome, expense.homeCurrency, options);
}

export function getParticipantName(t: TFunction, { participants }: Roster, participantId: string): string {
  return participants.find((participant) => participant.id === participantId)?.name ?? t('common.someone');
}

/** Like `getParticipantName`, but the user is "You". */
export function describeParticipant(t: TFunction, roster: Roster, participantId: string): string {
  return participantId === roster.selfId ? t('common.you') : getParticipantName(t, roster, participantId);
}

export function describeTransfer(
  t: TFunction,
  roster: Roster,
  { fromId, toId }: Transfer,
  tense: 'pays' | 'paid',
): string {
  const names = { from: getParticipantName(t, roster, fromId), to: getParticipantName(t, roster, toId) };
  if (fromId === roster.selfId) return t(`transfer.${tense}.fromYou`, names);
  return t(toId === roster.selfId ? `transfer.${tense}.toYou` : `transfer.${tense}.others`, names);
}

export function describeSplit(t: TFunction, roster: Roster, { mode, parts }: Split): string {
  const isSelfOnly = parts.length === 1 && parts[0]?.participantId === roster.selfId;
  return isSelfOnly ? t('split.justMe') : joinParts(t(`split.mode.${mode}`), String(parts.length));
}

/** Returns what is left or over in a custom split, such as "10% left to allocate". */
export function describeUnallocated({ t, format }: I18n, expense: SplitExpense): string {
  const { currency, split } = expense;
  const weight = computeUnallocatedWeight(expense);
  if (split.mode === 'equal' && split.parts.length === 0) return t('split.chooseSomeone');
  if (weight === 0) return t('split.allAllocated');
  const decimals = getWeightDecimals(split.mode, currency);
  const amount =
    split.mode === 'percent'
      ? t('common.percent', { value: format.formatNumber(Math.abs(weight) / 10 ** decimals, 0, decimals) })
      : format.formatMoney(Math.abs(weight), currency);
  return t(weight > 0 ? 'split.remaining' : 'split.excess', { amount });
}

export function describePacing(t: TFunction, pacing: Pacing): string | null {
  if (pacing.kind === 'daily') return null;
  return pacing.kind === 'one_off'
    ? t('pacing.countedOnce')
    : t('pacing.spreadOver', { count: countDays(pacing) });
}

/** Returns a total with the number of expenses that it leaves out for lack of a rate. */
export function describeTotal({ t, format }: I18n, total: Total, homeCurrency: CurrencyCode): string {
  const { unconvertedCount } = total;
  const isWhollyUnconverted = unconvertedCount > 0 && unconvertedCount === total.expenseCount;
  return joinParts(
    !isWhollyUnconverted && format.formatMoney(total.amount, homeCurrency, total),
    unconvertedCount > 0 && t('rate.unconvertedShort', { count: unconvertedCount }),
  );
}
