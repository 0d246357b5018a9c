/** What the amount on a summary row stands for. `cash` covers any amount tendered, `tip` service charges. */
export type SummaryKind =
  | 'grandTotal'
  | 'total'
  | 'subtotal'
  | 'tax'
  | 'tip'
  | 'discount'
  | 'rounding'
  | 'cash'
  | 'card'
  | 'change'
  | 'count';

/** `inclusive` and `exclusive` qualify a total, as in "total incl. VAT". */
export type KeywordKind = SummaryKind | 'inclusive' | 'exclusive';

/** `boilerplate` and `address` rule a row out as the merchant's name. `business` and `legalForm` support it. */
export type HeaderKind = 'boilerplate' | 'address' | 'business' | 'legalForm';

/**
 * One language's terms as comma-separated lists. Case, accents, spaces and punctuation are ignored.
 * `months` has twelve entries, with alternative spellings separated by a slash.
 */
export type Vocabulary = Partial<Record<KeywordKind | HeaderKind | 'date' | 'expiry' | 'months', string>>;
