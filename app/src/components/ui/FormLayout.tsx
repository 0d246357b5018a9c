import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

/** Scrolling fields above a pinned footer. The keyboard hides neither the focused field nor the footer. */
export function FormLayout({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fields: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
