import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthLayout } from '../components/account/AuthLayout';
import { EmailField } from '../components/account/CredentialFields';
import { Button } from '../components/ui/Button';
import { ErrorNotice } from '../components/ui/Notice';
import { useAction } from '../components/ui/useAction';
import type { ScreenProps } from '../navigation/routes';
import { usePlatform } from '../platform/PlatformContext';
import { emailFieldSchema } from '../services/formSchemas';
import { requestSignInCode } from '../services/session';

const formSchema = z.object({ email: emailFieldSchema });

/** Asks for the address to mail a magic link or a password reset to. */
export function RequestCodeScreen({
  navigation,
  route: { params },
}: ScreenProps<'RequestCode'>): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: params.email },
  });
  const submission = useAction(
    handleSubmit(async ({ email }) =>
      navigation.navigate('EnterCode', { request: await requestSignInCode(platform, params.purpose, email) }),
    ),
  );

  return (
    <AuthLayout
      title={t(`auth.${params.purpose}.title`)}
      subtitle={t(`auth.${params.purpose}.hint`)}
      hasBackButton
    >
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submission.run()}
      />
      <ErrorNotice message={submission.errorMessage} />
      <Button label={t('auth.sendLink')} isBusy={submission.isRunning} onPress={submission.run} />
    </AuthLayout>
  );
}
