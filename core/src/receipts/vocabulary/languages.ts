import { ASIAN_VOCABULARIES } from './asian';
import { EASTERN_EUROPEAN_VOCABULARIES } from './easternEuropean';
import { GERMANIC_VOCABULARIES } from './germanic';
import { ROMANCE_VOCABULARIES } from './romance';
import type { Vocabulary } from './types';

/** All languages apply to every receipt, because a currency does not determine the language. */
export const VOCABULARIES: readonly Vocabulary[] = Object.values({
  ...GERMANIC_VOCABULARIES,
  ...ROMANCE_VOCABULARIES,
  ...EASTERN_EUROPEAN_VOCABULARIES,
  ...ASIAN_VOCABULARIES,
});
