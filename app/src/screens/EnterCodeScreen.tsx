import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthLayout } from '../components/account/AuthLayout';
import { CODE_INPUT_PROPS, PasswordField } from '../components/account/CredentialFields';
import { Button } from '../components/ui/Button';
import { FormTextField } from '../components/ui/FormTextField';
import { ErrorNotice } from '../components/ui/Notice';
import { showToast } from '../components/ui/toast';
import { useAction } from '../components/ui/useAction';
import type { ScreenProps } from '../navigation/routes';
import { usePlatform } from '../platform/PlatformContext';
import { codeFieldSchema, newPasswordFieldSchema } from '../services/formSchemas';
import { redeemSignInCode, requestSignInCode } from '../services/session';
import { useSession } from '../stores/appStores';

export function EnterCodeScreen({ navigation, route }: ScreenProps<'EnterCode'>): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const startSession = useSession((state) => state.startSession);
  const { request, code: linkedCode } = route.params;
  const isReset = request.purpose === 'reset';

  const { control, setValue, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ code: codeFieldSchema, password: isReset ? newPasswordFieldSchema : z.string() }),
    ),
    defaultValues: { code: '', password: '' },
  });
  const submission = useAction(
    handleSubmit(async ({ code, password }) =>
      startSession(await redeemSignInCode(platform, request, code, isReset ? password : undefined)),
    ),
  );
  const resend = useAction(async () => {
    navigation.setParams({ request: await requestSignInCode(platform, request.purpose, request.email) });
    showToast({ message: t('auth.codeSent') });
  });

  const applyLinkedCode = useEffectEvent((code: string) => {
    setValue('code', code);
    if (!isReset) void submission.run();
  });
  useEffect(() => {
    if (linkedCode) applyLinkedCode(linkedCode);
  }, [linkedCode]);

  return (
    <AuthLayout
      title={t('auth.checkInbox')}
      subtitle={t('auth.checkInboxHint', { email: request.email })}
      hasBackButton
      footer={
        <Button variant="link" label={t('auth.resend')} isBusy={resend.isRunning} onPress={resend.run} />
      }
    >
      <FormTextField
        control={control}
        name="code"
        label={t('auth.code')}
        caption={t('auth.codeHint')}
        onSubmitEditing={() => submission.run()}
        {...CODE_INPUT_PROPS}
      />
      {isReset ? (
        <PasswordField
          control={control}
          name="password"
          label={t('auth.newPassword')}
          isNew
          onSubmitEditing={() => submission.run()}
        />
      ) : null}
      <ErrorNotice message={resend.errorMessage ?? submission.errorMessage} />
      <Button
        label={t(isReset ? 'auth.savePassword' : 'auth.signIn')}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
    </AuthLayout>
  );
}
