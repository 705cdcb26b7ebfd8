import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/tests/support/eventually.js';
import { holesFrom, teeOff } from './support/cards.js';
import { fingerOn } from './support/finger.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys();

const key = (page, name) => page.getByRole('radio', { name, exact: true });
const onHole = (page, number) => page.getByRole('heading', { name: `Hole ${number}`, exact: true }).waitFor();
const strokesOf = (card) => card.players.map((player) => player.holes.map((hole) => hole.strokes));
const serverHas = (round, strokes) => eventually(async () => assert.deepEqual(strokesOf(await round.live()), strokes));
const GUESTS = [
  { guestName: 'Ben Okafor', declaredIndex: 12.4 },
  { guestName: 'Caroline Featherstonehaugh', declaredIndex: 28 },
  { guestName: 'Dev', declaredIndex: -1.6 },
];

async function playing(setup = () => ({}), phone = {}) {
  const ana = await server.makeGolfer('Ana');
  const round = await teeOff(ana, setup(ana));
  return { ana, round, open: () => openPhone({ golfer: ana, path: round.path, ...phone }) };
}

async function saveHole(page, number, strokes, name = 'Ana') {
  await onHole(page, number);
  await key(page, `${name}, strokes ${strokes}`).tap();
  await button(page, `Save hole ${number}`).tap();
}

async function openFromMenu(page, name) {
  await button(page, 'Round menu').tap();
  await page.getByRole('button', { name }).tap();
}

async function loseSignal(page) {
  await onHole(page, 1);
  await page.context().setOffline(true);
}

test('a four-ball’s hole takes five taps, all in view, and the match follows', async () => {
  const { round, open } = await playing((ana) => ({ mode: 'fourball', players: [ana, ...GUESTS] }));
  const page = await open();
  await onHole(page, 1);
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });

  const scores = round.players.map(({ name }, at) => key(page, `${name}, strokes ${[3, 5, 7, 5][at]}`));
  const saveTop = (await button(page, 'Save hole 1').boundingBox()).y;
  for (const score of scores) {
    const { x, y, width, height } = await score.boundingBox();
    assert.ok(width >= 48 && height >= 48 && y + height < saveTop);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await snap(page, 'scoring-fourball');
  await button(page, 'Save hole 1').tap();

  await onHole(page, 2);
  await see(page, 'Ana & Ben 1 up');
  assert.equal(await page.evaluate(() => window.taps), 5);
  await serverHas(round, [[3], [5], [7], [5]]);
});

test('a double tap on the last Save does not go on to finish the round', async () => {
  const { round, open } = await playing();
  await round.score(holesFrom(1, 17));
  const page = await open();
  await onHole(page, 18);
  await key(page, `Ana, strokes ${round.parOf(18)}`).tap();
  const save = page.getByRole('button', { name: 'Save hole 18', disabled: false });
  const { x, y, width, height } = await save.boundingBox();
  const finger = await fingerOn(page);
  await finger.doubleTap({ x: x + width / 2, y: y + height / 2 }, () => button(page, 'Finish round').waitFor());

  await button(page, 'Undo saving hole 18').tap();
  await button(page, 'Save hole 18').waitFor();
  assert.equal((await round.live()).players[0].finished, false);
});

test('acceptance checks 5 and 6: a par 3’s fairway is fixed, and four putts in three strokes are refused', async () => {
  const { round, open } = await playing();
  await round.score([1, 2]);
  const page = await open();
  await onHole(page, 3);
  await page.getByRole('img', { name: 'Ana, fairway: not applicable on a par 3' }).waitFor();
  assert.equal(await key(page, 'Ana, fairway hit').count(), 0);

  await key(page, 'Ana, putts 4').tap();
  await saveHole(page, 3, 3);
  await page.getByRole('alert').getByText('Putts cannot be more than strokes.').waitFor();
  await snap(page, 'scoring-putts-refused');
  assert.deepEqual(strokesOf(await round.live()), [[4, 4]]);

  await key(page, 'Ana, putts 2').tap();
  await button(page, 'Save hole 3').tap();
  await serverHas(round, [[4, 4, 3]]);
  const { putts, fairway, gir, penalties } = (await round.live()).players[0].holes[2];
  assert.deepEqual({ putts, fairway, gir, penalties }, { putts: 2, fairway: 'na', gir: true, penalties: null });
});

