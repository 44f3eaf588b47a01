import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const systemPicker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    pickDate: (date) => systemPicker.getProps().onValueChange({}, date),
    dismiss: () => systemPicker.getProps().onDismiss(),
  },
  ios: {
    getProps: () => screen.UNSAFE_getByType(DateTimePicker).props,
    pickDate(date) {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'Use this date' }));
    },
    dismiss: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
});

function renderPicker() {
  const handlers = { onPick: jest.fn(), onDismiss: jest.fn() };
  render(<DeviceDatePicker title="Expiry" initialDate="2027-03-01" {...handlers} />);
  return handlers;
}

it('opens on local midnight of the initial date', () => {
  renderPicker();

  expect(systemPicker.getProps().value).toEqual(new Date(2027, 2, 1));
});

it.each([0, 23])('reports the local day of a date picked at hour %i', (hour) => {
  const { onPick } = renderPicker();

  systemPicker.pickDate(new Date(2027, 7, 31, hour, 30));

  expect(onPick).toHaveBeenCalledWith('2027-08-31');
});

it('reports a dismissal without a date', () => {
  const { onPick, onDismiss } = renderPicker();

  systemPicker.dismiss();

  expect(onDismiss).toHaveBeenCalled();
  expect(onPick).not.toHaveBeenCalled();
});
