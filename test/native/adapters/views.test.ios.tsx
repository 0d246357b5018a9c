import { fireEvent, render, screen } from '@testing-library/react-native';

import { systemDatePicker } from '../../../app/src/platform/native/SystemDatePicker';
import { createDatePickerProps } from '../support/datePickerProps';
import { renderMap } from '../support/renderMap';

describe('the date picker', () => {
  it("is an inline calendar in the app's theme", () => {
    render(<systemDatePicker.Component {...createDatePickerProps()} />);
    expect(systemDatePicker.presentation).toBe('inline');
    expect(screen.root.props).toMatchObject({
      displayIOS: 'inline',
      themeVariant: 'dark',
      date: new Date(2026, 5, 4, 12).getTime(),
    });
  });

  it('reports the local day of a change', () => {
    const props = createDatePickerProps();
    render(<systemDatePicker.Component {...props} />);
    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: new Date(2026, 5, 7, 23, 30).getTime() } });
    expect(props.onSelect).toHaveBeenCalledWith('2026-06-07');
  });
});

it.each([
  [true, 'google'],
  [false, undefined],
])('with hasMapsKey %s, the map provider is %s', (hasMapsKey, expected) => {
  renderMap({ hasMapsKey });
  expect(screen.getByTestId('map').props.provider).toBe(expected);
});
