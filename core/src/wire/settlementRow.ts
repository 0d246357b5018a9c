import { z } from 'zod';

import { currencySchema, decimalSchema, idSchema, instantSchema, isPositiveAmount } from './primitives';
import type { Settlement } from '../ledger/types';
import { toDecimalString, toMinorUnits } from '../money/amount';

export const settlementPayloadSchema = z
  .object({
    from_id: idSchema,
    to_id: idSchema,
    amount_home: decimalSchema,
    home_currency: currencySchema,
    settled_at: instantSchema,
  })
  .refine((settlement) => settlement.from_id !== settlement.to_id, {
    path: ['to_id'],
    error: 'must differ from from_id',
  })
  .refine((settlement) => isPositiveAmount(settlement.amount_home, settlement.home_currency), {
    path: ['amount_home'],
    error: 'must be a positive amount of home_currency',
  });

export type SettlementContent = z.infer<typeof settlementPayloadSchema>;

export function decodeSettlement(id: string, content: SettlementContent): Settlement {
  return {
    id,
    fromId: content.from_id,
    toId: content.to_id,
    amount: toMinorUnits(content.amount_home, content.home_currency),
    homeCurrency: content.home_currency,
    settledAt: content.settled_at,
  };
}

export function encodeSettlement(settlement: Settlement): SettlementContent {
  return {
    from_id: settlement.fromId,
    to_id: settlement.toId,
    amount_home: toDecimalString(settlement.amount, settlement.homeCurrency),
    home_currency: settlement.homeCurrency,
    settled_at: settlement.settledAt,
  };
}
