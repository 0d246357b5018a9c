import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptPreview } from '../components/receipt/ReceiptPreview';
import { ReceiptReview } from '../components/receipt/ReceiptReview';
import { ReceiptSourceSheet } from '../components/receipt/ReceiptSourceSheet';
import { useReceiptScan } from '../components/receipt/useReceiptScan';
import { Button } from '../components/ui/Button';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { FormLayout } from '../components/ui/FormLayout';
import { FormHeader, Screen } from '../components/ui/Screen';
import type { ScreenProps } from '../navigation/routes';

export function ReceiptScanScreen({ navigation, route }: ScreenProps<'ReceiptScan'>): ReactElement {
  const { t } = useTranslation();
  const { imageUri } = route.params;
  const receipt = useReceiptScan(imageUri);
  const [isRetaking, setIsRetaking] = useState(false);

  return (
    <Screen>
      <FormHeader title={t('receipt.scanTitle')} />
      {receipt ? (
        <ReceiptReview receipt={receipt} imageUri={imageUri} />
      ) : (
        <FormLayout
          footer={
            <Button
              variant={receipt === null ? 'primary' : 'secondary'}
              label={t('receipt.typeInstead')}
              onPress={() => navigation.goBack()}
            />
          }
        >
          <ReceiptPreview image={{ kind: 'picked', uri: imageUri }} />
          {receipt === undefined ? (
            <LoadingState message={t('receipt.reading')} />
          ) : (
            <EmptyState
              icon="scan"
              title={t('receipt.unreadableTitle')}
              message={t('receipt.unreadableMessage')}
            >
              <Button
                variant="link"
                icon="camera"
                label={t('receipt.retake')}
                onPress={() => setIsRetaking(true)}
              />
            </EmptyState>
          )}
        </FormLayout>
      )}
      {isRetaking ? <ReceiptSourceSheet onClose={() => setIsRetaking(false)} /> : null}
    </Screen>
  );
}
