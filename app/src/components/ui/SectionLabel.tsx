import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text, type TextProps } from './Text';
import { SPACING } from '../../theme/tokens';

export function Overline(props: TextProps): ReactElement {
  return <Text size="xs" weight="bold" color="secondary" shrink style={styles.overline} {...props} />;
}

/** A heading between cards. `children` is an action at its end. */
export function SectionLabel({ label, children }: { label: string; children?: ReactNode }): ReactElement {
  return (
    <Row justify="space-between" style={children ? styles.withAction : styles.plain}>
      <Overline role="heading">{label}</Overline>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  overline: { letterSpacing: 1, textTransform: 'uppercase' },
  plain: { paddingHorizontal: SPACING.xs, marginTop: SPACING.sm },
  withAction: { paddingLeft: SPACING.xs, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
