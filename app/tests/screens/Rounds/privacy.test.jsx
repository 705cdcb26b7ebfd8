import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answerDialog, makeFriends, makeGolfer, press, renderApp } from '../../support/app';
import { roundFor } from '../../support/phones';

/** Ana keeps a card for herself and Ben, who gets a stroke a hole. Both take 4 on the first, and she finishes. */
async function playedTogether(setup) {
  const [ana, ben] = await Promise.all([makeGolfer('Ana Sample'), makeGolfer('Ben Sample')]);
  await makeFriends(ana, ben);
  const round = roundFor(ana, ben);
  round.players[1].index = 18;
  const card = await ana.post('/rounds', { ...round, ...setup });
  const url = `/rounds/${card.id}`;
  await ana.put(`${url}/holes/1`, { scores: card.players.map(({ id }) => ({ playerId: id, strokes: 4 })) });
  await ana.post(`${url}/finish`);
  return { ana, ben, card, url };
}

const turnOff = async (label) => fireEvent(await screen.findByLabelText(label), 'valueChange', false);
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const waitUntilKept = ({ id }, golfer) =>
  waitFor(async () => expect(await stored()).toContain(`round:${golfer.id}:${id}`));

test('a partner’s phone forgets a deleted golfer, and does not offer to play with them again', async () => {
  const { ana, ben, card } = await playedTogether();
  const handicapsKey = `preference:${ana.id}:typedHandicaps`;
  await AsyncStorage.setItem(handicapsKey, JSON.stringify({ [ana.id]: 9, [ben.id]: 18 }));
  await renderApp({ golfer: ana, path: 'score' });
  await screen.findByText(/with Ben/);
  expect(await AsyncStorage.getItem(handicapsKey)).toContain(ben.id);
  await ben.delete('/me');
  await AsyncStorage.multiRemove(['browsing-cache', 'first-tee']);

  await renderApp({ golfer: ana, path: 'score' });
  await screen.findByText('Play again');
  await waitFor(async () => expect(await AsyncStorage.getItem(`round:${ana.id}:${card.id}`)).not.toContain('Ben'));
  expect(screen.queryByText(/with Ben/)).toBeNull();
  await waitFor(async () => expect(JSON.parse(await AsyncStorage.getItem(handicapsKey))).toEqual({ [ana.id]: 9 }));
});

test('a deleted golfer’s other phone erases their rounds and says why', async () => {
  const { ben, card } = await playedTogether();
  await renderApp({ golfer: ben, path: 'score' });
  await waitUntilKept(card, ben);
  await ben.delete('/me');

  await renderApp({ golfer: ben, path: 'score' });
  await screen.findByText('This account has been deleted.');
  await waitFor(async () => expect(await stored()).not.toContain(ben.id));
});

test('signing out leaves nothing of the golfer in storage', async () => {
  const { ana, card } = await playedTogether();
  const note = { format: 1, record: { roundId: card.id, drafts: [] } };
  await AsyncStorage.setItem(`preference:${ana.id}:tee:a-course`, '"a-tee"');
  await renderApp({ golfer: ana, path: 'profile' });
  await waitUntilKept(card, ana);
  await AsyncStorage.setItem(`pencil:${ana.id}:${card.id}`, JSON.stringify(note));

  await press('Sign out');
  await answerDialog('Sign out');
  await waitFor(async () => expect(await stored()).not.toMatch(new RegExp(`${ana.id}|${card.id}|Ben Sample`)));
});

test('a late change to a finished score waits on screen for its player, who can take it', async () => {
  const { ana, ben, card, url } = await playedTogether({ startedAt: '2026-05-01T09:00:00Z' });
  await ana.put(`${url}/holes/1`, { scores: [{ playerId: card.players[1].id, strokes: 6 }] });
  await renderApp({ golfer: ana, path: url });
  await screen.findByText(/counts once Ben agrees/);
  expect(screen.queryByRole('button', { name: 'Use 6' })).toBeNull();

  await renderApp({ golfer: ben, path: url });
  await screen.findByText(/entered by Ana Sample, counts only if you agree/);
  await press('Use 6');
  await waitFor(async () => expect((await ana.get(`${url}/live`)).players[1].gross).toBe(6));
});

test('a golfer hides their scores from friends for one round, and for good', async () => {
  const { ben, url } = await playedTogether();
  await renderApp({ golfer: ben, path: url });
  await turnOff('Show my scores to friends');
  await waitFor(async () => expect((await ben.get(url)).players[1].shown).toBe(false));

  await renderApp({ golfer: ben, path: 'profile' });
  await turnOff('Show my rounds to friends');
  await waitFor(async () => expect((await ben.get('/me')).showsRounds).toBe(false));
});

test('a nine that a partner finished is counted, and left out again, from its summary', async () => {
  const { ana, ben, card, url } = await playedTogether({ layout: 'front' });
  const scores = [{ playerId: card.players[1].id, strokes: 5 }];
  for (const number of card.order.slice(1)) await ana.put(`${url}/holes/${number}`, { scores });
  const expectCounted = (count) =>
    waitFor(async () => expect((await ben.get('/me/handicap')).whs.scores).toHaveLength(count));
  await renderApp({ golfer: ben, path: url });
  await press('Count this nine');
  await screen.findByText('Nine holes count for your WHS estimate');
  await expectCounted(1);
  await press('Leave out of WHS estimate');
  await screen.findByText('These nine holes are not in your WHS estimate.');
  await expectCounted(0);
});

test('a watcher reads the true result of a match against someone whose handicap they are not given', async () => {
  const { ana, url } = await playedTogether({ mode: 'fourball' });
  const cho = await makeGolfer('Cho Sample');
  await makeFriends(ana, cho);
  await renderApp({ golfer: cho, path: url });
  await screen.findByText(/^Player\s\(2\) won/);
  expect(screen.queryByText(/Ben/)).toBeNull();
});

test('a watcher is named no winner on points that they cannot all see', async () => {
  const { ana, url } = await playedTogether({ mode: 'group', game: 'stableford' });
  const cho = await makeGolfer('Cho Sample');
  await makeFriends(ana, cho);
  await renderApp({ golfer: cho, path: `${url}/live` });
  await press(/^Player\s\(2\)/, 'radio');
  await screen.findByText(/only this player’s strokes/);
  expect(screen.queryByText(/ won/)).toBeNull();
});
