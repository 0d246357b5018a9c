import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImageSource } from '../../platform/platform';
import { usePlatform } from '../../platform/PlatformContext';
import { SWATCHES } from '../../theme/tokens';
import { useExpenseForm } from '../expenseForm/ExpenseFormContext';
import { MenuRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { PermissionNotice } from '../ui/PermissionNotice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

/** Gets a picture from the camera or the library, attaches it to the form and starts the scan. */
export function ReceiptSourceSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const navigation = useNavigation();
  const isOnForm = useRoute().name === 'ExpenseForm';
  const { updateDraft } = useExpenseForm();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const pick = useAction(async (source: ImageSource) => {
    const result = await platform.pickImage(source);
    if (result.status === 'denied') setIsCameraDenied(true);
    if (result.status !== 'picked') return;
    updateDraft({ receipt: { kind: 'picked', uri: result.uri } });
    onClose();
    // The scan returns to the form, so it replaces any other receipt screen.
    const createAction = isOnForm ? StackActions.push : StackActions.replace;
    navigation.dispatch(createAction('ReceiptScan', { imageUri: result.uri }));
  });

  return (
    <Sheet title={t('receipt.scanTitle')} onClose={onClose}>
      {isCameraDenied ? (
        <PermissionNotice message={t('receipt.cameraDenied')} />
      ) : (
        <MenuRow
          icon="camera"
          color={SWATCHES.coral}
          title={t('receipt.camera')}
          subtitle={t('receipt.cameraHint')}
          onPress={() => pick.run('camera')}
        />
      )}
      <MenuRow
        icon="images"
        color={SWATCHES.violet}
        title={t('receipt.library')}
        subtitle={t('receipt.libraryHint')}
        onPress={() => pick.run('library')}
      />
      <ErrorNotice message={pick.errorMessage} />
      <Text size="xs" color="secondary">
        {t('receipt.privacy')}
      </Text>
    </Sheet>
  );
}
