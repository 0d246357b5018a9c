import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthLayout } from '../components/account/AuthLayout';
import { EmailField, PasswordField } from '../components/account/CredentialFields';
import { useSignInLink } from '../components/account/useMailedLinks';
import { Button } from '../components/ui/Button';
import { ErrorNotice, Notice } from '../components/ui/Notice';
import { useAction } from '../components/ui/useAction';
import type { ScreenProps } from '../navigation/routes';
import { usePlatform } from '../platform/PlatformContext';
import { emailFieldSchema } from '../services/formSchemas';
import { logIn, type SignInPurpose } from '../services/session';
import { useSession } from '../stores/appStores';

const formSchema = z.object({ email: emailFieldSchema, password: z.string().min(1, 'password_required') });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { startSession, expiredEmail } = useSession((state) => state);
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const submission = useAction(handleSubmit(async (request) => startSession(await logIn(platform, request))));
  const requestCode = (purpose: SignInPurpose): void =>
    navigation.navigate('RequestCode', { purpose, email: getValues('email') });
  useSignInLink();

  return (
    <AuthLayout
      title={t('common.appName')}
      subtitle={t('auth.tagline')}
      footer={
        <>
          <Button variant="link" label={t('auth.newHere')} onPress={() => navigation.navigate('SignUp')} />
          <Button variant="link" label={t('auth.forgotPassword')} onPress={() => requestCode('reset')} />
        </>
      }
    >
      {expiredEmail ? <Notice tone="warning" message={t('auth.expired')} /> : null}
      <EmailField control={control} name="email" />
      <PasswordField control={control} name="password" onSubmitEditing={() => submission.run()} />
      <ErrorNotice message={submission.errorMessage} />
      <Button label={t('auth.signIn')} isBusy={submission.isRunning} onPress={submission.run} />
      <Button
        variant="secondary"
        icon="mail"
        label={t('auth.useMagicLink')}
        onPress={() => requestCode('magic-link')}
      />
    </AuthLayout>
  );
}
