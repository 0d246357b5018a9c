import type { Day, DayRange } from '../calendar';
import type { LineItem } from '../ledger/types';
import type { MinorUnits } from '../money/amount';
import type { CurrencyCode } from '../money/currencies';

/** A line of recognized text and its axis-aligned bounding box, in pixels. */
export interface TextLine {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

export type ReceiptField = 'merchant' | 'total' | 'currency' | 'date' | 'items';

/** The trip's default currency and dates, which resolve ambiguous signs and dates. */
export interface ReceiptContext {
  currency: CurrencyCode;
  dates: DayRange | null;
}

export interface ParsedReceipt {
  merchant: string | null;
  /** In minor units of `currency`. */
  total: MinorUnits | null;
  currency: CurrencyCode;
  date: Day | null;
  /** In minor units of `currency`. A discount is a negative item. */
  items: LineItem[];
  /** The fields that the user should check. */
  uncertain: ReceiptField[];
}

/** The result of reading one field. */
export interface FieldReading<Value> {
  value: Value;
  isUncertain: boolean;
}
