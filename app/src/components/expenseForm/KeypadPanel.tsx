import { StackActions, useNavigation } from '@react-navigation/native';
import { getCurrency } from '@waypurse/core/money/currencies';
import { applyKey, type KeypadKey } from '@waypurse/core/money/keypad';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useExpenseForm } from './ExpenseFormContext';
import { Keypad } from './Keypad';
import { useI18n } from '../../i18n/useI18n';
import { FIELD_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Button, IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

const TALL_WINDOW_HEIGHT = 740;
/** iOS reports a keyboard of almost no height for the amount field, which shows none. */
const MIN_KEYBOARD_HEIGHT = 120;

interface KeypadPanelProps {
  saveLabel: string;
  onKeyPress(): void;
  onSave(): void;
}

/** The keypad and the form's actions. The keys give way to the system keyboard while that is open. */
export function KeypadPanel({ saveLabel, onKeyPress, onSave }: KeypadPanelProps): ReactElement {
  const { t, format } = useI18n();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height - insets.top - insets.bottom >= TALL_WINDOW_HEIGHT;
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible && state.height > MIN_KEYBOARD_HEIGHT);
  const { ledger, draft, original, updateDraft, deleteExpense } = useExpenseForm();
  const { currency } = draft;

  function handleKey(key: KeypadKey): void {
    updateDraft({ amount: applyKey(draft.amount, key, currency, format) });
    onKeyPress();
  }

  return (
    <Column
      gap="sm"
      style={[
        styles.panel,
        { paddingBottom: isKeyboardOpen ? SPACING.md : Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      {isKeyboardOpen ? null : (
        <Keypad
          hasWholePrices={getCurrency(currency).hasWholePrices}
          keyHeight={isTall ? FIELD_HEIGHT + SPACING.xxs : MIN_TOUCH_SIZE}
          onKey={handleKey}
          onClear={() => updateDraft({ amount: { text: '', typedCurrency: currency } })}
        />
      )}
      <Row align="stretch">
        {original ? (
          <>
            <IconButton
              icon="trash"
              color="bad"
              surface="fill"
              label={t('expense.delete')}
              onPress={deleteExpense}
              style={styles.action}
            />
            <IconButton
              icon="repeat"
              surface="fill"
              label={t('expense.repeat')}
              onPress={() =>
                navigation.dispatch(
                  StackActions.replace('Expense', { tripId: ledger.trip.id, repeatedExpenseId: original.id }),
                )
              }
              style={styles.action}
            />
          </>
        ) : null}
        <Button label={saveLabel} onPress={onSave} style={styles.saveButton} />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  panel: {
    padding: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  action: { width: FIELD_HEIGHT, borderRadius: RADII.row },
  saveButton: { flex: 1 },
}));
