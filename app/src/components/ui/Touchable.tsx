import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';

export interface TouchableProps extends PressableProps {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44-point button that shrinks while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const pressedStyle = useReducedMotion() ? styles.dimmed : [styles.dimmed, styles.shrunk];
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed ? pressedStyle : null]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: 0.97 }] },
});
