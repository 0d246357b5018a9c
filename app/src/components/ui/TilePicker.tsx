import { splitIntoChunks } from '@waypurse/core/collections';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from './Field';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { findSwatchName, SWATCH_NAMES } from '../../theme/colors';
import { RADII, SWATCHES } from '../../theme/tokens';

const TILES_PER_ROW = 6;

interface TilePickerProps<Value> {
  label: string;
  options: readonly Value[];
  value: string | undefined;
  getOptionLabel(option: Value): string;
  renderOption(option: Value, isSelected: boolean): ReactNode;
  onChange(value: Value): void;
}

/** A radio group laid out as a grid of tiles. */
export function TilePicker<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  renderOption,
  onChange,
}: TilePickerProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <Column role="radiogroup" aria-label={label} gap="sm">
        {splitIntoChunks(options, TILES_PER_ROW).map((rowOptions) => (
          <Row key={rowOptions[0]} gap="none" justify="space-between">
            {rowOptions.map((option) => (
              <Touchable
                key={option}
                role="radio"
                aria-label={getOptionLabel(option)}
                aria-checked={option === value}
                onPress={() => onChange(option)}
              >
                {renderOption(option, option === value)}
              </Touchable>
            ))}
          </Row>
        ))}
      </Column>
    </Field>
  );
}

export function ColorPicker({
  value,
  onChange,
}: {
  value: string;
  onChange(color: string): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TilePicker
      label={t('common.color')}
      options={SWATCH_NAMES}
      value={findSwatchName(value)}
      getOptionLabel={(name) => t(`color.${name}`)}
      onChange={(name) => onChange(SWATCHES[name])}
      renderOption={(name, isSelected) => (
        <Column align="center" justify="center" style={[styles.swatch, { backgroundColor: SWATCHES[name] }]}>
          {isSelected ? <Icon name="checkmark" color="onFill" /> : null}
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({ swatch: { width: 38, height: 38, margin: 3, borderRadius: RADII.pill } });
