import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import type { IconName } from '../../theme/icons';
import { type ColorRole, FIELD_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';

const LABEL_COLORS = {
  primary: 'onFill',
  danger: 'onFill',
  secondary: 'text',
  good: 'good',
  dashed: 'accent',
  link: 'accent',
} satisfies Record<string, ColorRole>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isLarge = variant === 'primary' || variant === 'danger' || variant === 'secondary';
  return (
    <Touchable aria-busy={isBusy} style={[styles.button, styles[variant], style]} {...props}>
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
      {icon && !isBusy ? <Icon name={icon} size={18} color={color} /> : null}
      <Text size={isLarge ? 'md' : 'sm'} weight="bold" color={color} align="center" shrink>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  color?: ColorRole;
  surface?: 'card' | 'fill' | 'none';
}

export function IconButton({
  label,
  icon,
  color,
  surface = 'card',
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, styles[surface], style]} {...props}>
      <Icon name={icon} color={props.disabled ? 'outline' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.row,
  },
  primary: { minHeight: FIELD_HEIGHT, backgroundColor: colors.accentFill },
  danger: { minHeight: FIELD_HEIGHT, backgroundColor: colors.dangerFill },
  secondary: { minHeight: FIELD_HEIGHT, backgroundColor: colors.fill },
  good: { backgroundColor: colors.goodTint },
  dashed: { minHeight: 48, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
  link: { paddingHorizontal: SPACING.xs, gap: SPACING.xs },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  card: { backgroundColor: colors.card, boxShadow: shadows.card },
  fill: { backgroundColor: colors.fill },
  none: {},
}));
