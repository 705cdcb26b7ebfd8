import { act, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';

let showing = null;

beforeEach(() => {
  showing = null;
  jest.spyOn(Alert, 'alert').mockImplementation((title, message, buttons) => {
    showing = { title, message, buttons };
  });
});

/** Presses a button in the phone's own dialog, and resolves to what the dialog said. */
export async function answerDialog(label) {
  await waitFor(() => expect(showing?.buttons.map(({ text }) => text)).toContain(label));
  const { buttons, ...question } = showing;
  showing = null;
  await act(async () => buttons.find(({ text }) => text === label).onPress());
  return question;
}
