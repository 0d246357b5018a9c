import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { BrandMark } from '../ui/BrandMark';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** Keeps the submit button, which follows the last field, above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
  /** Links under the form card. */
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  hasBackButton,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <Screen
      background={
        <LinearGradient
          colors={[colors.welcome, colors.page]}
          locations={[0, 0.6]}
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Column align="center" gap="xs">
          <BrandMark size={hasBackButton ? 64 : 84} />
          <Text
            role="heading"
            size={hasBackButton ? 'title' : 'display'}
            weight="bold"
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
          <Text align="center">{subtitle}</Text>
        </Column>
        <Card>{children}</Card>
        <Column>{footer}</Column>
        {hasBackButton ? (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
            style={styles.backButton}
          />
        ) : null}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
  },
  title: { marginTop: SPACING.sm },
  backButton: { position: 'absolute', top: SPACING.md, left: SPACING.lg },
});
