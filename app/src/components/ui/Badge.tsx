import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { applyOpacity } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { BLACK, RADII, SPACING, type Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  /** "onFill" is for a badge on a saturated card. */
  tone: Tone | 'onFill';
}

export function Badge({ label, icon, tone }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone === 'onFill' ? applyOpacity(BLACK, 0.24) : colors[`${tone}Tint`];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon ? <Icon name={icon} size={14} color={tone} isFilled={tone === 'onFill'} /> : null}
      <Text size="xs" weight="bold" color={tone} numberOfLines={1} shrink>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
