import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'none', align, justify, fill, style, ...props }: LayoutProps): ReactElement {
  return (
    <View
      style={[
        { rowGap: SPACING[gap], alignItems: align, justifyContent: justify, flex: fill ? 1 : undefined },
        style,
      ]}
      {...props}
    />
  );
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  /** The space between wrapped lines. Defaults to `gap`. */
  lineGap?: keyof typeof SPACING;
}

export function Row({
  gap = 'sm',
  lineGap = gap,
  align = 'center',
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    columnGap: SPACING[gap],
  };
  return <Column gap={lineGap} align={align} style={[rowStyle, style]} {...props} />;
}
