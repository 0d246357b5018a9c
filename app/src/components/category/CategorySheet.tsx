import type { CategoryKey, CustomCategory } from '@waypurse/core/ledger/types';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryEditorSheet } from './CategoryEditorSheet';
import { listCategoryInfos } from '../../i18n/describeLedger';
import type { Ledger, Tracked } from '../../services/ledger';
import { Button } from '../ui/Button';
import { Chip, ChoiceChip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';

interface CategorySheetProps {
  /** Absent for a trip that is not saved yet, which cannot have its own categories. */
  ledger?: Ledger;
  value: CategoryKey | null;
  onSelect(category: CategoryKey): void;
  onClose(): void;
}

export function CategorySheet({ ledger, value, onSelect, onClose }: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const [editor, setEditor] = useState<{ original?: Tracked<CustomCategory> } | null>(null);
  const customCategories = ledger?.categories ?? [];

  function selectCategory(key: CategoryKey): void {
    onSelect(key);
    onClose();
  }

  return (
    <>
      <Sheet title={t('category.all')} onClose={onClose}>
        <Row wrap>
          {listCategoryInfos(t, customCategories).map(({ key, label, icon, color }) => (
            <ChoiceChip
              key={key}
              role="radio"
              label={label}
              icon={icon}
              iconTint={color}
              isSelected={key === value}
              onPress={() => selectCategory(key)}
            />
          ))}
        </Row>
        {customCategories.length > 0 ? (
          <>
            <SectionLabel label={t('category.own')} />
            <Row wrap>
              {customCategories.map((category) => (
                <Chip
                  key={category.id}
                  icon="create"
                  label={t('category.editNamed', { name: category.label })}
                  onPress={() => setEditor({ original: category })}
                />
              ))}
            </Row>
          </>
        ) : null}
        {ledger ? (
          <Button variant="dashed" icon="add" label={t('category.new')} onPress={() => setEditor({})} />
        ) : null}
      </Sheet>
      {editor && ledger ? (
        <CategoryEditorSheet
          ledger={ledger}
          original={editor.original}
          onCreate={selectCategory}
          onClose={() => setEditor(null)}
        />
      ) : null}
    </>
  );
}
