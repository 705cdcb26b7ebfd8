import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { holesFrom, SAMPLE_COURSE_ID, teeOff } from '../../../../e2e/support/cards';
import { http } from '../../../src/services/Common/http.service';
import { scorekeeperFor } from '../../../src/services/Scoring/accountScorekeeper.service';
import { answerDialog, fillIn, makeFriends, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';

const choose = (name) => press(name, 'radio');
const onHole = (number) => screen.findByText(`Hole ${number}`);
const strokesOf = (card) => card.players.map((player) => player.holes.map((hole) => hole.strokes));
const serverHas = (round, strokes) => waitFor(async () => expect(strokesOf(await round.live())).toEqual(strokes));
const poll = (golfer, round) => act(() => scorekeeperFor(golfer.id).refresh(round.id));

const swipe = (translationX) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('hole-swipe'), [{ translationX: 0 }, { translationX, velocityX: 0 }]),
  );

async function alone() {
  const ana = await makeGolfer('Ana');
  return { ana, round: await teeOff(ana) };
}

async function withBen() {
  const [ana, ben] = await Promise.all([makeGolfer('Ana'), makeGolfer('Ben')]);
  await makeFriends(ana, ben);
  return { ana, ben, round: await teeOff(ana, { players: [ana, ben] }) };
}

test('saving a hole is felt, moves on, and can be undone', async () => {
  const { ana, round } = await alone();
  await renderApp({ golfer: ana, path: round.path });
  await choose('Ana, strokes 5');
  await screen.findByText('5 (+1)');
  Haptics.impactAsync.mockClear();

  await press('Save hole 1');
  await onHole(2);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  await serverHas(round, [[5]]);

  await press('Undo saving hole 1');
  await onHole(1);
  await serverHas(round, [[]]);
  expect(screen.getByRole('radio', { name: 'Ana, strokes 5' })).toBeChecked();
  await press('Undo changes to hole 1');
  await screen.findByRole('radio', { name: 'Ana, strokes 5', checked: false });
});

test('a player who was scored on the last hole and skipped on this one is mentioned, a tap from the gap', async () => {
  const { ana, round } = await withBen();
  await renderApp({ golfer: ana, path: round.path });
  await choose('Ana, strokes 4');
  await choose('Ben, strokes 5');
  await press('Save hole 1');
  await onHole(2);
  await choose('Ana, strokes 4');
  await press('Save hole 2');
  await screen.findByText('No score for Ben on hole 2.');

  await press('Add it');
  await onHole(2);
  await choose('Ben, strokes 6');
  await press('Save hole 2');
  await serverHas(round, [
    [4, 4],
    [5, 6],
  ]);
});

test('a swipe saves a pick-up and turns the hole, where the total runs on; a nudge does not', async () => {
  const { ana, round } = await alone();
  await renderApp({ golfer: ana, path: round.path });
  await press('Ana, other strokes');
  await press('Pick up');
  await swipe(-30);
  await screen.findByRole('button', { name: 'Save hole 1' });

  await swipe(-150);
  await onHole(2);
  await serverHas(round, [[null]]);
  await choose('Ana, strokes 5');
  await screen.findByLabelText('Ana’s total: 5 (+1) · 1 pick-up');
  await swipe(150);
  await screen.findByRole('button', { name: 'Ana, other strokes: picked up' });
});

test('acceptance checks 5 and 6: a par 3 has no fairway, and a refused score is kept until it is put right', async () => {
  const { ana, round } = await alone();
  await renderApp({ golfer: ana, path: `${round.path}?number=3` });
  await screen.findByLabelText('Ana, fairway: not applicable on a par 3');
  await choose('Ana, strokes 3');
  await choose('Ana, putts 4');
  await press('Save hole 3');
  await screen.findByText('Putts cannot be more than strokes.');

  await press('Next hole');
  await screen.findByText('Hole 3 has a score that is not saved yet.');
  await press('Open hole 3');
  await choose('Ana, putts 3');
  await screen.findByText('Strokes should include the putts and penalties.');
  await press('Save hole 3');
  await serverHas(round, [[3]]);
});

test('a score tapped with its fairway is saved after the hole is corrected to a par 3', async () => {
  const { ana, round } = await alone();
  await renderApp({ golfer: ana, path: round.path });
  await choose('Ana, strokes 4');
  await choose('Ana, fairway hit');
  const { tee } = round.players[0];
  await ana.put(`/rounds/${round.id}/tees/${tee.id}`, {
    ...tee,
    holes: tee.holes.with(0, { ...tee.holes[0], par: 3 }),
  });
  await poll(ana, round);
  await screen.findByLabelText('Ana, fairway: not applicable on a par 3');
  await press('Save hole 1');
  await serverHas(round, [[4]]);
});

