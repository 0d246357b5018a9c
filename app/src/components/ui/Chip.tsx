import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import type { IconName } from '../../theme/icons';
import { type ColorRole, RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const LABEL_COLORS = {
  filled: 'text',
  empty: 'secondary',
  selected: 'accent',
  invalid: 'bad',
} satisfies Record<string, ColorRole>;

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  iconTint?: string;
  variant?: keyof typeof LABEL_COLORS;
}

export function Chip({
  label,
  icon,
  iconTint,
  variant = 'filled',
  children,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable style={[styles.chip, styles[variant]]} {...props}>
      {icon ? <Icon name={icon} size={16} color={color} tint={iconTint} /> : null}
      <Text size="sm" weight={variant === 'empty' ? 'medium' : 'bold'} color={color} numberOfLines={1} shrink>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

/** A chip that is one of several choices. Its role is "checkbox" unless `role` says "radio". */
export function ChoiceChip({
  isSelected,
  icon,
  ...props
}: ChipProps & { isSelected: boolean }): ReactElement {
  return (
    <Chip
      role="checkbox"
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'filled'}
      icon={isSelected ? 'checkmark' : icon}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  filled: { backgroundColor: colors.card, borderColor: colors.hairline },
  empty: { borderColor: colors.outline, borderStyle: 'dashed' },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  invalid: { backgroundColor: colors.badTint, borderColor: colors.bad },
}));
