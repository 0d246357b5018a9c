import { buildTravellerLink } from '@waypurse/core/sharing/links';
import { formatShareId } from '@waypurse/core/sharing/shareId';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { replaceShareId } from '../../services/profile';
import { useAccount } from '../../stores/accountHooks';
import { useSession } from '../../stores/appStores';
import { DARK_THEME, NAVY, RADII, SPACING, WHITE } from '../../theme/tokens';
import { createStylesHook, ThemeContext } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Column, Row } from '../ui/Layout';
import { Overline } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { useAction } from '../ui/useAction';

export function PersonalIdCard({ shareId }: { shareId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useAccount();
  const setUser = useSession((state) => state.setUser);
  const [isReplacing, setIsReplacing] = useState(false);
  const copy = useAction(async () => {
    await setStringAsync(formatShareId(shareId));
    showToast({ message: t('common.copied') });
  }, 'toast');

  return (
    <Column align="center" gap="xs" style={styles.card}>
      <ThemeContext value={DARK_THEME}>
        <View accessible role="img" aria-label={t('profile.qrCode')} style={styles.qrTile}>
          <QRCode value={buildTravellerLink(shareId)} size={145} color={NAVY} backgroundColor={WHITE} />
        </View>
        <Overline>{t('profile.personalId')}</Overline>
        <Text selectable size="title" weight="bold" style={styles.shareId}>
          {formatShareId(shareId)}
        </Text>
        <Text size="sm" color="secondary" align="center">
          {t('profile.personalIdHint')}
        </Text>
        <Row gap="xl">
          <Button variant="link" icon="copy" label={t('profile.copyId')} onPress={copy.run} />
          <Button
            variant="link"
            icon="refresh"
            label={t('profile.replaceId')}
            onPress={() => setIsReplacing(true)}
          />
        </Row>
      </ThemeContext>
      {isReplacing ? (
        <ConfirmSheet
          title={t('profile.replaceIdTitle')}
          message={t('profile.replaceIdMessage')}
          confirmLabel={t('profile.replaceId')}
          onConfirm={async () => setUser(await replaceShareId(account))}
          onClose={() => setIsReplacing(false)}
        />
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  card: {
    padding: SPACING.xl,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.hero,
    backgroundColor: isDark ? colors.raised : NAVY,
  },
  qrTile: { marginBottom: SPACING.md, padding: SPACING.lg, borderRadius: RADII.row, backgroundColor: WHITE },
  shareId: { letterSpacing: 2 },
}));