test('reopening the app with no signal returns to the hole, with the score that was tapped', async () => {
  const { ana, round } = await alone();
  await round.score([1]);
  await renderApp({ golfer: ana, path: round.path });
  await onHole(2);
  await choose('Ana, strokes 6');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`pencil:${ana.id}:${round.id}`)).toContain('"strokes":6'),
  );

  await setAirplaneMode(true);
  await renderApp();
  await screen.findByRole('radio', { name: 'Ana, strokes 6', checked: true });
  await press('Save hole 2');
  await screen.findByText('You’re offline. 1 hole waiting to send');
  await setAirplaneMode(false);
  await serverHas(round, [[4, 6]]);
});

test('another phone’s scores never move a half-entered hole, and only what was tapped is written', async () => {
  const { ana, ben, round } = await withBen();
  await renderApp({ golfer: ana, path: round.path });
  await choose('Ana, strokes 5');
  await round.score([1], [2, 0], ben);
  await poll(ana, round);
  await screen.findByRole('radio', { name: 'Ben, strokes 4', checked: true });
  expect(screen.getByRole('radio', { name: 'Ana, strokes 5' })).toBeChecked();

  await press('Save hole 1');
  await press('Open hole 1');
  await press('5, entered by you');
  await serverHas(round, [[5], [4]]);
  const { writes } = await ana.get(`/rounds/${round.id}`);
  expect(writes.filter((write) => write.playerId === round.players[1].id)).toHaveLength(1);
});

test('a golfer keeps to their own hole when a partner’s phone is ahead', async () => {
  const { ana, ben, round } = await withBen();
  await round.score([1], [0, null]);
  await round.score([1, 2, 3], [null, 0], ben);
  await renderApp({ golfer: ana, path: round.path });
  await screen.findByRole('button', { name: 'Save hole 2', disabled: true });

  await press('Previous hole');
  await screen.findByRole('button', { name: 'Go to hole 2' });
  await choose('Ana, strokes 5');
  await press('Save hole 1');
  await onHole(2);
});

test.each([
  ['Just me', [false, true]],
  ['Everyone', [true, true]],
])('going home early asks who is finishing: %s', async (answer, finished) => {
  const { ben, round } = await withBen();
  await round.score([1]);
  await renderApp({ golfer: ben, path: round.path });
  await press('Round menu');
  await press(/^Finish round/);
  expect((await answerDialog(answer)).message).toMatch(/^Ana has holes left to play/);
  await waitFor(async () => expect((await round.live()).players.map((player) => player.finished)).toEqual(finished));
});

test('a golfer whose card was finished for them plays on, and a correction returns to the summary', async () => {
  const { ana, ben, round } = await withBen();
  await round.score([1]);
  await ben.post(`/rounds/${round.id}/finish`);
  await renderApp({ golfer: ana, path: round.path });
  await choose('Ana, strokes 5');
  await press('Save hole 2');
  await onHole(3);

  await press('Previous hole');
  await onHole(2);
  await choose('Ana, strokes 4');
  await press('Save hole 2');
  await screen.findByText('Correct a score');
});

test('a submitted line is locked, and a score held against it is offered once it is withdrawn', async () => {
  const { ana, ben, round } = await withBen();
  await round.score(holesFrom(1, 18));
  await ana.post(`/rounds/${round.id}/finish`);
  await ben.post(`/rounds/${round.id}/submit`);
  await round.score([1], [null, 1]);
  await renderApp({ golfer: ana, path: `${round.path}?number=1` });
  await screen.findByText(/Locked, as it is submitted/);
  await screen.findByText(/5 for Ben on hole 1, entered by you, came too late/);
  expect(screen.getByRole('radio', { name: 'Ben, strokes 5' })).toBeDisabled();
  expect(screen.queryByText('Use 5')).toBeNull();

  await ben.post(`/rounds/${round.id}/withdraw`);
  await poll(ana, round);
  await press('Use 5');
  await waitFor(async () => expect((await round.live()).players[1]).toMatchObject({ toPar: 1, held: [] }));
});

test('a hole that the server refuses stays in view until it is discarded', async () => {
  const { ana, round } = await alone();
  await renderApp({ golfer: ana, path: round.path });
  await onHole(1);
  await setAirplaneMode(true);
  await choose('Ana, strokes 7');
  await press('Save hole 1');
  await onHole(2);
  await ana.delete(`/rounds/${round.id}`);

  await renderApp({ path: 'unsent' });
  await screen.findByText('Hole 1: Ana 7');
  await setAirplaneMode(false);
  await screen.findByRole('button', { name: 'Try again' });
  const { outbox } = scorekeeperFor(ana.id);
  const changes = [];
  outbox.entries.subscribe(() => changes.push(outbox.entries.get()[0]?.refusal));
  await press('Try again');
  await waitFor(() => expect(changes).toEqual([null, expect.any(String)]));
  await press('Discard');
  await answerDialog('Discard');
  await screen.findByText('Everything is sent');
});

