import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { ErrorBoundary } from './ErrorBoundary';
import { Row } from './Layout';
import { SheetHostContext } from './SheetHost';
import { Text } from './Text';
import { useSheetLifecycle } from './useSheetLifecycle';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

/** The phase of the enclosing sheet, or null outside one. */
export const SheetPhaseContext = createContext<'opening' | 'open' | null>(null);

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Takes the full height and leaves scrolling to `children`. Otherwise the sheet fits and scrolls them. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const ANIMATION = { duration: 220 };
const FULL_HEIGHT = ['100%'];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet that is open while mounted. `children` render through a portal one pass later, so a component
 * inside the sheet must own the state of its text inputs.
 */
export function Sheet({ title, onClose, isFullHeight = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: hostHeight } = use(SheetHostContext);
  const { modalRef, Container, handleDismiss } = useSheetLifecycle(onClose);
  const [phase, setPhase] = useState<'opening' | 'open'>('opening');
  const topInset = insets.top + SPACING.xl;

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.content,
        { flex: isFullHeight ? 1 : undefined, paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      <Row>
        <Text role="heading" size="xl" weight="bold" numberOfLines={2} fill>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} surface="fill" onPress={onClose} />
      </Row>
      <SheetPhaseContext value={phase}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </SheetPhaseContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      stackBehavior="push"
      topInset={topInset}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={hostHeight > 0 ? hostHeight - topInset : undefined}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      onChange={() => setPhase('open')}
      onDismiss={handleDismiss}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  content: {
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 20,
  },
}));
