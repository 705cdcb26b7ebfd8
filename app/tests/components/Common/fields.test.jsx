import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { DateField, FormSheet, TimeField } from '../../../src/components/Common/Form';
import ThemeProvider from '../../../src/providers/ThemeProvider';

const Surroundings = ({ children }) => (
  <ThemeProvider>
    <NavigationContainer>{children}</NavigationContainer>
  </ThemeProvider>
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

test.each([
  ['closes when its slow save is answered', { dismissed: false, closes: 1 }],
  ['that was dismissed during a slow save does not close the next one', { dismissed: true, closes: 0 }],
])('a form’s sheet %s', async (_, { dismissed, closes }) => {
  let answer;
  const onSave = () => new Promise((resolve) => (answer = resolve));
  const onClose = jest.fn();
  function Asking() {
    return <FormSheet title="Note" form={useForm()} saveLabel="Save" onSave={onSave} onClose={onClose} />;
  }
  render(<Asking />, { wrapper: Surroundings });
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });
  if (dismissed) screen.rerender(<></>);
  await act(async () => answer());
  expect(onClose).toHaveBeenCalledTimes(closes);
});
