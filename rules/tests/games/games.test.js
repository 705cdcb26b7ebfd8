import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchStanding } from '../../src/games/matchPlay.js';
import { rankBoard } from '../../src/games/ranking.js';
import { buildCard } from '../../src/round/card.js';
import { applyAction } from '../../src/round/roundActions.js';
import { holeStats } from '../../src/round/stats.js';
import { boardToPar } from '../../src/tournaments/leaderboard.js';
import { handicapsIn, OWNER, PARS, play, roundOf, scoreHole, teeOf } from '../support/rounds.js';

const fourball = (players, setup) => roundOf(players, { mode: 'fourball', allowance: undefined, ...setup });
const skins = (players) => roundOf(players, { mode: 'group', game: 'skins' });
const fours = (holes) => Array(holes).fill(4);

test('a four-ball match plays off 90% of each gap, and a singles match off all of it', () => {
  assert.deepEqual(handicapsIn(fourball([10, 18, 27, 39].map((index) => ({ index })))), [0, 7, 15, 26]);
  assert.deepEqual(handicapsIn(fourball([10, 18].map((index) => ({ index })))), [0, 8]);
});

test('a higher par adds its difference in a match and a net total, but not to a to-par figure', () => {
  const longer = teeOf({ id: 'red', pars: [5, ...PARS.slice(1)], courseRating: 73 });
  const players = [{ index: 10 }, { index: 10, tee: longer }];
  assert.deepEqual(handicapsIn(fourball(players)), [0, 1]);

  const [, onRed] = buildCard(play(roundOf(players), PARS, [5, ...PARS.slice(1)])).players;
  assert.deepEqual([onRed.gross, onRed.net, onRed.netToPar], [73, 62, -10]);
});

test('a match from the 10th, two up after hole 17, has ten to play', () => {
  const { match, order } = buildCard(play(fourball([{}, {}], { startHole: 10 }), [3, 3, ...fours(6)], fours(8)));
  assert.deepEqual(match, { leader: 'A', up: 2, thru: 8, result: null });
  assert.deepEqual(order.slice(8, 10), [18, 1]);
});

test('a match is dormie, then won 3&2, and later holes change nothing', () => {
  const standingAfter = (a) => matchStanding(buildCard(play(fourball([{}, {}]), a, fours(18))).match, 18);
  assert.equal(standingAfter([4]), 'All square');
  assert.equal(standingAfter([3, 3, 3, ...fours(12)]), '3 up, dormie');
  assert.equal(standingAfter([3, 3, 3, ...fours(13), 9, 9]), '3&2');
  assert.equal(standingAfter([...fours(17), 5]), '1 up');
  assert.equal(standingAfter(fours(18)), 'Halved');
});

test('the better ball decides the hole; a side that picks up loses it, and both picking up halve it', () => {
  const card = buildCard(
    play(fourball([{}, {}, {}, {}]), [7, null, null], [4, null, null], [5, 9, null], [null, 9, null]),
  );
  assert.deepEqual(
    card.matchHoles.map((hole) => hole.winner),
    ['A', 'B', null],
  );
});

test('a hole waits for the partner of a player who picked up', () => {
  assert.equal(buildCard(scoreHole(fourball([{}, {}, {}]), 1, [null, undefined, 5])).match.thru, 0);
});

test("four-ball Stableford adds up each side's better points", () => {
  const { sides } = buildCard(
    play(fourball([{}, {}, {}, {}], { game: 'stableford' }), [3, 6], [5, 4], [4, null], [4, null]),
  );
  assert.deepEqual(sides, [
    { side: 'A', thru: 2, net: 7, netToPar: -1, points: 5 },
    { side: 'B', thru: 2, net: null, netToPar: null, points: 2 },
  ]);
});

test('tied skins carry over, and wait for a card that is still on the hole', () => {
  const round = play(skins([{}, {}, { card: 2 }]), [4, 4, 2, 4], [4, 4, 3, 5], [5, 4, null]);
  const { won, holes, nextHoleWorth } = buildCard(round).skins;
  assert.deepEqual([won, holes.length, nextHoleWorth], [{ p0: 3 }, 3, 1]);
});

test("a late joiner changes nobody's strokes, and one who leaves holds nobody up", () => {
  let round = play(skins([{ index: 10 }, { index: 14 }]), [3], [6]);
  const player = { id: 'p2', guestName: 'Sample Late', declaredIndex: 8, tee: teeOf(), joinHole: 2 };
  round = applyAction(round, { type: 'addPlayer', player }, OWNER);
  assert.deepEqual(handicapsIn(round), [0, 4, -2]);

  round = applyAction(round, { type: 'changePlayer', playerId: 'p1', changes: { retired: true } }, OWNER);
  assert.deepEqual(buildCard(scoreHole(round, 2, [5, undefined, 4])).skins.won, { p0: 1, p2: 1 });
});

test('a card takes four, a side two, and a match needs both sides', () => {
  assert.throws(() => fourball(Array(5).fill({})), /up to 4 players/);
  assert.throws(() => fourball(Array(3).fill({ side: 'A' })), /up to 2 players/);
  assert.throws(() => fourball(Array(2).fill({ side: 'A' })), /each side/);
  assert.throws(() => roundOf([{}], { game: 'match' }), /only in a fourball or group/);
});

test('a board goes by score, holes played, then name, with those not started and withdrawn last', () => {
  const rows = [
    { name: 'Gone', toPar: -5, thru: 7, status: 'withdrawn' },
    { name: 'Waiting', toPar: 0, thru: 0 },
    { name: 'Zed', toPar: 1, thru: 9 },
    { name: 'Émile', toPar: 1, thru: 9 },
    { name: 'Further', toPar: 1, thru: 12 },
    { name: 'Last', toPar: 2, thru: 18 },
  ];
  assert.deepEqual(
    rankBoard(rows).map((row) => `${row.position} ${row.name}`),
    ['T1 Further', 'T1 Émile', 'T1 Zed', '4 Last', 'null Waiting', 'null Gone'],
  );
  assert.equal(boardToPar({ thru: 9, points: 20 }, 'stableford'), -2);
});

test('a stat that was not recorded stays out of its average', () => {
  const stats = holeStats([
    { par: 4, strokes: 4, putts: 1, fairway: 'miss', gir: false, penalties: null },
    { par: 3, strokes: 5, putts: null, fairway: 'na', gir: false, penalties: null },
  ]);
  assert.deepEqual(
    [stats.putts, stats.fairways],
    [
      { total: 1, holes: 1 },
      { total: 0, holes: 1 },
    ],
  );
  assert.deepEqual(
    [stats.scrambling, stats.penalties],
    [
      { total: 1, holes: 2 },
      { total: null, holes: 0 },
    ],
  );
});
