import type { CategoryKey, CustomCategory } from './types';

export const PRIMARY_CATEGORIES = [
  'food',
  'coffee',
  'accommodation',
  'transport',
  'activities',
  'shopping',
  'flights',
] as const;

export const BUILT_IN_CATEGORIES = [
  ...PRIMARY_CATEGORIES,
  'groceries',
  'drinks',
  'health',
  'fees',
  'gifts',
  'fuel',
  'laundry',
  'phone',
  'insurance',
  'other',
] as const;

export type BuiltInCategory = (typeof BUILT_IN_CATEGORIES)[number];

const builtInKeys = new Set<string>(BUILT_IN_CATEGORIES);

export function isBuiltInCategory(key: CategoryKey): key is BuiltInCategory {
  return builtInKeys.has(key);
}

/**
 * Maps the key of a removed category to "other". Resolving on read also moves expenses that a companion logged
 * offline, and it rewrites no expense, so removing a category causes no conflicts.
 */
export function resolveCategory(key: CategoryKey, customCategories: readonly CustomCategory[]): CategoryKey {
  return isBuiltInCategory(key) || customCategories.some((category) => category.id === key) ? key : 'other';
}
