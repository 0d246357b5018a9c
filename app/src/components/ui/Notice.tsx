import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from '../../theme/icons';
import { RADII, SPACING, type Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'bulb',
  good: 'checkmark-circle',
  warning: 'warning',
  bad: 'alert-circle',
  neutral: 'information-circle',
};

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  /** Makes the whole notice a button. */
  onPress?(): void;
  /** Link buttons shown under the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone,
  icon = TONE_ICONS[tone],
  onPress,
  children,
}: NoticeProps): ReactElement {
  const style = [styles.notice, { backgroundColor: useTheme().colors[`${tone}Tint`] }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Column fill>
        <Text size="sm" weight="medium" color={tone}>
          {message}
        </Text>
        {children ? (
          <Row wrap lineGap="none" style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View role={tone === 'bad' ? 'alert' : undefined} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

/** Shows the failure of an action, or nothing. */
export function ErrorNotice({ message }: { message: string | null }): ReactElement | null {
  return message === null ? null : <Notice tone="bad" message={message} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.tile,
  },
  actions: { marginLeft: -SPACING.xs, marginBottom: -10 },
});