test('a rating typed for a round is kept as the golfer’s own tee, once however often it is corrected', async () => {
  const { ana, round } = await alone();
  await renderApp({ golfer: ana, path: `rounds/${round.id}/tees/${round.teeSetId}` });
  const ownSlopes = async () =>
    (await ana.get(`/courses/${round.courseId}`)).teeSets.filter((tee) => tee.own).map((tee) => tee.slope);

  for (const slope of [140, 141]) {
    await press(/^Rating and slope/);
    await fillIn('Slope', String(slope));
    await press('Save rating');
    await waitFor(async () => expect(await ownSlopes()).toEqual([slope]));
  }
  expect((await round.live()).players[0].tee.slope).toBe(141);
});

test('a guest’s name, handicap and side are corrected in play', async () => {
  const ana = await makeGolfer('Ana');
  const round = await teeOff(ana, {
    mode: 'fourball',
    players: [ana, { guestName: 'Bne', declaredIndex: 2 }, 'Cy', 'Dee'],
  });
  await renderApp({ golfer: ana, path: `rounds/${round.id}/players` });
  await press('Edit Bne');
  await fillIn('Guest’s name', 'Ben');
  await fillIn('Handicap index', '20');
  await press('Save');
  fireEvent.press(within(await screen.findByLabelText('Ben')).getByRole('radio', { name: 'Side B' }));

  const lineup = async () =>
    (await round.live()).players.map((line) => `${line.name} ${line.side} ${line.playingHandicap}`);
  await waitFor(async () => expect(await lineup()).toEqual(['Ana A 0', 'Ben B 21', 'Cy B 0', 'Dee A 0']));
});

test('an undone score is not saved again by leaving its hole', async () => {
  const { ana, round } = await alone();
  await round.score([1, 2]);
  await renderApp({ golfer: ana, path: round.path });
  await choose('Ana, strokes 6');
  await press('Save hole 3');
  await press('Undo saving hole 3');
  await onHole(3);
  await swipe(150);
  await onHole(2);
  expect(strokesOf(scorekeeperFor(ana.id).cardOf(round.id))).toEqual([[1, 2].map(round.parOf)]);
});

test('an undone hole with one slip put right is saved whole by leaving it', async () => {
  const { ana, round } = await withBen();
  await renderApp({ golfer: ana, path: round.path });
  await choose('Ana, strokes 4');
  await choose('Ben, strokes 5');
  await press('Save hole 1');
  await press('Undo saving hole 1');
  await onHole(1);
  await choose('Ben, strokes 6');
  await swipe(-150);
  await serverHas(round, [[4], [6]]);
});

test('one tap settles a match’s open hole from the hole in play', async () => {
  const ana = await makeGolfer('Ana');
  const round = await teeOff(ana, { mode: 'fourball', players: [ana, 'Ben'] });
  await round.score([1, 3]);
  await round.score([2], [0, null]);
  await renderApp({ golfer: ana, path: round.path });
  await onHole(4);
  expect(screen.getByText('Hole 2 is open · 15 to play')).toBeVisible();
  await press('Ben picked up');
  await screen.findByText('Ana 1 up');
  await onHole(4);
  await waitFor(async () => expect(await round.live()).toMatchObject({ match: { thru: 3 }, provisional: false }));
});

test('a suggested green follows a corrected par on the server too', async () => {
  const { ana, round } = await alone();
  await renderApp({ golfer: ana, path: round.path });
  await choose('Ana, strokes 5');
  await choose('Ana, putts 2');
  await press('Save hole 1');
  await serverHas(round, [[5]]);
  const { tee, holes } = (await round.live()).players[0];
  expect(holes[0].gir).toBe(false);
  const corrected = { ...tee, holes: tee.holes.with(0, { ...tee.holes[0], par: 5 }) };
  expect((await ana.put(`/rounds/${round.id}/tees/${tee.id}`, corrected)).players[0].holes[0].gir).toBe(true);
});

test('a group’s headline names the leader of the board in view', async () => {
  const ana = await makeGolfer('Ana');
  const round = await teeOff(ana, { mode: 'group', players: [ana, { guestName: 'Ben', declaredIndex: 40 }] });
  await round.score([1], [0, 1]);
  await renderApp({ golfer: ana, path: round.path });
  await press('Full card');
  await screen.findByText('Ana leads, E');
  await choose('Net');
  expect(screen.getByText(/^Ben leads, −\d net$/)).toBeVisible();
  expect(screen.queryByText(/^Ana leads/, { includeHiddenElements: true })).toBeNull();
});

