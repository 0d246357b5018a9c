import type { DatePickerProps } from '../../../app/src/platform/platform';

export function createDatePickerProps(): DatePickerProps {
  return {
    value: '2026-06-04',
    minimum: '2026-06-01',
    maximum: '2026-06-10',
    accentColor: '#CC4A28',
    isDark: true,
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
}
