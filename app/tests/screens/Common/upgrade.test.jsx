import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { httpCaller } from '../../../../scripts/support/httpCaller';
import { readSession } from '../../../src/services/Account/session.service';
import { scorekeeperFor } from '../../../src/services/Scoring/accountScorekeeper.service';
import { press, renderApp, setAirplaneMode } from '../../support/app';
import { followLink } from '../../support/device/links';
import { withOwnServer } from '../../support/ownServer';

// What 0.1.0 stored for a sample golfer who lost her signal. She added a course and played nine there, saved holes 4
// and 5 of a match, and tapped a 6 on the next. `cards` are the rounds as 0.1.0 showed them.
const phone = JSON.parse(
  brotliDecompressSync(readFileSync(join(__dirname, '../../../../server/tests/upgrade/0.1.0/phone.json.br'))),
);
const club = withOwnServer(require.resolve('../../support/serveReleasedClub.mjs'), '0.1.0');

const strokesOf = ({ players }) => players.map(({ holes }) => holes.map((hole) => hole.strokes));

// The update comes the same day, while the answers that 0.1.0 cached are still in use.
beforeAll(() => {
  const realNow = Date.now;
  const since = realNow() - phone.closedAt;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() - since);
});

test('a phone updated from 0.1.0 with no signal shows its rounds and taps, then sends what was waiting', async () => {
  await AsyncStorage.multiSet(phone.storage);
  for (const [key, secret] of phone.keychain) await SecureStore.setItemAsync(key, secret);
  const { user, token } = await readSession();
  await setAirplaneMode(true);

  await renderApp();
  await screen.findByText('Hole 6');
  await screen.findByRole('radio', { name: 'Sample Ann, strokes 6', checked: true });
  const keeper = scorekeeperFor(user.id);
  expect(phone.cards.map(({ id }) => keeper.cardOf(id))).toMatchObject(phone.cards);

  await press('Sample Ben, strokes 5', 'radio');
  await press('Save hole 6');
  await screen.findByText('Hole 7');

  for (const { id, courseName } of phone.cards) {
    await renderApp({ path: `rounds/${id}` });
    await screen.findAllByText(new RegExp(courseName));
  }
  await followLink('rounds');
  await screen.findAllByText(/Sample Paddock/);
  await screen.findAllByText(/Sample Meadow/);
  await renderApp({ path: 'circle' });
  await screen.findByText('For friends');

  await setAirplaneMode(false);
  await waitFor(() => expect(keeper.outbox.entries.get()).toEqual([]));
  const server = httpCaller(club.origin, token, { agent: false });
  expect(strokesOf(await server.get(`/rounds/${phone.inPlayId}/live`))).toEqual([
    [4, 4, 3, 5, 4, 6],
    [5, 5, 4, 6, 5, 5],
  ]);
  const nine = await server.get(`/rounds/${phone.neverSentId}/live`);
  expect(nine).toMatchObject({ status: 'completed', visibility: 'private' });
  expect(strokesOf(nine)).toEqual([[5, 4, 3, 6, 5, 4, 4, 7, 5]]);
  expect(await server.get(`/courses/${nine.courseId}`)).toMatchObject({ name: 'Sample Meadow' });
  await expect(httpCaller(club.origin, null, { agent: false }).get(`/courses/${nine.courseId}`)).rejects.toMatchObject({
    status: 404,
  });
});
