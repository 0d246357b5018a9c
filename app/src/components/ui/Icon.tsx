import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { adaptColor, getTileColor } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import type { ColorRole } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A category or trip color, which takes precedence over `color`. */
  tint?: string;
  isFilled?: boolean;
}

export function Icon({ name, size = 20, color = 'text', tint, isFilled }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={isFilled ? name : `${name}-outline`}
      size={size}
      color={tint ? adaptColor(tint, theme) : theme.colors[color]}
    />
  );
}

interface IconTileProps {
  icon: IconName;
  color: string;
  size?: number;
  isSelected?: boolean;
}

export function IconTile({ icon, color, size = 40, isSelected }: IconTileProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = isSelected ? color : getTileColor(color, theme);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon
        name={icon}
        size={size / 2}
        color="onFill"
        tint={isSelected ? undefined : color}
        isFilled={isSelected}
      />
    </View>
  );
}
