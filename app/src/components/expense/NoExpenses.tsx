import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoExpenses({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="receipt" title={t('expenses.emptyTitle')} message={t('expenses.emptyMessage')}>
      <Button
        variant="link"
        icon="add"
        label={t('expenses.addFirst')}
        onPress={() => navigation.navigate('Expense', { tripId })}
      />
    </EmptyState>
  );
}