test('acceptance check 9: holes 1 to 3, entered in airplane mode, reach the server in order', async () => {
  const { ana, round, open } = await playing();
  const page = await open();
  await loseSignal(page);
  for (const [at, strokes] of [5, 4, 2].entries()) await saveHole(page, at + 1, strokes);
  await see(page, 'You’re offline. 3 holes waiting to send');
  await snap(page, 'scoring-offline');
  assert.deepEqual(strokesOf(await round.live()), [[]]);

  await page.context().setOffline(false);
  await serverHas(round, [[5, 4, 2]]);
  const { writes } = await ana.get(`/rounds/${round.id}`);
  assert.deepEqual(
    writes.map((write) => write.number),
    [1, 2, 3],
  );
});

test('a swipe saves and turns the hole without scoring where it began, and a tap outlives a restart', async () => {
  const { round, open } = await playing();
  const page = await open();
  await key(page, 'Ana, strokes 5').tap();
  const { x, y } = await key(page, 'Ana, strokes 7').boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 180, y + 20, { steps: 8 });
  await page.mouse.up();
  await onHole(page, 2);
  await serverHas(round, [[5]]);
  assert.ok(await button(page, 'Save hole 2').isDisabled());

  await button(page, 'Ana, other strokes').tap();
  await snap(page, 'scoring-pad');
  await key(page, '11').tap();
  await page.reload();
  await onHole(page, 2);
  await button(page, 'Ana, other strokes: 11').waitFor();
  await see(page, '16 (+8)');
});

test('the tap straight after a finger’s swipe counts, and a drag that scrolls enters nothing', async () => {
  const { open } = await playing((ana) => ({ players: [ana, ...GUESTS] }), { viewport: { width: 320, height: 568 } });
  const page = await open();
  const finger = await fingerOn(page);
  const stats = button(page, 'Ana’s putts and stats');
  const { x, y } = await stats.boundingBox();
  await finger.swipe({ x: x + 20, y: y + 80 }, { right: -200 });
  await onHole(page, 2);
  await stats.tap();
  await key(page, 'Ana, putts 2').waitFor();

  await finger.swipe({ x: 90, y: y + 180 }, { down: -150 });
  await eventually(async () => assert.ok((await stats.boundingBox()).y < y));
  assert.ok(await button(page, 'Save hole 2').isDisabled());
});

test('starting on 10, hole 1 follows 18, and Finish is offered after hole 9', async () => {
  const { round, open } = await playing(() => ({ startHole: 10 }));
  await round.score(holesFrom(10, 17));
  const page = await open();
  await saveHole(page, 18, round.parOf(18));
  await onHole(page, 1);
  await see(page, 'Thru 9');
  assert.equal(await button(page, 'Finish round').count(), 0);

  await round.score(holesFrom(1, 8));
  // Clicked, since a script's tap on the button that it has just tapped would be half of a double tap.
  await button(page, 'Go to hole 9').click();
  await saveHole(page, 9, round.parOf(9));
  await button(page, 'Finish round').click();
  await eventually(async () => assert.equal((await round.live()).status, 'completed'));
});

test('a match from the 10th, two up after hole 17, is two up with ten to play', async () => {
  const small = { viewport: { width: 320, height: 568 } };
  const { round, open } = await playing((ana) => ({ mode: 'fourball', startHole: 10, players: [ana, 'Ben'] }), small);
  await round.score([10, 11], [-1, 2]);
  await round.score(holesFrom(12, 17));
  const page = await open();
  await onHole(page, 18);
  await snap(page, 'scoring-small');
  await button(page, 'Ana 2 up. 10 to play').tap();
  await page.getByRole('img', { name: 'Hole 11: won by Ana' }).waitFor();
  await snap(page, 'scoring-small-card');
});

