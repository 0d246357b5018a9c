import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryStyle } from '../../theme/categoryStyles';
import { MIN_TOUCH_SIZE, NAVY, RADII, WHITE } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function PinDisc({ color, children }: { color: string; children: ReactNode }): ReactElement {
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.disc, { backgroundColor: color }]}>{children}</View>
    </View>
  );
}

export function CategoryPin({ icon, color }: CategoryStyle): ReactElement {
  return (
    <PinDisc color={color}>
      <Icon name={icon} size={17} color="onFill" isFilled />
    </PinDisc>
  );
}

export function ClusterPin({ count }: { count: number }): ReactElement {
  return (
    <PinDisc color={NAVY}>
      <Text size={count < 1000 ? 'sm' : 'xxs'} weight="bold" color="onFill" allowFontScaling={false}>
        {count}
      </Text>
    </PinDisc>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: WHITE,
  },
});
