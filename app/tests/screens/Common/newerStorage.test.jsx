import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { eraseAccountData, eraseAllButUnsent } from '../../../src/services/Account/session.service';
import { makeGolfer, renderApp } from '../../support/app';

test('scores that a newer release left unsent are announced, outlast signing out, and go with the account', async () => {
  const golfer = await makeGolfer();
  const [key, row] = [`outbox:${golfer.id}:an-entry`, JSON.stringify({ format: 99, record: { holes: [4] } })];
  await AsyncStorage.setItem(key, row);

  await renderApp({ golfer });
  await screen.findByText(/Update it to send them/);
  await screen.findByRole('button', { name: /New round/ });

  await eraseAllButUnsent(golfer.id);
  expect(await AsyncStorage.getItem(key)).toBe(row);
  await eraseAccountData(golfer.id);
  expect(await AsyncStorage.getItem(key)).toBeNull();
});
