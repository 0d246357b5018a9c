import { renderAsync, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { i18next } from '../../../app/src/i18n/i18n';
import { systemDatePicker } from '../../../app/src/platform/native/SystemDatePicker';
import { createDatePickerProps } from '../support/datePickerProps';
import { renderMap } from '../support/renderMap';

describe('the date picker', () => {
  const dialog: Record<'open' | 'dismiss', jest.Mock> = NativeModules.RNCDatePicker;
  const props = createDatePickerProps();
  const renderPicker = () => renderAsync(<systemDatePicker.Component {...props} />);

  beforeEach(() => {
    jest.clearAllMocks();
    dialog.open.mockReturnValue(new Promise(() => undefined));
  });

  it('opens one dialog however often it renders', async () => {
    await renderPicker();
    await screen.rerenderAsync(<systemDatePicker.Component {...createDatePickerProps()} />);
    expect(systemDatePicker.presentation).toBe('dialog');
    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  it('reports the local day that was confirmed', async () => {
    dialog.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: new Date(2026, 5, 7, 23, 30).getTime(),
    });
    await renderPicker();
    expect(props.onSelect).toHaveBeenCalledWith('2026-06-07');
  });

  it('reports a cancelled dialog', async () => {
    dialog.open.mockResolvedValue({ action: 'dismissedAction' });
    await renderPicker();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('reports a dialog that failed to open as dismissed', async () => {
    dialog.open.mockRejectedValue(new Error('no activity'));
    await renderPicker();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', async () => {
    await renderPicker();
    await screen.unmountAsync();
    expect(dialog.dismiss).toHaveBeenCalledTimes(1);
  });
});

describe('the map', () => {
  it("is Google's with a key", () => {
    renderMap({ hasMapsKey: true });
    expect(screen.getByTestId('map').props.provider).toBe('google');
  });

  it('is replaced by a message without a key', () => {
    renderMap({ hasMapsKey: false });
    expect(screen.getByText(i18next.t('map.unavailable'))).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });
});