test('a miss can be given a side, which goes if the fairway was hit after all', async () => {
  const { ana, round } = await alone();
  await renderApp({ golfer: ana, path: round.path });
  for (const key of ['strokes 5', 'fairway missed', 'missed left']) await choose(`Ana, ${key}`);
  await press('Save hole 1');
  await onHole(2);
  for (const key of ['strokes 5', 'fairway missed', 'missed right', 'fairway hit']) await choose(`Ana, ${key}`);
  await press('Save hole 2');
  await serverHas(round, [[5, 5]]);
  expect((await round.live()).players[0].holes.map((hole) => hole.fairwaySide)).toEqual(['left', null]);
});

test('a guest who is on the card twice is merged, with an unsaved tap, and the clash comes before the players', async () => {
  const ana = await makeGolfer('Ana');
  const round = await teeOff(ana, { players: [ana, 'Sam', 'sam'] });
  await round.score([1], [null, 0, null]);
  await renderApp({ golfer: ana, path: round.path });
  await choose('sam, strokes 6');
  await press('Merge the two lines');
  await answerDialog('Merge');
  await screen.findByText(/^Scores differ for Sam/);
  expect(screen.getAllByText(/^(Ana$|Scores differ for)/)[0]).toHaveTextContent(/^Scores differ/);
  await press('6, entered by you');
  await serverHas(round, [[], [6]]);
});

test('while the server fails, hole entry and Score say what is waiting', async () => {
  const { ana, round } = await alone();
  const failing = http.interceptors.request.use((request) => {
    if (request.method === 'put')
      throw Object.assign(new Error('Failed'), { config: request, response: { status: 500 } });
    return request;
  });
  const waiting = 'Server trouble. 1 hole waiting to send';
  try {
    await renderApp({ golfer: ana, path: round.path });
    await choose('Ana, strokes 5');
    await press('Save hole 1');
    await screen.findByText(waiting);
    await renderApp({ golfer: ana, path: 'score' });
    await screen.findByText('Resume round');
    await screen.findByText(waiting);
  } finally {
    http.interceptors.request.eject(failing);
  }
  await serverHas(round, [[5]]);
  await waitFor(() => expect(screen.queryByText(waiting)).toBeNull());
});

test('a partner’s tee can be corrected too', async () => {
  const ana = await makeGolfer('Ana');
  const [, other] = (await ana.get(`/courses/${SAMPLE_COURSE_ID}`)).teeSets;
  const round = await teeOff(ana, { players: [ana, { guestName: 'Sam', teeSetId: other.id }] });
  await renderApp({ golfer: ana, path: `rounds/${round.id}/tees/${round.teeSetId}` });
  await choose(new RegExp(other.name));
  await screen.findByText(new RegExp(`plays from this tee .${other.name}`));
});

test('a golfer whose partner finished for everyone can resume from Score', async () => {
  const { ana, ben, round } = await withBen();
  await round.score([1, 2]);
  await ana.post(`/rounds/${round.id}/finish`);
  await renderApp({ golfer: ben, path: 'score' });
  await press(/^Resume round/);
  await onHole(3);
});

test('a watcher’s total runs on after a pick-up, and a round left for days is not live', async () => {
  const { ana, ben } = await withBen();
  const today = await teeOff(ana);
  const left = await teeOff(ana, { startedAt: '2025-05-01T09:00:00Z' });
  for (const round of [today, left]) {
    await round.score([1, 3], [1]);
    await ana.put(`/rounds/${round.id}/holes/2`, { scores: [{ playerId: round.players[0].id, pickedUp: true }] });
  }
  await renderApp({ golfer: ben, path: 'score' });
  await screen.findByText('thru 3 1 pick-up');
  await screen.findByText('+2');
  await renderApp({ golfer: ben, path: `rounds/${left.id}/live` });
  await screen.findByText('thru 3 · 1 pick-up');
  await screen.findByText('Not finished');
});

test('when the only account on a card leaves, its guests can go too, so that skins move on', async () => {
  const { ana, ben } = await withBen();
  const players = [ana, 'Cho', { userId: ben.id, card: 2 }, { guestName: 'Dee', card: 2 }];
  const round = await teeOff(ana, { players, mode: 'group', game: 'skins' });
  await round.score([1], [0, 1, null, null]);
  await renderApp({ golfer: ben, path: `rounds/${round.id}/players` });
  await press('Ben leaves');
  await answerDialog('Leaving too');
  await waitFor(async () => expect((await round.live()).games[0].holes).toHaveLength(1));
});
