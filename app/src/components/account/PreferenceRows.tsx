import { LIMITS } from '@waypurse/core/limits';
import type { AccountPatch } from '@waypurse/core/wire/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { nameFieldSchema } from '../../services/formSchemas';
import { updateProfile } from '../../services/profile';
import { useAccount } from '../../stores/accountHooks';
import { useAppStores, useSession, useSettings, useUser } from '../../stores/appStores';
import { APPEARANCES } from '../../stores/settingsStore';
import { SWATCHES } from '../../theme/tokens';
import { CurrencySheet } from '../currency/CurrencySheet';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { MenuRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextPromptSheet } from '../ui/TextPromptSheet';
import { useAction } from '../ui/useAction';

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const user = useUser();
  const { settings } = useAppStores();
  const appearance = useSettings((state) => state.appearance);
  const setUser = useSession((state) => state.setUser);
  const [openSheet, setOpenSheet] = useState<'name' | 'currency' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function saveProfile(patch: AccountPatch): Promise<void> {
    await setUser(await updateProfile(account, patch));
    closeSheet();
  }
  const currencyChange = useAction(saveProfile);

  return (
    <Card>
      <MenuRow
        icon="person"
        color={SWATCHES.teal}
        title={t('field.name')}
        subtitle={user.display_name}
        onPress={() => setOpenSheet('name')}
      />
      <MenuRow
        icon="cash"
        color={SWATCHES.green}
        title={t('field.homeCurrency')}
        subtitle={t('profile.homeCurrencyHint', { currency: user.home_currency })}
        onPress={() => setOpenSheet('currency')}
      />
      <ErrorNotice message={currencyChange.errorMessage} />
      <Field label={t('profile.appearance')}>
        <SegmentedControl
          label={t('profile.appearance')}
          options={APPEARANCES}
          value={appearance}
          getOptionLabel={(option) => t(`profile.appearances.${option}`)}
          onChange={(option) => settings.setState({ appearance: option })}
        />
      </Field>

      {openSheet === 'name' ? (
        <TextPromptSheet
          title={t('auth.name')}
          submitLabel={t('common.save')}
          field={{
            label: t('field.name'),
            caption: t('auth.nameHint'),
            maxLength: LIMITS.nameLength,
            autoCapitalize: 'words',
          }}
          schema={nameFieldSchema}
          initialText={user.display_name}
          onSubmit={(name) => saveProfile({ display_name: name })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'currency' ? (
        <CurrencySheet
          value={user.home_currency}
          onSelect={(currency) => currencyChange.run({ home_currency: currency })}
          onClose={closeSheet}
        />
      ) : null}
    </Card>
  );
}
