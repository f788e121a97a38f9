import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from './date-input';

async function openPicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Beginn').props;
  await fireEvent.press(screen.getByLabelText('Beginn'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test.each([
  ['date', '2027-03-28', { getDate: 28 }, '2027-01-05'],
  ['time', '22:00', { getHours: 22 }, '00:07'],
])(
  "a %s goes to the system's picker and back as the wall clock shows it",
  async (mode, value, parts, picked) => {
    const onChange = jest.fn();
    await render(<DateInput label="Beginn" mode={mode} value={value} onChange={onChange} />);
    const picker = await openPicker();
    for (const [part, expected] of Object.entries(parts)) expect(picker.value[part]()).toBe(expected);

    picker.onValueChange({}, new Date(2027, 0, 5, 0, 7));
    expect(onChange).toHaveBeenCalledWith(picked);
  },
);
