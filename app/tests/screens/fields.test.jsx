import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { DateField, TimeField } from '../../src/components/Form';
import LookProvider from '../../src/providers/LookProvider';

const Surroundings = ({ children }) => (
  <LookProvider>
    <NavigationContainer>{children}</NavigationContainer>
  </LookProvider>
);

function Asked({ as: Control, initial }) {
  const [value, setValue] = useState(initial);
  return <Control label="When" value={value} onChange={setValue} />;
}

/** Picks a moment in the phone's own picker, and resolves to the one that the picker opened on. */
async function pick(moment) {
  fireEvent.press(screen.getByRole('button', { name: /^When/ }));
  const { value, onValueChange } =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => onValueChange({}, moment));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return value;
}

test('a date is the day on the phone’s calendar, even just before midnight', async () => {
  render(<Asked as={DateField} initial="2020-05-01" />, { wrapper: Surroundings });
  expect(await pick(new Date(2020, 4, 9, 23, 59))).toEqual(new Date(2020, 4, 1));
  expect(screen.getByRole('button', { name: 'When: Sat 9 May 2020' })).toBeOnTheScreen();
});

test('a time is read and written on the 24-hour clock', async () => {
  render(<Asked as={TimeField} initial="06:30" />, { wrapper: Surroundings });
  expect((await pick(new Date(2020, 4, 9, 14, 5))).getHours()).toBe(6);
  expect(screen.getByRole('button', { name: 'When: 14:05' })).toBeOnTheScreen();
});
