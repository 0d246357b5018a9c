import { type CurrencyCode, getCurrency } from '@waypurse/core/money/currencies';
import { type ReactElement, useState } from 'react';

import { CurrencySheet } from './CurrencySheet';
import { joinParts } from '../../i18n/i18n';
import { type FieldProps, SelectField } from '../ui/Field';

interface CurrencyFieldProps extends FieldProps {
  value: CurrencyCode;
  isLocked?: boolean;
  onChange(currency: CurrencyCode): void;
}

export function CurrencyField({ value, onChange, ...field }: CurrencyFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { flag, name } = getCurrency(value);
  // A field that shares its row has no room for the name.
  const text = joinParts(`${flag} ${value}`, !field.fill && name);
  return (
    <>
      <SelectField {...field} value={text} onPress={() => setIsOpen(true)} />
      {isOpen ? <CurrencySheet value={value} onSelect={onChange} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
