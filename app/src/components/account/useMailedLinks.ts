import { useNavigation } from '@react-navigation/native';
import type { CodeLink } from '@waypurse/core/sharing/links';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useVerifyEmail } from './VerificationBanner';
import { usePlatform } from '../../platform/PlatformContext';
import { loadCodeRequest } from '../../services/session';
import { useSession, useUser } from '../../stores/appStores';
import { showErrorToast, showToast } from '../ui/toast';

function usePendingLink(handleLink: (link: CodeLink) => Promise<void>): void {
  const { t } = useTranslation();
  const pendingLink = useSession((state) => state.pendingLink);
  const onLink = useEffectEvent((link: CodeLink) =>
    handleLink(link).catch((error: unknown) => showErrorToast(t, error)),
  );
  useEffect(() => {
    if (pendingLink) void onLink(pendingLink);
  }, [pendingLink]);
}

/** Handles a mailed link while signed out. A verification link stays pending until after sign-in. */
export function useSignInLink(): void {
  const { t } = useTranslation();
  const platform = usePlatform();
  const navigation = useNavigation();
  const clearLink = useSession((state) => state.clearLink);
  usePendingLink(async ({ purpose, code }) => {
    if (purpose === 'verify') return showToast({ message: t('auth.signInToVerify'), tone: 'neutral' });
    clearLink();
    const request = await loadCodeRequest(platform);
    if (request?.purpose === purpose) navigation.navigate('EnterCode', { request, code });
    else showToast({ message: t('auth.wrongPhone'), tone: 'bad' });
  });
}

/** Handles a mailed link while signed in. */
export function useVerificationLink(): void {
  const { t } = useTranslation();
  const isVerified = useUser().email_verified;
  const verifyEmail = useVerifyEmail();
  const clearLink = useSession((state) => state.clearLink);
  usePendingLink(async ({ purpose, code }) => {
    clearLink();
    if (purpose !== 'verify') showToast({ message: t('auth.alreadySignedIn'), tone: 'neutral' });
    else if (isVerified) showToast({ message: t('profile.verified') });
    else await verifyEmail(code);
  });
}
