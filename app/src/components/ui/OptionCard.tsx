import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from './ListRow';
import { RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface OptionCardProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect(): void;
  children?: ReactNode;
}

/** One outlined choice of a radio group, with its details under the title. */
export function OptionCard({
  title,
  subtitle,
  isSelected,
  onSelect,
  children,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isSelected ? styles.selected : null]}>
      <ChoiceRow
        role="radio"
        title={title}
        subtitle={subtitle}
        isSelected={isSelected}
        onPress={onSelect}
        style={styles.choice}
      />
      {children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: RADII.row, borderWidth: 1, borderColor: colors.hairline },
  selected: { borderColor: colors.accent },
  choice: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  details: { gap: SPACING.sm, paddingHorizontal: 14, paddingBottom: 14 },
}));
