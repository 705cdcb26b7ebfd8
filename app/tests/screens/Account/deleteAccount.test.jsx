import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { answerDialog, makeGolfer, press, renderApp } from '../../support/app';

test('deleting the account asks first, then erases it on the server and on the phone', async () => {
  const golfer = await makeGolfer();
  const preference = `preference:${golfer.id}:unit`;
  await AsyncStorage.setItem(preference, '"metres"');
  await renderApp({ golfer, path: 'profile' });
  await press('Delete account');
  await answerDialog('Delete for good');

  await waitFor(async () => expect(await AsyncStorage.getItem(preference)).toBeNull());
  await expect(golfer.get('/me')).rejects.toThrow('401');
});
