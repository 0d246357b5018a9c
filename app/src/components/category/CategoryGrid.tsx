import { splitIntoChunks } from '@waypurse/core/collections';
import { PRIMARY_CATEGORIES } from '@waypurse/core/ledger/categories';
import type { CategoryKey } from '@waypurse/core/ledger/types';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategorySheet } from './CategorySheet';
import { getCategoryInfo } from '../../i18n/describeLedger';
import type { Ledger } from '../../services/ledger';
import { CATEGORY_STYLES, type CategoryStyle } from '../../theme/categoryStyles';
import { COMPACT_FONT_SCALE, SPACING } from '../../theme/tokens';
import { IconTile } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

/** The third column is wider, so that "Accommodation" fits on a small phone. */
const COLUMN_MIN_WIDTHS = [0, 0, 106, 0];

function CategoryTile({
  label,
  icon,
  color,
  isSelected,
  ...props
}: CategoryStyle & TouchableProps & { label: string; isSelected: boolean }): ReactElement {
  return (
    <Touchable style={styles.tile} {...props}>
      <IconTile icon={icon} color={color} size={46} isSelected={isSelected} />
      <Text
        size="xs"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'text' : 'secondary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface CategoryGridProps {
  ledger: Ledger;
  value: CategoryKey | null;
  onChange(category: CategoryKey): void;
}

/** The seven primary categories, and a last tile that opens all others and shows the one chosen there. */
export function CategoryGrid({ ledger, value, onChange }: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOtherSelected = value !== null && !PRIMARY_CATEGORIES.some((key) => key === value);
  const { key: lastKey, ...lastTile } = isOtherSelected
    ? getCategoryInfo(t, value, ledger.categories)
    : ({
        key: 'more',
        label: t('category.more'),
        icon: 'ellipsis-horizontal',
        color: CATEGORY_STYLES.other.color,
      } as const);

  const tiles = [
    ...PRIMARY_CATEGORIES.map((key) => (
      <CategoryTile
        key={key}
        role="radio"
        aria-checked={key === value}
        label={t(`category.${key}`)}
        {...CATEGORY_STYLES[key]}
        isSelected={key === value}
        onPress={() => onChange(key)}
      />
    )),
    <CategoryTile
      key={lastKey}
      {...lastTile}
      isSelected={isOtherSelected}
      onPress={() => setIsSheetOpen(true)}
    />,
  ];

  return (
    <Column gap="sm">
      {splitIntoChunks(tiles, COLUMN_MIN_WIDTHS.length).map((rowTiles, index) => (
        <Row key={index} gap="none">
          {rowTiles.map((tile, columnIndex) => (
            <View key={tile.key} style={{ flex: 1, minWidth: COLUMN_MIN_WIDTHS[columnIndex] }}>
              {tile}
            </View>
          ))}
        </Row>
      ))}
      {isSheetOpen ? (
        <CategorySheet
          ledger={ledger}
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
