import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GAMES } from '../../src/games/games.js';
import { buildCard } from '../../src/round/card.js';
import { applyAction } from '../../src/round/roundActions.js';
import { boardScore } from '../../src/tournaments/leaderboard.js';
import { prizeList } from '../../src/tournaments/prizes.js';
import { firstLine, handicapsIn, OWNER, PARS, play, roundOf } from '../support/rounds.js';

const parBogey = (players, setup) => roundOf(players, { game: 'parBogey', ...setup });
const standing = (round) => buildCard(round).games[0].rows.map(GAMES.parBogey.scoreText);

test('a hole is won, halved or lost against net par, by however much', () => {
  const round = play(parBogey([{ index: 18 }]), [2, 4, 4, 7, 11, null]);
  assert.deepEqual(
    firstLine(round).holes.map((hole) => hole.points),
    [1, 1, 0, -1, -1, -1],
  );
  assert.deepEqual(standing(round), ['1 down']);
});

test('a four-ball plays off 90%, and loses a hole only when neither partner makes a net par', () => {
  const fourball = { mode: 'fourball', allowance: undefined };
  assert.deepEqual(handicapsIn(parBogey([{ index: 20 }, { index: 10 }], fourball)), [18, 9]);
  const round = play(parBogey([{}, {}, {}, {}], fourball), [3, 6], [7, 4], [3, null], [4, null]);
  assert.deepEqual(standing(round), ['1 up', 'All square']);
});

test('holes that a golfer leaves unplayed are lost', () => {
  const round = play(parBogey([{}, {}], { mode: 'group' }), PARS, PARS.with(0, 3).slice(0, 15));
  assert.deepEqual(standing(applyAction(round, { type: 'finish' }, OWNER)), ['All square', '2 down']);
});

test('countback goes to more holes up over the last nine', () => {
  const rowOf = (name, strokes) => ({
    name,
    ...boardScore('playing', firstLine(play(parBogey([{}]), strokes)), 'parBogey'),
  });
  const [first] = prizeList([rowOf('Early eagle', PARS.with(0, 2)), rowOf('Late birdie', PARS.with(9, 3))]);
  assert.deepEqual([first.name, first.points, first.decidedBy], ['Late birdie', 1, 'last9']);
});
