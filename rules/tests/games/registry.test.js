import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '../../src/common/arithmetic.js';
import { GAMES, GAMES_BY_MODE, PLAYS } from '../../src/games/games.js';
import { buildCard } from '../../src/round/card.js';
import { PARS, play, roundOf, teeOf } from '../support/rounds.js';

const RESULT_FIELDS =
  `allowance balances bets disputedHoles game holes id nextHoleWorth openHoles options play provisional
  rows sides strokes waitingFor`.split(/\s+/);
const ROW_FIELDS = ['netToPar', 'playerIds', 'points', 'position', 'score', 'status', 'thru', 'toPar'];

const standing = ({ rows }) => rows.map(({ playerIds, position, score }) => [playerIds.join(), position, score]);

const anyPlayer = fc.record({
  index: fc.option(fc.integer({ min: -4, max: 40 })),
  tee: fc.constantFrom(teeOf(), teeOf({ id: 'red', pars: PARS.with(0, 5) })),
  strokes: fc.array(fc.constantFrom(3, 4, 4, 5, 5, 6, null, undefined), { maxLength: 18, size: 'max' }),
  end: fc.constantFrom({}, {}, { finished: true }, { retired: true }, { joinHole: 5 }),
});
const anyRound = fc.record({
  players: fc.array(anyPlayer, { minLength: 2, maxLength: 4 }),
  layout: fc.constantFrom('all', 'front'),
  startHole: fc.integer({ min: 1, max: 9 }),
});

for (const [mode, games] of Object.entries(GAMES_BY_MODE)) {
  for (const game of games) {
    test(`${GAMES[game].name} in ${mode} mode has a result of the one shape, whatever is on the card`, () => {
      const property = fc.property(anyRound, ({ players, ...holes }) => {
        const round = play(roundOf(players, { mode, game, ...holes }), ...players.map(({ strokes }) => strokes));
        const lines = round.players.map((line, at) => ({ ...line, ...players[at].end }));
        const [result] = buildCard({ ...round, players: lines }).games;

        assert.deepEqual(Object.keys(result).sort(), RESULT_FIELDS);
        assert.deepEqual(JSON.parse(JSON.stringify(result)), result);
        assert.deepEqual(result.rows.flatMap((row) => row.playerIds).sort(), result.sides.flat().sort());
        assert.equal(sum(Object.values(result.balances)), 0);
        for (const row of result.rows) {
          assert.deepEqual(Object.keys(row).sort(), ROW_FIELDS);
          const texts = [GAMES[game].scoreText, ...GAMES[game].columns.map(({ spoken }) => spoken)];
          assert.doesNotMatch(texts.map((text) => `${text(row)}`).join(), /NaN|undefined|null|Infinity/);
        }
      });
      fc.assert(property, { seed: 1, numRuns: 25 });
    });
  }
}

test('a result gives each side its place and its score in the game’s own terms', () => {
  const after = (setup) => standing(buildCard(play(roundOf([{}, {}], setup), [5, 4, 4], [4, 4, 2])).games[0]);
  const scores = (winner, loser) => [
    ['p1', '1', winner],
    ['p0', '2', loser],
  ];
  assert.deepEqual(after({ mode: 'group', game: 'stroke' }), scores(-1, 2));
  assert.deepEqual(after({ mode: 'group', game: 'stableford' }), scores(7, 4));
  assert.deepEqual(after({ mode: 'group', game: 'skins' }), scores(3, 0));
  assert.deepEqual(after({ mode: 'fourball', game: 'match' }), scores(2, -2));
});

test('a side game has its own players and strokes, and leaves the card’s alone', () => {
  const players = [2, 10, 11].map((index) => ({ index }));
  const round = play(roundOf(players, { mode: 'group' }), [3, 3], [5, 5], [5, 5]);
  const sideGames = [{ id: 'side', game: 'skins', play: null, allowance: 100, sides: [['p1'], ['p2']] }];
  const card = buildCard({ ...round, sideGames });
  assert.deepEqual(card.players, buildCard(round).players);
  assert.deepEqual(card.games[1].strokes, { p1: 0, p2: 1 });
  assert.deepEqual(standing(card.games[1])[0], ['p2', '1', 1]);
});

test('a game takes its sides’ scores from whichever play it is given', (t) => {
  PLAYS.everyBall = { ...PLAYS.betterBall, ballsCounted: (sideSize) => sideSize };
  t.after(() => delete PLAYS.everyBall);
  function leaderIn(game) {
    const round = play(roundOf([{}, {}, {}, {}], { mode: 'fourball', game }), [3], [8], [4], [4]);
    return standing(buildCard({ ...round, play: 'everyBall' }).games[0])[0];
  }
  assert.deepEqual(leaderIn('stroke'), ['p2,p3', '1', 0]);
  assert.deepEqual(leaderIn('stableford'), ['p2,p3', '1', 4]);
  assert.deepEqual(leaderIn('match'), ['p2,p3', '1', 1]);
});
