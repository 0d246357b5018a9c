import type { Pace } from '@waypurse/core/budget/pace';
import { type ReactElement, useState } from 'react';

import { explainFigure, type Figure } from './figures';
import { SpendingHero } from './SpendingHero';
import { StatTiles } from './StatTiles';
import { useLocalMoney } from './useLocalMoney';
import { useI18n } from '../../i18n/useI18n';
import type { Ledger } from '../../services/ledger';
import { DetailRow } from '../ui/DetailRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** The hero and the tiles. Tapping a figure explains it. */
export function PaceFigures({ ledger, pace }: { ledger: Ledger; pace: Pace }): ReactElement {
  const i18n = useI18n();
  const [figure, setFigure] = useState<Figure | null>(null);
  const props = {
    ledger,
    pace,
    formatLocalMoney: useLocalMoney(ledger, pace.spent.isEstimate),
    onExplain: setFigure,
  };
  return (
    <>
      <SpendingHero {...props} />
      {pace.phase === 'upcoming' ? null : <StatTiles {...props} />}
      {figure ? (
        <Sheet title={i18n.t(`figure.${figure}`)} onClose={() => setFigure(null)}>
          <Text>{i18n.t(`explain.about.${figure}`)}</Text>
          {explainFigure(i18n, figure, pace, ledger.trip.homeCurrency).map((step) => (
            <DetailRow key={step.label} {...step} />
          ))}
        </Sheet>
      ) : null}
    </>
  );
}
