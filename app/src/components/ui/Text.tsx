import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { type ColorRole, FONT_FAMILIES, FONT_SIZES, MAX_FONT_SCALE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof FONT_SIZES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
  /** Takes the free space of a row. */
  fill?: boolean;
  /** Gives way to its siblings in a row. */
  shrink?: boolean;
}

export function Text({
  size = 'md',
  weight = 'regular',
  color = 'text',
  align,
  fill,
  shrink,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight],
    fontSize: FONT_SIZES[size],
    textAlign: align,
  };
  if (fill) textStyle.flex = 1;
  if (shrink) textStyle.flexShrink = 1;
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props} />;
}
