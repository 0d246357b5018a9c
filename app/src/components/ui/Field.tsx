import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from '../../theme/icons';
import { FIELD_HEIGHT, RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  caption?: string;
  /** Asks the user to check a value that is valid but may be wrong. */
  warning?: string;
  error?: string;
  /** Takes the free space of a row. */
  fill?: boolean;
}

/** The label above a control, and its error, warning or caption below. */
export function Field({
  label,
  isLabelHidden,
  caption,
  warning,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const message = error ?? warning ?? caption;
  const hintColor = warning ? 'warning' : 'secondary';
  return (
    <Column gap="xs" fill={fill}>
      {isLabelHidden ? null : (
        <Text size="sm" weight="bold">
          {label}
        </Text>
      )}
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          size="xs"
          weight={error ? 'medium' : 'regular'}
          color={error ? 'bad' : hintColor}
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

interface SelectFieldProps extends FieldProps {
  value: string;
  icon?: IconName;
  isLocked?: boolean;
  onPress(): void;
}

/** A field that opens a picker. */
export function SelectField({
  value,
  icon = 'chevron-down',
  isLocked,
  onPress,
  ...field
}: SelectFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value}`}
        disabled={isLocked}
        onPress={onPress}
        style={[styles.box, field.warning ? styles.warning : null, field.error ? styles.error : null]}
      >
        <Text color={isLocked ? 'secondary' : 'text'} numberOfLines={1} fill>
          {value}
        </Text>
        <Icon name={isLocked ? 'lock-closed' : icon} size={16} color="secondary" />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent },
  warning: { borderColor: colors.warningBar, backgroundColor: colors.warningTint },
  error: { borderColor: colors.bad },
}));
