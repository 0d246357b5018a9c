import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { CURRENCIES, type Currency, type CurrencyCode, getCurrency } from '@waypurse/core/money/currencies';
import { searchCurrencies } from '@waypurse/core/money/currencySearch';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { ChoiceRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface CurrencySheetProps {
  value: CurrencyCode;
  /** Listed first. */
  tripCurrencies?: readonly CurrencyCode[];
  onSelect(currency: CurrencyCode): void;
  onClose(): void;
}

function CurrencyList({ value, tripCurrencies, onSelect, onClose }: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const firstCodes = [...new Set([value, ...(tripCurrencies ?? [])])];
  const sections =
    query.trim() === ''
      ? [
          {
            title: t(tripCurrencies ? 'currency.thisTrip' : 'currency.current'),
            data: firstCodes.map(getCurrency),
          },
          { title: t('currency.all'), data: CURRENCIES.filter(({ code }) => !firstCodes.includes(code)) },
        ]
      : [{ title: t('currency.matches'), data: searchCurrencies(query) }].filter(
          ({ data }) => data.length > 0,
        );

  function selectCurrency(code: CurrencyCode): void {
    onClose();
    onSelect(code);
  }

  return (
    <>
      <TextField
        label={t('currency.search')}
        placeholder={t('currency.searchHint')}
        isLabelHidden
        icon="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <BottomSheetSectionList<Currency, { title: string }>
        sections={sections}
        keyExtractor={(currency) => currency.code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('currency.noMatchTitle')}
            message={t('currency.noMatchMessage')}
          />
        }
        renderSectionHeader={({ section }) => <SectionLabel label={section.title} />}
        renderItem={({ item: { code, name, flag, localSymbol } }) => (
          <ChoiceRow
            role="radio"
            title={code}
            subtitle={name}
            leading={
              <Text aria-hidden size="title">
                {flag}
              </Text>
            }
            trailing={<Text color="secondary">{localSymbol}</Text>}
            isSelected={code === value}
            onPress={() => selectCurrency(code)}
          />
        )}
      />
    </>
  );
}

export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('currency.choose')} isFullHeight onClose={props.onClose}>
      <CurrencyList {...props} />
    </Sheet>
  );
}
