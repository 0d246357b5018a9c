import type { ReactElement } from 'react';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADII } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value ? styles.selected : null]}
        >
          <Text size="sm" weight="bold" align="center" color={option === value ? 'text' : 'secondary'}>
            {getOptionLabel(option)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, shadows, isDark }) => ({
  track: { padding: 3, borderRadius: RADII.tile, backgroundColor: colors.fill },
  segment: { flex: 1, justifyContent: 'center', borderRadius: RADII.field },
  selected: { backgroundColor: isDark ? colors.outline : colors.card, boxShadow: shadows.card },
}));
