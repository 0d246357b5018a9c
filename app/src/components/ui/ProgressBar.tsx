import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADII } from '../../theme/tokens';

interface ProgressBarProps {
  label: string;
  fraction: number;
  color: string;
  trackColor: string;
}

const TRANSITION_MS = 350;

export function ProgressBar({ label, fraction, color, trackColor }: ProgressBarProps): ReactElement {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MS;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <Animated.View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: color, transitionProperty: 'width', transitionDuration },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 7, borderRadius: RADII.pill, overflow: 'hidden' } });
