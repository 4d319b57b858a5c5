import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker() {
  const props = { onChange: jest.fn(), onClose: jest.fn() };
  render(<TimePicker value="02:30" accessibilityLabel="Start" {...props} />);
  const picker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
  return { ...props, libraryProps: jest.mocked(picker).mock.lastCall[0] };
}

it('starts at the given time', () => {
  const { libraryProps } = renderPicker();

  expect(libraryProps.value.toTimeString()).toMatch(/^02:30/);
});

it('reports the chosen time as HH:MM', () => {
  const { libraryProps, onChange } = renderPicker();

  libraryProps.onValueChange({}, new Date(2001, 0, 15, 17, 5));

  expect(onChange).toHaveBeenCalledWith('17:05');
});

it('closes after a choice only on Android', () => {
  const { libraryProps, onClose } = renderPicker();

  libraryProps.onValueChange({}, new Date());

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});
