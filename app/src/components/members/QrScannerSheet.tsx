import { parseTravellerLink } from '@waypurse/core/sharing/links';
import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';

import { BLACK, RADII, WHITE } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PermissionNotice } from '../ui/PermissionNotice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

interface QrScannerSheetProps {
  /** A failure is shown in the sheet, which keeps scanning. */
  onScan(shareId: string): Promise<void>;
  onTypeInstead(): void;
  onClose(): void;
}

export function QrScannerSheet({ onScan, onTypeInstead, onClose }: QrScannerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  // The camera reports a code on every frame, so only a different one is handled.
  const [lastCode, setLastCode] = useState<string | null>(null);
  const lookup = useAction(onScan);
  const isForeignCode = lastCode !== null && parseTravellerLink(lastCode) === null;

  // The user may allow the camera in the system settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  function handleCode({ data }: { data: string }): void {
    if (data === lastCode || lookup.isRunning) return;
    setLastCode(data);
    const shareId = parseTravellerLink(data);
    if (shareId) void lookup.run(shareId);
  }

  return (
    <Sheet title={t('members.scan')} onClose={onClose}>
      {permission?.granted === false ? (
        <PermissionNotice message={t('members.cameraDenied')} />
      ) : (
        <>
          <View aria-hidden style={styles.viewfinder}>
            {permission ? (
              <CameraView
                barcodeScannerSettings={SCANNER_SETTINGS}
                onBarcodeScanned={handleCode}
                style={StyleSheet.absoluteFill}
              />
            ) : null}
            <View style={styles.frame} />
          </View>
          <Text size="sm" color="secondary" align="center">
            {t(lookup.isRunning ? 'members.lookingUp' : 'members.scanInstruction')}
          </Text>
        </>
      )}
      {isForeignCode ? <Notice tone="bad" message={t('members.foreignCode')} /> : null}
      {lookup.errorMessage && !isForeignCode ? (
        <Notice tone="bad" message={lookup.errorMessage}>
          <Button variant="link" label={t('common.tryAgain')} onPress={() => setLastCode(null)} />
        </Notice>
      ) : null}
      <Button variant="secondary" label={t('members.typeInstead')} onPress={onTypeInstead} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 260,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: BLACK,
  },
  frame: { width: 190, height: 190, borderRadius: RADII.card, borderWidth: 3, borderColor: WHITE },
});
