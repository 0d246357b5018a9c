import { computePace, type Pace } from '@waypurse/core/budget/pace';
import { useMemo } from 'react';

import type { Ledger } from '../../services/ledger';
import { useToday } from '../../stores/useToday';

export function usePace({ trip, expenses }: Ledger): Pace {
  const today = useToday();
  return useMemo(() => computePace(trip, expenses, today), [trip, expenses, today]);
}
