import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateField } from './DeviceDateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function selectDate(date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Recorded on'), 'valueChange', event, date);
  } else {
    fireEvent.press(screen.getByRole('button', { name: 'May 3, 2026' }));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(event, date);
  }
}

it("reports the date selected in the platform's picker", () => {
  const onChange = jest.fn();
  const value = new Date(2026, 4, 3);
  const expectedDate = new Date(2026, 3, 20);
  render(
    <DeviceDateField label="Recorded on" value={value} maximumDate={value} onChange={onChange} />,
  );

  selectDate(expectedDate);

  expect(onChange).toHaveBeenCalledWith(expectedDate);
});