test('on 18, a 6 on hole 4 is changed to 5 from the full card, and we are back on 18 a stroke better', async () => {
  const { round, open } = await playing();
  await round.score(holesFrom(1, 17));
  await round.score([4], [1]);
  const page = await open();
  await onHole(page, 18);
  const { gross } = (await round.live()).players[0];
  await see(page, `${gross} (+1)`);

  await button(page, 'Full card').tap();
  await button(page, /^Hole 4, Par 5.* Ana 6, bogey/).tap();
  await saveHole(page, 4, 5);
  await onHole(page, 18);
  await see(page, `${gross - 1} (E)`);
});

test('correcting hole 6’s par rescores this round and no earlier one, and a repeated index is refused', async () => {
  const { ana, round, open } = await playing();
  const earlier = await teeOff(ana);
  await Promise.all([earlier, round].map((each) => each.score(holesFrom(1, 6))));
  assert.equal(round.parOf(6), 4);
  const page = await open();
  await openFromMenu(page, 'Correct the card');
  await see(page, 'Keep for next time');
  await snap(page, 'scoring-tee');
  await page.getByRole('button', { name: 'Pars and stroke indexes' }).tap();

  const index = field(page, 'Hole 6 stroke index');
  const printed = await index.inputValue();
  await field(page, 'Hole 6 par').fill('5');
  await index.fill('1');
  await button(page, 'Save card').tap();
  await see(page, /repeats hole 5/);
  await index.fill(printed);
  // A script types so fast that another tap here would be half of a double tap.
  await button(page, 'Save card').click();
  await see(page, 'This round has been scored again');
  await button(page, 'Back').tap();

  await see(page, '(−1)');
  await eventually(async () => assert.equal((await round.live()).players[0].toPar, -1));
  assert.equal((await earlier.live()).players[0].toPar, 0);
  await eventually(async () => {
    const { teeSets } = await ana.get(`/courses/${round.courseId}`);
    assert.deepEqual(
      teeSets.filter((tee) => tee.own).map((tee) => tee.holes[5].par),
      [5],
    );
  });
});

test('two phones with no signal disagree; both see who entered what, and one tap settles it', async () => {
  const [ana, ben] = await Promise.all([server.makeGolfer('Ana'), server.makeGolfer('Ben')]);
  await server.makeFriends(ana, ben);
  const round = await teeOff(ana, { players: [ana, ben] });
  const [hers, his] = await Promise.all([ana, ben].map((golfer) => openPhone({ golfer, path: round.path })));
  await Promise.all([hers, his].map(loseSignal));
  await saveHole(hers, 1, 5, 'Ben');
  await button(his, 'Ben’s putts and stats').tap();
  await key(his, 'Ben, putts 3').tap();
  await saveHole(his, 1, 6, 'Ben');

  await hers.context().setOffline(false);
  await serverHas(round, [[], [5]]);
  await his.context().setOffline(false);
  await button(his, 'Open hole 1').tap();
  await button(his, '5, entered by Ana').waitFor();
  await button(his, '6, entered by you').waitFor();
  await snap(his, 'scoring-clash');

  await button(hers, 'Full card').tap();
  await button(hers, '5, entered by you').waitFor();
  await snap(hers, 'scoring-clash-card');
  await button(hers, '6, entered by Ben').tap();
  await serverHas(round, [[], [6]]);
  const { clash, putts } = (await round.live()).players[1].holes[0];
  assert.deepEqual({ clash, putts }, { clash: null, putts: 3 });
});

