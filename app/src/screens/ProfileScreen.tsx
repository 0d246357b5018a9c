import Constants from 'expo-constants';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountRows } from '../components/account/AccountRows';
import { PersonalIdCard } from '../components/account/PersonalIdCard';
import { PreferenceRows } from '../components/account/PreferenceRows';
import { VerificationBanner } from '../components/account/VerificationBanner';
import { Header, Screen } from '../components/ui/Screen';
import { SectionLabel } from '../components/ui/SectionLabel';
import { Text } from '../components/ui/Text';
import { joinParts } from '../i18n/i18n';
import { ignoreRequestError } from '../services/api/requestError';
import { fetchUser } from '../services/profile';
import { useAccount } from '../stores/accountHooks';
import { useSession, useUser } from '../stores/appStores';
import { SPACING } from '../theme/tokens';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const user = useUser();
  const setUser = useSession((state) => state.setUser);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  useEffect(() => {
    fetchUser(account).then(setUser, ignoreRequestError);
  }, [account, setUser]);

  return (
    <Screen>
      <Header title={t('profile.title')} subtitle={user.email} />
      <ScrollView contentContainerStyle={{ gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom }}>
        {user.share_id ? <PersonalIdCard shareId={user.share_id} /> : <VerificationBanner />}
        <SectionLabel label={t('profile.preferences')} />
        <PreferenceRows />
        <SectionLabel label={t('profile.account')} />
        <AccountRows />
        <Text size="xs" color="secondary" align="center">
          {t('rate.credit')}
        </Text>
        <Text size="xs" color="secondary" align="center">
          {joinParts(t('common.appName'), Constants.expoConfig?.version)}
        </Text>
      </ScrollView>
    </Screen>
  );
}
