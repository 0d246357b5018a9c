import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

/** The page: clear of the status bar, and centred on a tablet. `background` is drawn behind it at full size. */
export function Screen({
  background,
  children,
}: {
  background?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      {background}
      <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </View>
  );
}

const HEADER_ACTION_WIDTH = 84;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Actions at the end of the header. */
  children?: ReactNode;
}

export function Header({ title, subtitle, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={useStyles().header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Column fill style={{ paddingLeft: SPACING.xs }}>
        <Text role="heading" size="xl" weight="bold" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="xs" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

/** The header of a form: a close button and a centred title. */
export function FormHeader({ title, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  // Equal sides keep the title centred.
  const sideStyle = { flex: 1, minWidth: children ? HEADER_ACTION_WIDTH : MIN_TOUCH_SIZE };
  return (
    <Row style={styles.header}>
      <Row style={sideStyle}>
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      </Row>
      <Text role="heading" weight="bold" numberOfLines={1} shrink>
        {title}
      </Text>
      <Row justify="flex-end" style={sideStyle}>
        {children}
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
