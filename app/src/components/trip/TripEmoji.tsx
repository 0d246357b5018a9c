import type { ReactElement } from 'react';

import { adaptColor, getTileColor } from '../../theme/colors';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

interface TripEmojiProps {
  emoji: string;
  /** The tile is neutral without it. */
  color?: string;
  size?: number;
  isOutlined?: boolean;
}

export function TripEmoji({ emoji, color, size = 48, isOutlined }: TripEmojiProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = color ? getTileColor(color, theme) : theme.colors.fill;
  const outline = color && isOutlined ? { borderWidth: 2, borderColor: adaptColor(color, theme) } : null;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[{ width: size, height: size, borderRadius: RADII.tile, backgroundColor }, outline]}
    >
      <Text allowFontScaling={false} style={{ fontSize: size * 0.52 }}>
        {emoji}
      </Text>
    </Column>
  );
}
