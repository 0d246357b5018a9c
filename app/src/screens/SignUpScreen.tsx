import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@waypurse/core/limits';
import { currencySchema } from '@waypurse/core/wire/primitives';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthLayout } from '../components/account/AuthLayout';
import { EmailField, PasswordField } from '../components/account/CredentialFields';
import { CurrencyField } from '../components/currency/CurrencyField';
import { Button } from '../components/ui/Button';
import { FormTextField } from '../components/ui/FormTextField';
import { ErrorNotice } from '../components/ui/Notice';
import { useAction } from '../components/ui/useAction';
import { usePlatform } from '../platform/PlatformContext';
import { emailFieldSchema, nameFieldSchema, newPasswordFieldSchema } from '../services/formSchemas';
import { signUp } from '../services/session';
import { useSession } from '../stores/appStores';

const formSchema = z.object({
  display_name: nameFieldSchema,
  home_currency: currencySchema,
  email: emailFieldSchema,
  password: newPasswordFieldSchema,
});

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const startSession = useSession((state) => state.startSession);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      display_name: '',
      home_currency: currencySchema.catch('EUR').parse(platform.regionCurrency),
      email: '',
      password: '',
    },
  });
  const homeCurrency = useController({ control, name: 'home_currency' }).field;
  const submission = useAction(
    handleSubmit(async (request) => startSession(await signUp(platform, request))),
  );

  return (
    <AuthLayout title={t('auth.signUpTitle')} subtitle={t('auth.signUpHint')} hasBackButton>
      <FormTextField
        control={control}
        name="display_name"
        label={t('auth.name')}
        caption={t('auth.nameHint')}
        maxLength={LIMITS.nameLength}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CurrencyField
        label={t('field.homeCurrency')}
        value={homeCurrency.value}
        onChange={homeCurrency.onChange}
      />
      <EmailField control={control} name="email" />
      <PasswordField control={control} name="password" isNew onSubmitEditing={() => submission.run()} />
      <ErrorNotice message={submission.errorMessage} />
      <Button label={t('auth.signUp')} isBusy={submission.isRunning} onPress={submission.run} />
    </AuthLayout>
  );
}
