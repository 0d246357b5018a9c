import { type ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from './Text';
import { useMeasuredWidth } from './useMeasuredWidth';
import { FONT_SIZES } from '../../theme/tokens';

/** The widths of DM Sans Bold's widest digit and of its separators, in ems. */
const WIDE_GLYPH_WIDTH = 0.71;
const NARROW_GLYPH_WIDTH = 0.27;

export function estimateWidthInEms(text: string): number {
  const narrowCount = text.match(/[\s.,'’]/g)?.length ?? 0;
  return (text.length - narrowCount) * WIDE_GLYPH_WIDTH + narrowCount * NARROW_GLYPH_WIDTH;
}

/** One line that shrinks to the width of its column, so that an amount is never cut. */
export function FittedText({
  children,
  size = 'md',
  ...props
}: TextProps & { children: string }): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const fontSize = Math.min(FONT_SIZES[size], width > 0 ? width / estimateWidthInEms(children) : Infinity);
  return (
    <View onLayout={onLayout} style={{ alignSelf: 'stretch' }}>
      <Text numberOfLines={1} adjustsFontSizeToFit style={{ fontSize }} {...props}>
        {children}
      </Text>
    </View>
  );
}
