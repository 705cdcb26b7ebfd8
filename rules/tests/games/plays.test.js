import assert from 'node:assert/strict';
import { test } from 'node:test';
import { submitProblem } from '../../src/handicap/submission.js';
import { buildCard } from '../../src/round/card.js';
import { applyAction } from '../../src/round/roundActions.js';
import { gameOf, resultOf, scoresIn } from '../support/games.js';
import { firstLine, handicapsIn, OWNER, PARS, play, scoreHole, teeOf } from '../support/rounds.js';

const act = (round, type, action, userId = OWNER) => applyAction(round, { type, ...action }, userId);

/** Each team is a list of indexes, and has a card of its own. */
const teams = (...indexes) =>
  indexes.flatMap((team, i) => team.map((index) => ({ index, side: 'ABC'[i], card: i + 1 })));
const PAIRS = teams([0, 0], [0, 0]);
const places = (round) => resultOf(round).rows.map(({ playerIds, position }) => [playerIds[0], position]);

test('each format starts on its own allowance', () => {
  const allowance = (game, size, setup) =>
    gameOf(game, teams(Array(size).fill(0), Array(size).fill(0)), { allowance: null, ...setup }).allowance;
  const bestOf = (game, size) =>
    [...Array(size).keys()].map((i) => allowance(game, size, { options: { count: i + 1 } }));
  assert.deepEqual(bestOf('stableford', 4), [75, 85, 100, 100]);
  assert.deepEqual(bestOf('parBogey', 4), [75, 80, 90, 100]);
  assert.deepEqual(bestOf('match', 3), [70, 85, 100]);
  assert.deepEqual(
    ['stroke', 'nassau', 'highLow', 'quota'].map((game) => allowance(game, 2)),
    [85, 90, 100, 100],
  );
  assert.deepEqual(
    ['aggregate', 'shamble'].map((way) => allowance('stroke', 2, { play: way })),
    [100, 75],
  );
});

test('best 2 of 4 adds the two lowest, and a hole with too few is a no-return', () => {
  const round = play(gameOf('stroke', teams([0, 0, 0, 0])), [3], [4], [9], [null]);
  assert.deepEqual(scoresIn(round), [-1]);
  assert.deepEqual(places(scoreHole(round, 2, [4, null, null, null])), [['p0', null]]);
});

test('aggregate counts every ball, and waits for a blank', () => {
  const round = play(gameOf('match', PAIRS, { play: 'aggregate' }), [4, 3], [undefined, 8], [4, 4], [4, 4]);
  assert.deepEqual([scoresIn(round), resultOf(round).openHoles], [[-1, 1], [{ number: 1, playerIds: ['p1'] }]]);
});

test('a plus-three and a 14 play greensomes off 4, and 5 up after 14 is 5&4 whatever follows', () => {
  assert.deepEqual(handicapsIn(gameOf('stroke', teams([14, -3]), { play: 'greensomes' })), [4, 4]);
  const winners = PARS.map((par, i) => par + (i < 9 ? 0 : i < 14 ? -1 : 1));
  assert.equal(buildCard(play(gameOf('match', PAIRS, { play: 'greensomes' }), winners, [], PARS)).match.result, '5&4');
});

test('one ball is scored on the round’s tee, and its side adds half a partner’s higher par', () => {
  const red = teeOf({ id: 'red', pars: PARS.with(0, 5).with(1, 5), courseRating: 74 });
  const setup = { play: 'foursomes', allowance: null, teeSetId: 'white' };
  const line = firstLine(play(gameOf('stroke', [{ index: 10, tee: red }, { index: 10 }], setup), [4]));
  assert.deepEqual([line.playingHandicap, line.toPar], [11, 0]);
});

test('a score for either partner is the side’s, so a second one corrects it or clashes with it', () => {
  const round = play(gameOf('stroke', [{}, { userId: 'partner' }], { play: 'scramble' }), [4]);
  assert.equal(firstLine(scoreHole(round, 1, [undefined, 5])).gross, 5);
  assert.equal(firstLine(scoreHole(round, 1, [undefined, 5], 'partner')).holes[0].clash.length, 2);
  assert.throws(() => act(round, 'changePlayer', { playerId: 'p0', changes: { side: 'B' } }), /once they have scores/);
});

test('a scramble team with no scores is last and unranked, and level after nine leads +3 after three', () => {
  const round = gameOf('stroke', teams([0, 0], [0, 0], [0, 0]), { play: 'scramble' });
  const played = play(round, Array(9), [], [5, 5, 4], [], PARS.slice(0, 9));
  assert.deepEqual(places(played), [
    ['p4', '1'],
    ['p2', '2'],
    ['p0', null],
  ]);
});

test('a scramble team keeps its holes and handicap when its marker’s account goes after nine', () => {
  const players = [{ index: 8 }, { index: 20, userId: 'partner' }];
  const left = act(play(gameOf('stroke', players, { play: 'scramble' }), PARS.slice(0, 9)), 'leave');
  const { playingHandicap, gross } = buildCard(left).players[1];
  assert.deepEqual([playingHandicap, gross, places(left)], [6, 36, [['p0', '1']]]);
});

test('one ball shares a card only with games between the same sides, or that need no scores', () => {
  const withGame = (terms, way = 'scramble') => gameOf('stroke', PAIRS, { play: way, sideGames: [terms] });
  assert.equal(resultOf(withGame({ game: 'nassau' }), 1).play, 'scramble');
  assert.equal(resultOf(withGame({ game: 'nearestPin' }), 1).sides.length, 4);
  assert.throws(() => withGame({ game: 'wolf' }), /same sides/);
  assert.throws(
    () =>
      withGame({
        game: 'match',
        sides: [
          ['p0', 'p2'],
          ['p1', 'p3'],
        ],
      }),
    /same sides/,
  );
  assert.throws(() => withGame({ game: 'match', play: 'foursomes' }, 'betterBall'), /round’s own play/);
});

test('a shamble never counts for a handicap', () => {
  const round = act(play(gameOf('stableford', teams([0, 0]), { play: 'shamble' }), PARS, PARS), 'finish');
  assert.equal(submitProblem(firstLine(round)).code, 'shared_play');
});

test('maximum score caps a blow-up, a pick-up and a hole not played, and leaves the card’s gross alone', () => {
  const round = (options) => play(gameOf('maximumScore', [{ index: 1 }, {}], { options }), [12, 4, 3], [4, null]);
  assert.deepEqual([scoresIn(round()), firstLine(round()).gross], [[3, 2], 19]);
  assert.deepEqual(scoresIn(round({ cap: 'twicePar' })), [4, 4]);
  assert.deepEqual(scoresIn(act(round({ cap: 'fixed', most: 10 }), 'finish')), [6, 13]);
});

test('a net four under par is 6 Stableford points, and modified Stableford can go below nothing', () => {
  assert.deepEqual(scoresIn(play(gameOf('stableford', [{ index: 36 }]), [2])), [6]);
  assert.deepEqual(scoresIn(play(gameOf('modifiedStableford', 1), [3, 9, null])), [-4]);
});

test('quota is ranked mid-round on its share of the holes played', () => {
  const round = play(gameOf('quota', [{ index: 3 }, { index: 21 }]), PARS, [4, 5, 4]);
  assert.deepEqual(
    [scoresIn(round), places(round)[0]],
    [
      [0, 1],
      ['p1', '1'],
    ],
  );
});
