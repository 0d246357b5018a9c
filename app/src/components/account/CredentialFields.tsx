import { LIMITS } from '@waypurse/core/limits';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/Button';
import { FormTextField, type FormTextFieldProps } from '../ui/FormTextField';

type CredentialFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label'
> & { label?: string };

export const CODE_INPUT_PROPS = { inputMode: 'numeric', autoComplete: 'one-time-code' } as const;

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: CredentialFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('auth.password')}
      caption={isNew ? t('auth.passwordHint', { count: LIMITS.minPasswordLength }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    >
      <IconButton
        icon={isVisible ? 'eye-off' : 'eye'}
        color="secondary"
        surface="none"
        label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
        onPress={() => setIsVisible(!isVisible)}
        style={{ marginRight: -10 }}
      />
    </FormTextField>
  );
}
