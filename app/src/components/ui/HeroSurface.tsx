import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity, mixColors } from '../../theme/colors';
import { BLACK, RADII, WHITE } from '../../theme/tokens';

/** The saturated gradient card with two faint discs, in a trip's color. */
export function HeroSurface({ color, style, children }: ViewProps & { color: string }): ReactElement {
  return (
    <LinearGradient
      colors={[mixColors(color, BLACK, 0.13), color]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.surface, style]}
    >
      <View style={[styles.disc, styles.topDisc]} />
      <View style={[styles.disc, styles.bottomDisc]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  surface: { padding: 18, borderRadius: RADII.hero, overflow: 'hidden' },
  disc: { position: 'absolute', borderRadius: RADII.pill },
  topDisc: { top: -64, right: -50, width: 164, height: 164, backgroundColor: applyOpacity(WHITE, 0.1) },
  bottomDisc: { bottom: -44, left: -60, width: 120, height: 120, backgroundColor: applyOpacity(WHITE, 0.06) },
});