test('in a group round a phone keeps its own card, players come and go, and only that card finishes', async () => {
  const [ana, ben] = await Promise.all([server.makeGolfer('Ana'), server.makeGolfer('Ben')]);
  await server.makeFriends(ana, ben);
  const players = [ana, ...GUESTS.slice(1), 'Eve', { userId: ben.id, card: 2 }, { guestName: 'Fay', card: 2 }];
  const round = await teeOff(ana, { mode: 'group', game: 'stableford', players });
  await round.score([1, 2, 3], [0, 2, -1, 1, 1, 0]);

  const owner = await openPhone({ golfer: ana, path: round.path });
  await onHole(owner, 4);
  await snap(owner, 'scoring-group');
  await key(owner, 'Card 2').tap();
  await key(owner, 'Fay, strokes 5').waitFor();
  await button(owner, 'Full card').tap();
  await see(owner, 'Tap a hole to change it.');
  await snap(owner, 'scoring-group-card');

  const page = await openPhone({ golfer: ben, path: round.path });
  await key(page, 'Fay, strokes 5').waitFor();
  assert.equal(await key(page, 'Ana, strokes 5').or(key(page, 'Card 1')).count(), 0);
  await openFromMenu(page, 'Players and tees');
  await button(page, 'Fay leaves').tap();
  await button(page, 'Add a player from hole 4').tap();
  await key(page, 'Guest').tap();
  await field(page, 'Guest’s name').fill('Gus');
  await button(page, 'Add guest').tap();
  await see(page, 'Joined on 4');
  await snap(page, 'scoring-players');
  await button(page, 'Back').tap();
  await saveHole(page, 4, 6, 'Gus');
  assert.equal(await key(page, 'Fay, strokes 5').count(), 0);

  await openFromMenu(page, 'Finish this card');
  await button(page, 'Finish').tap();
  await eventually(async () => {
    const finished = (await round.live()).players.filter((player) => player.finished);
    assert.deepEqual(
      finished.map(({ name, thru }) => `${name} ${thru}`),
      ['Ben 3', 'Fay 3', 'Gus 1'],
    );
  });
});

test('a tournament flight scores on the same screen, a tap from the leaderboard', async () => {
  const { ana, round: casual } = await playing();
  const { courseId, teeSetId } = casual;
  const event = await ana.post('/tournaments', {
    name: 'Sample Cup',
    courseId,
    teeSetId,
    date: '2027-06-05',
    format: 'stroke',
  });
  const { items } = await ana.post(`/tournaments/${event.id}/entries`, { players: [{ name: 'Ben' }, { name: 'Cy' }] });
  const flight = await teeOff(ana, {
    mode: 'tournament',
    tournamentId: event.id,
    players: items.map(({ id }) => ({ entryId: id })),
  });

  const page = await openPhone({ golfer: ana, path: flight.path });
  await key(page, 'Cy, strokes 3').tap();
  await saveHole(page, 1, 5, 'Ben');
  await button(page, 'Thru 1. Leaderboard').tap();
  await see(page, 'Sample Cup');
  await serverHas(flight, [[5], [3]]);
});

test('the keys and Save stay where they are when the signal goes', async () => {
  const page = await (await playing()).open();
  const places = () =>
    Promise.all([key(page, 'Ana, strokes 4'), button(page, 'Save hole 1')].map((control) => control.boundingBox()));
  await onHole(page, 1);
  const withSignal = await places();
  await loseSignal(page);
  await see(page, 'You’re offline');
  assert.deepEqual(await places(), withSignal);
});

test('with four players on a small phone, a clash is found and settled without scrolling', async () => {
  const [ana, ben] = [await server.makeGolfer('Ana'), await server.makeGolfer('Ben')];
  await server.makeFriends(ana, ben);
  const round = await teeOff(ana, { players: [ana, ben, 'Cho', 'Dee'], mode: 'fourball' });
  await round.score([1]);
  await round.score([1], [null, null, null, 2], ben);
  const page = await openPhone({ golfer: ana, path: round.path, viewport: { width: 360, height: 640 } });
  for (const name of ['Open hole 1', '6, entered by Ben']) {
    const { x, y, width, height } = await button(page, name).boundingBox();
    await snap(page, `scoring-clash-${name.split(/\W/)[0]}`);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await button(page, '6, entered by Ben').waitFor({ state: 'hidden' });
  await page.getByRole('radio', { name: 'Dee, strokes 6', checked: true }).waitFor();
});
