import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FormHeader, Screen } from '../components/ui/Screen';
import type { ScreenProps } from '../navigation/routes';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** The picture at full screen. Pinching or a double tap zooms it. */
export function ReceiptImageScreen({ route }: ScreenProps<'ReceiptImage'>): ReactElement {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan()
      .onChange(({ changeX, changeY }) => {
        'worklet';
        offset.set({ x: offset.get().x + changeX, y: offset.get().y + changeY });
      })
      .onEnd(() => {
        'worklet';
        if (scale.get() === 1) offset.set(withTiming({ x: 0, y: 0 }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        'worklet';
        offset.set(withTiming({ x: 0, y: 0 }));
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: scale.get() }],
  }));

  return (
    <Screen>
      <FormHeader title={t('receipt.image')} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
            <Image
              source={{ uri: route.params.imageUri }}
              accessibilityLabel={t('receipt.image')}
              contentFit="contain"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
