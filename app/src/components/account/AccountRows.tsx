import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount } from '../../services/profile';
import { useAccount } from '../../stores/accountHooks';
import { useSession } from '../../stores/appStores';
import { LIGHT_THEME, SWATCHES } from '../../theme/tokens';
import { useOpenSyncSheet, useSyncSummary } from '../sync/useSyncSummary';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { MenuRow } from '../ui/ListRow';

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const endSession = useSession((state) => state.endSession);
  const openSyncSheet = useOpenSyncSheet();
  const { queuedCount, connection } = useSyncSummary();
  const [confirmation, setConfirmation] = useState<'signOut' | 'delete' | null>(null);

  async function signOut(): Promise<void> {
    await account.close();
    void account.revokeToken();
    await endSession('signed_out');
  }

  async function eraseAccount(): Promise<void> {
    await deleteAccount(account);
    await account.eraseLocalData().finally(() => endSession('signed_out'));
  }

  return (
    <Card>
      <MenuRow
        icon="sync"
        color={SWATCHES.blue}
        title={t('sync.title')}
        subtitle={t(`sync.connection.${connection}`)}
        onPress={openSyncSheet}
      />
      <MenuRow
        icon="log-out"
        color={SWATCHES.violet}
        title={t('profile.signOut')}
        onPress={() => setConfirmation('signOut')}
      />
      <MenuRow
        icon="trash"
        color={LIGHT_THEME.colors.bad}
        title={t('profile.deleteAccount')}
        titleColor="bad"
        onPress={() => setConfirmation('delete')}
      />

      {confirmation === 'signOut' ? (
        <ConfirmSheet
          title={t('profile.signOutTitle')}
          message={
            queuedCount > 0 ? t('profile.signOutQueued', { count: queuedCount }) : t('profile.signOutMessage')
          }
          confirmLabel={t('profile.signOut')}
          onConfirm={signOut}
          onClose={() => setConfirmation(null)}
        />
      ) : null}
      {confirmation === 'delete' ? (
        <ConfirmSheet
          title={t('profile.deleteTitle')}
          message={t('profile.deleteMessage')}
          confirmLabel={t('profile.deleteConfirm')}
          isDestructive
          onConfirm={eraseAccount}
          onClose={() => setConfirmation(null)}
        />
      ) : null}
    </Card>
  );
}
