import { getCurrency } from '@waypurse/core/money/currencies';
import { applyTextEdit } from '@waypurse/core/money/keypad';
import { MAX_NUMBER_INPUT_LENGTH } from '@waypurse/core/money/numberParser';
import { type ReactElement, type RefObject, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useExpenseForm } from './ExpenseFormContext';
import { useI18n } from '../../i18n/useI18n';
import { FONT_FAMILIES, FONT_SIZES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { CurrencySheet } from '../currency/CurrencySheet';
import { Chip } from '../ui/Chip';
import { estimateWidthInEms } from '../ui/FittedText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useMeasuredWidth } from '../ui/useMeasuredWidth';

const CURRENCY_CHIP_WIDTH = 120;
const MIN_FONT_SIZE = 16;

/** The currency and the typed amount. It is a text input without the system keyboard, so paste and hardware keys work. */
export function AmountField({
  inputRef,
  onSubmit,
}: {
  inputRef: RefObject<TextInput | null>;
  onSubmit(): void;
}): ReactElement {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const { ledger, draft, updateDraft, updateRateKey } = useExpenseForm();
  const { width, onLayout } = useMeasuredWidth();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const [lastTypedText, setLastTypedText] = useState('');
  const { currency } = draft;
  const visibleText = draft.amount.text || '0';
  const fittedSize = width > 0 ? (width - CURRENCY_CHIP_WIDTH) / estimateWidthInEms(visibleText) : Infinity;
  const fontSize = Math.max(Math.min(fittedSize, FONT_SIZES.amount), MIN_FONT_SIZE);

  function changeText(editedText: string): void {
    const isGroupedByApp = draft.amount.text !== lastTypedText;
    const text = isGroupedByApp ? applyTextEdit(draft.amount.text, editedText, format) : editedText;
    setLastTypedText(text);
    updateDraft({ amount: { text, typedCurrency: currency } });
  }

  return (
    <Row gap="md" justify="center" onLayout={onLayout}>
      <Chip
        label={`${getCurrency(currency).flag} ${currency}`}
        aria-label={`${t('field.currency')}: ${currency}`}
        onPress={() => setIsChoosingCurrency(true)}
      >
        <Icon name="chevron-down" size={14} />
      </Chip>
      <View style={styles.amount}>
        {/* An invisible copy gives the input the width of its text, which keeps the row centred. */}
        <Text
          aria-hidden
          weight="bold"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.widthTemplate, { fontSize }]}
        >
          {visibleText}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={t('field.amount')}
          value={draft.amount.text}
          placeholder="0"
          placeholderTextColor={colors.secondary}
          autoFocus
          autoCorrect={false}
          showSoftInputOnFocus={false}
          allowFontScaling={false}
          maxLength={MAX_NUMBER_INPUT_LENGTH + 1}
          selectionColor={colors.accentFill}
          submitBehavior="submit"
          onChangeText={changeText}
          // On Android, a keyboard that is already open stays up when the focus moves here.
          onFocus={() => void KeyboardController.dismiss({ keepFocus: true })}
          onSubmitEditing={onSubmit}
          style={[styles.input, { fontSize, color: colors.text }]}
        />
      </View>
      {isChoosingCurrency ? (
        <CurrencySheet
          value={currency}
          tripCurrencies={[
            ledger.trip.defaultCurrency,
            ledger.trip.homeCurrency,
            ...ledger.expenses.map((expense) => expense.currency),
          ]}
          onSelect={(code) => {
            updateRateKey({ currency: code });
            inputRef.current?.focus();
          }}
          onClose={() => setIsChoosingCurrency(false)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1, justifyContent: 'center', height: 64, minWidth: 44 },
  widthTemplate: { opacity: 0, paddingRight: 8 },
  input: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    padding: 0,
    fontFamily: FONT_FAMILIES.bold,
    includeFontPadding: false,
  },
});
