import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { SheetPhaseContext } from './Sheet';
import { Text } from './Text';
import type { IconName } from '../../theme/icons';
import { FONT_FAMILIES, FONT_SIZES, MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** A unit shown before the text, such as a currency symbol. */
  prefix?: string;
  isCompact?: boolean;
  /** A control or unit shown after the text. */
  children?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  caption,
  warning,
  error,
  fill,
  icon,
  prefix,
  isCompact,
  children,
  style,
  autoFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const sheetPhase = use(SheetPhaseContext);
  // A sheet rises above the keyboard only for its own kind of input.
  const Input = sheetPhase ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;

  // Focusing an input that is still off screen would scroll its sheet out of place.
  useEffect(() => {
    if (autoFocus && sheetPhase !== 'opening') inputRef.current?.focus();
  }, [autoFocus, sheetPhase]);

  return (
    <Field {...{ label, isLabelHidden, caption, warning, error, fill }}>
      <View
        style={[
          fieldStyles.box,
          isCompact ? styles.compactBox : null,
          warning ? fieldStyles.warning : null,
          isFocused ? fieldStyles.focused : null,
          error ? fieldStyles.error : null,
        ]}
      >
        {icon ? <Icon name={icon} size={18} color="secondary" /> : null}
        {prefix ? (
          <Text weight="medium" color="secondary">
            {prefix}
          </Text>
        ) : null}
        <Input
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isCompact ? styles.compactInput : null,
            inputProps.multiline ? styles.multilineInput : null,
            style,
          ]}
          {...inputProps}
        />
        {children}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZES.md,
  },
  compactBox: { minHeight: MIN_TOUCH_SIZE },
  compactInput: { fontSize: FONT_SIZES.sm },
  multilineInput: { height: 140, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
