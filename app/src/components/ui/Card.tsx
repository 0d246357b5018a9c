import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

export function CardHeading({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <Row justify="space-between">
      <Text role="heading" weight="bold">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
