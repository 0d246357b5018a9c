import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_INPUT_PROPS } from './CredentialFields';
import { codeFieldSchema } from '../../services/formSchemas';
import { resendVerification, verifyEmail } from '../../services/profile';
import { useAccount } from '../../stores/accountHooks';
import { useSession, useUser } from '../../stores/appStores';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextPromptSheet } from '../ui/TextPromptSheet';
import { showToast } from '../ui/toast';
import { useAction } from '../ui/useAction';

/** Returns a function that redeems a verification code and updates the session. */
export function useVerifyEmail(): (code: string) => Promise<void> {
  const { t } = useTranslation();
  const account = useAccount();
  const setUser = useSession((state) => state.setUser);
  return async (code) => {
    await setUser(await verifyEmail(account, code));
    showToast({ message: t('profile.verified') });
  };
}

export function VerificationBanner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const account = useAccount();
  const { email } = useUser();
  const submitCode = useVerifyEmail();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const resend = useAction(async () => {
    await resendVerification(account);
    showToast({ message: t('auth.codeSent') });
  });

  return (
    <Card style={{ backgroundColor: colors.accentTint }}>
      <Row>
        <Icon name="mail-unread" color="accent" size={24} />
        <Text role="heading" size="lg" weight="bold" fill>
          {t('profile.verifyTitle')}
        </Text>
      </Row>
      <Text size="sm">{t('profile.verifyMessage', { email })}</Text>
      <ErrorNotice message={resend.errorMessage} />
      <Column>
        <Button label={t('profile.enterCode')} onPress={() => setIsEnteringCode(true)} />
        <Button
          variant="link"
          label={t('auth.resend')}
          isBusy={resend.isRunning}
          onPress={resend.run}
          style={{ marginBottom: -10 }}
        />
      </Column>
      {isEnteringCode ? (
        <TextPromptSheet
          title={t('profile.verifyTitle')}
          submitLabel={t('profile.verify')}
          field={{ label: t('auth.code'), caption: t('auth.codeHint'), ...CODE_INPUT_PROPS }}
          schema={codeFieldSchema}
          onSubmit={submitCode}
          onClose={() => setIsEnteringCode(false)}
        />
      ) : null}
    </Card>
  );
}
