import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import type { IconName } from '../../theme/icons';
import { SPACING, SWATCHES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The actions that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      <IconTile icon={icon} color={SWATCHES.coral} size={72} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" size="xl" weight="bold" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" align="center" justify="center" style={styles.state}>
      <ActivityIndicator
        aria-label={message ?? t('common.loading')}
        size="large"
        color={useTheme().colors.accent}
      />
      {message ? <Text color="secondary">{message}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1, padding: SPACING.lg }, text: { maxWidth: 300 } });
