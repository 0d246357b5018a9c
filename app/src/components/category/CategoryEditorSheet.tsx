import { zodResolver } from '@hookform/resolvers/zod';
import type { CategoryKey, CustomCategory } from '@waypurse/core/ledger/types';
import { LIMITS } from '@waypurse/core/limits';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { listCategoryInfos } from '../../i18n/describeLedger';
import { deleteCategory, saveCategory } from '../../services/categories';
import { createUniqueNameSchema } from '../../services/formSchemas';
import type { Ledger, Tracked } from '../../services/ledger';
import { useAccount } from '../../stores/accountHooks';
import { CUSTOM_CATEGORY_ICONS } from '../../theme/categoryStyles';
import { MIN_TOUCH_SIZE, SWATCHES } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FormTextField } from '../ui/FormTextField';
import { IconTile } from '../ui/Icon';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { ColorPicker, TilePicker } from '../ui/TilePicker';
import { useAction } from '../ui/useAction';

interface CategoryEditorProps {
  ledger: Ledger;
  original?: Tracked<CustomCategory>;
  onCreate(category: CategoryKey): void;
  onClose(): void;
}

export function CategoryEditorSheet({
  ledger,
  original,
  onCreate,
  onClose,
}: CategoryEditorProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const otherLabels = listCategoryInfos(t, ledger.categories)
    .filter(({ key }) => key !== original?.id)
    .map(({ label }) => label);
  const { control, setValue, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ label: createUniqueNameSchema(otherLabels), icon: z.string(), color: z.string() }),
    ),
    defaultValues: original ?? { label: '', icon: CUSTOM_CATEGORY_ICONS[0], color: SWATCHES.teal },
  });
  const [icon, color] = useWatch({ control, name: ['icon', 'color'] });

  const save = useAction(
    handleSubmit(async (content) => {
      const key = await saveCategory(account, ledger, content, original);
      onClose();
      if (!original) onCreate(key);
    }),
  );

  if (isConfirmingRemoval && original) {
    return (
      <ConfirmSheet
        title={t('category.removeTitle', { name: original.label })}
        message={t('category.removeMessage')}
        confirmLabel={t('common.remove')}
        isDestructive
        onConfirm={() => deleteCategory(account, ledger.trip.id, original)}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={t(original ? 'category.edit' : 'category.new')} onClose={onClose}>
      <FormTextField
        control={control}
        name="label"
        label={t('field.name')}
        maxLength={LIMITS.categoryLabelLength}
        caption={t('category.sharedHint')}
      />
      <TilePicker
        label={t('field.icon')}
        options={CUSTOM_CATEGORY_ICONS}
        value={icon}
        getOptionLabel={(option) => t(`icon.${option}`)}
        renderOption={(option, isSelected) => (
          <IconTile icon={option} color={color} size={MIN_TOUCH_SIZE} isSelected={isSelected} />
        )}
        onChange={(option) => setValue('icon', option)}
      />
      <ColorPicker value={color} onChange={(value) => setValue('color', value)} />
      <ErrorNotice message={save.errorMessage} />
      <Button label={t('category.save')} onPress={save.run} />
      {original ? (
        <Button
          variant="link"
          icon="trash"
          label={t('category.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      ) : null}
    </Sheet>
  );
}
