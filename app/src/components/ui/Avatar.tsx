import { sumBy } from '@waypurse/core/collections';
import type { ReactElement } from 'react';

import { Column } from './Layout';
import { Text } from './Text';
import { adaptColor, getTileColor, mixColors } from '../../theme/colors';
import { SWATCHES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const AVATAR_COLORS = Object.values(SWATCHES);

/** A disc with a person's initial, in a color derived from their name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const theme = useTheme();
  const characters = [...name.trim()];
  const color =
    AVATAR_COLORS[sumBy(characters, (character) => character.charCodeAt(0)) % AVATAR_COLORS.length] ??
    SWATCHES.coral;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: getTileColor(color, theme),
      }}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, color: mixColors(adaptColor(color, theme), theme.colors.text, 0.2) }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </Column>
  );
}
