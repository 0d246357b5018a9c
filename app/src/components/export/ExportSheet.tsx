import { buildFileName } from '@waypurse/core/exports/fileName';
import { type ReactElement, useRef, useState } from 'react';
import type { View } from 'react-native';

import { SUMMARY_IMAGE_SIZE, SummaryCard } from './SummaryCard';
import { useI18n } from '../../i18n/useI18n';
import { usePlatform } from '../../platform/PlatformContext';
import { buildTripCsv } from '../../services/exports/csv';
import { buildReportHtml } from '../../services/exports/report';
import type { Ledger } from '../../services/ledger';
import { useToday } from '../../stores/useToday';
import { FONT_ASSETS } from '../../theme/fonts';
import { FONT_FAMILIES, SWATCHES } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { LoadingState } from '../ui/EmptyState';
import { MenuRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { useAction } from '../ui/useAction';
import { waitForPaint } from '../ui/waitForPaint';

type ExportFormat = 'pdf' | 'csv' | 'png';

export function ExportSheet({ ledger, onClose }: { ledger: Ledger; onClose(): void }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { shareSheet, readAssetAsBase64 } = usePlatform();
  const today = useToday();
  const cardRef = useRef<View>(null);
  const [format, setFormat] = useState<ExportFormat | null>(null);

  const sharing = useAction(async (requestedFormat: ExportFormat) => {
    setFormat(requestedFormat);
    await waitForPaint();
    const fileName = buildFileName(ledger.trip.name, requestedFormat);
    if (requestedFormat === 'csv') {
      await shareSheet.shareCsv(fileName, buildTripCsv(t, ledger));
    } else if (requestedFormat === 'pdf') {
      const fonts = {
        regular: await readAssetAsBase64(FONT_ASSETS[FONT_FAMILIES.regular]),
        bold: await readAssetAsBase64(FONT_ASSETS[FONT_FAMILIES.bold]),
      };
      await shareSheet.sharePdf(fileName, buildReportHtml(i18n, ledger, today, fonts));
    } else if (cardRef.current) {
      await shareSheet.shareSnapshot(fileName, cardRef.current, SUMMARY_IMAGE_SIZE);
    }
  });

  function renderContent(): ReactElement {
    if (format === 'png') {
      return (
        <>
          <SummaryCard ref={cardRef} ledger={ledger} />
          <Button
            icon="share"
            label={t('export.shareCard')}
            isBusy={sharing.isRunning}
            onPress={() => sharing.run('png')}
          />
        </>
      );
    }
    if (format && sharing.isRunning) return <LoadingState message={t(`export.progress.${format}`)} />;
    return (
      <>
        <MenuRow
          icon="document-text"
          color={SWATCHES.coral}
          title={t('export.pdf')}
          subtitle={t('export.pdfHint')}
          onPress={() => sharing.run('pdf')}
        />
        <MenuRow
          icon="grid"
          color={SWATCHES.green}
          title={t('export.csv')}
          subtitle={t('export.csvHint')}
          onPress={() => sharing.run('csv')}
        />
        <MenuRow
          icon="image"
          color={SWATCHES.violet}
          title={t('export.card')}
          subtitle={t('export.cardHint')}
          onPress={() => setFormat('png')}
        />
      </>
    );
  }

  return (
    <Sheet title={t(format === 'png' ? 'export.card' : 'export.title')} onClose={onClose}>
      {format && sharing.errorMessage ? (
        <Notice tone="bad" message={t('export.failed', { reason: sharing.errorMessage })}>
          <Button variant="link" label={t('common.tryAgain')} onPress={() => sharing.run(format)} />
        </Notice>
      ) : null}
      {renderContent()}
    </Sheet>
  );
}
