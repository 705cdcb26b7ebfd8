import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '../../src/common/arithmetic.js';
import { callsOffered, callText, topicOf } from '../../src/games/calls.js';
import { GAMES, PLAYS } from '../../src/games/games.js';
import { formatName, gamesFor, modeFor, playsFor, usualSides } from '../../src/games/offers.js';
import { optionsOf, stakeOf } from '../../src/games/options.js';
import { ballsOn } from '../../src/games/setup.js';
import { SIDE_LETTERS } from '../../src/games/sides.js';
import { gameWorking } from '../../src/games/working.js';
import { buildCard } from '../../src/round/card.js';
import { callOn, gameOf, resultOf } from '../support/games.js';
import { PARS, play, roundOf, scoreHole, teeOf } from '../support/rounds.js';

const RESULT_FIELDS = `allowance balances bets calls disputedHoles game holes id nextHoleWorth openHoles options play
  provisional rows sides stake strokes waitingFor`.split(/\s+/);
const ROW_FIELDS = ['netToPar', 'playerIds', 'points', 'position', 'score', 'status', 'thru', 'toPar'];

const nameOf = (id) => id;
const standing = ({ rows }) => rows.map(({ playerIds, position, score }) => [playerIds.join(), position, score]);

/** All that set-up offers to groups of these sizes. */
const FORMATS = [1, 2, 3, 4, 5, 8].flatMap((count) =>
  gamesFor(count).flatMap(({ game }) => playsFor(game, count).map((way) => ({ count, game, play: way.play }))),
);

const eighteen = (each) => fc.array(each, { minLength: 18, maxLength: 18 });
const anyPlayer = fc.record({
  index: fc.option(fc.integer({ min: -4, max: 40 })),
  tee: fc.constantFrom(teeOf(), teeOf({ id: 'red', pars: PARS.with(0, 5) })),
  strokes: eighteen(fc.constantFrom(3, 4, 4, 4, 5, 5, 6, 11, null)),
  blanks: fc.array(fc.nat(17), { maxLength: 1 }),
  end: fc.constantFrom({}, { finished: true }, { finished: true }, { retired: true }, { joinHole: 5 }),
});
const anyOption = ({ kind, choices, min, max, usual }) => {
  if (kind === 'choice') return fc.constantFrom(...choices.map(({ value }) => value));
  if (kind === 'number') return fc.integer({ min, max: Math.min(max, usual) });
  return { switch: fc.boolean(), stake: fc.option(fc.nat(99)) }[kind] ?? fc.constant(usual);
};

const anyRoundOf = (formats) =>
  fc.constantFrom(...formats).chain(({ count, ...format }) => {
    const sides = usualSides(format, [...Array(count).keys()]);
    const options = optionsOf({ ...format, sides, stake: 1 }).map((option) => [option.name, anyOption(option)]);
    return fc.record({
      format: fc.constant({ ...format, mode: modeFor({ ...format, sides }) }),
      sides: fc.constant(sides),
      players: fc.array(anyPlayer, { minLength: count, maxLength: count }),
      options: fc.record(Object.fromEntries(options)),
      stake: fc.integer({ min: 1, max: 999 }),
      layout: fc.constantFrom('all', 'all', 'front'),
      startHole: fc.integer({ min: 1, max: 9 }),
      picks: eighteen(fc.nat(9)),
      arrivals: fc.array(fc.nat(999), { minLength: 37, maxLength: 37 }),
    });
  });

/** The round before play, and each score and call of it as a function from a round to the next. */
function playedOut({ format, sides, players, picks, arrivals, ...setup }) {
  const placeOf = (at) => ({ side: SIDE_LETTERS[sides.findIndex((side) => side.includes(at))], card: 1 + (at >> 2) });
  const lines = players.map(({ index, tee }, at) => ({ index, tee, ...placeOf(at) }));
  const start = roundOf(lines, { ...format, ...setup, allowance: null });
  const empty = { ...start, players: start.players.map((line, at) => ({ ...line, ...players[at].end })) };
  const { order } = buildCard(empty);

  const scores = ballsOn(empty).flatMap(([line]) => {
    const { strokes, blanks } = players[empty.players.indexOf(line)];
    const isPlayed = (i) => !blanks.includes(i) && i >= order.indexOf(line.joinHole) && !(line.retired && i > 6);
    return order.flatMap((number, i) => {
      const enter = (round, taken = strokes[i]) =>
        scoreHole(round, number, [{ playerId: line.id, strokes: taken, pickedUp: !taken, putts: taken === 6 ? 3 : 2 }]);
      return isPlayed(i) ? enter : [];
    });
  });
  const card = buildCard(scores.reduce((round, enter) => enter(round), empty));
  const calls = order.flatMap((number, i) =>
    callsOffered(card, number, { nameOf }).flatMap(({ choices, asked }) => {
      const choice = choices[asked ? picks[i] % (choices.length + 1) : picks[i] + picks.at(-i)];
      return choice ? { number, call: choice.call, choices } : [];
    }),
  );
  // A press is offered only before its hole has scores.
  const presses = order.filter((_, i) => GAMES[format.game].calls?.press && picks[i] > 6);
  calls.push(...presses.map((number) => ({ number, call: { press: 'p0' }, choices: [] })));

  const callers = calls.map(({ number, call, choices }) => (round, isSlip) => {
    const slip = choices.findLast((choice) => topicOf(choice.call) === topicOf(call))?.call ?? call;
    return callOn(round, number, isSlip ? slip : call);
  });
  const entries = [...scores, ...callers];
  const arrivalOf = (enter) => arrivals[entries.indexOf(enter) % arrivals.length];
  return { empty, entries, shuffled: [...entries].sort((a, b) => arrivalOf(a) - arrivalOf(b)) };
}

const after = (round, entries, slip) => entries.reduce((entered, enter) => enter(entered, slip), round);

const outcomeOf = ({ games: [{ calls, ...result }], settlement }) => [
  result,
  calls.map(({ call }) => call),
  settlement,
];

function assertWellFormed(card) {
  const [result] = card.games;
  const game = GAMES[result.game];
  assert.deepEqual(Object.keys(result).sort(), RESULT_FIELDS);
  assert.deepEqual(JSON.parse(JSON.stringify(result)), result);
  assert.deepEqual(result.rows.flatMap((row) => row.playerIds).sort(), result.sides.flat().sort());
  for (const row of result.rows) assert.deepEqual(Object.keys(row).sort(), ROW_FIELDS);

  const rowTexts = [game.scoreText, ...game.columns.map(({ spoken }) => spoken)];
  const texts = [
    formatName(result),
    stakeOf(result).label,
    game.headline?.(result, nameOf) ?? '',
    ...result.rows.flatMap((row) => rowTexts.map((text) => text(row))),
    ...result.calls.map(({ call }) => callText(result, call, nameOf)),
    ...card.order.flatMap((number) => callsOffered(card, number, { nameOf }).map(({ prompt }) => prompt)),
    ...gameWorking(card, result).flatMap(({ cells }) =>
      cells.flatMap(({ figure, points }) => [figure ?? '', points ?? '']),
    ),
  ];
  assert.doesNotMatch(texts.map(String).join(), /NaN|undefined|null|Infinity/);
}

function assertSettles({ balances, settlement }) {
  assert.equal(sum(Object.values(balances)), 0);
  for (const [id, balance] of Object.entries(balances)) {
    const flow = (end) => sum(settlement.filter((payment) => payment[end] === id).map(({ amount }) => amount));
    assert.ok(Number.isInteger(balance));
    assert.equal(flow('toId') - flow('fromId'), balance);
  }
}

for (const [key, { name }] of Object.entries({ ...GAMES, ...PLAYS })) {
  test(`${name} settles to zero on any card, whatever the order of arrival and after any correction`, () => {
    const formats = FORMATS.filter((format) => format.game === key || format.play === key);
    const property = fc.property(fc.noBias(anyRoundOf(formats)), (given) => {
      const { empty, entries, shuffled } = playedOut(given);
      const card = buildCard(after(empty, entries));
      assertWellFormed(card);
      assertSettles(card);
      assert.deepEqual(outcomeOf(buildCard(after(empty, shuffled))), outcomeOf(card));
      const withSlips = after(empty, shuffled.slice(0, 20), 9);
      assert.deepEqual(outcomeOf(buildCard(after(withSlips, entries))), outcomeOf(card));
      assertSettles(buildCard(withSlips));
    });
    fc.assert(property, { seed: 1, numRuns: 8, endOnFailure: true });
  });
}

test('a result gives each side its place and its score in the game’s own terms', () => {
  const standingIn = (game) => standing(resultOf(play(gameOf(game, 2), [5, 4, 4], [4, 4, 2])));
  const scores = (winner, loser) => [
    ['p1', '1', winner],
    ['p0', '2', loser],
  ];
  assert.deepEqual(standingIn('stroke'), scores(-1, 2));
  assert.deepEqual(standingIn('stableford'), scores(7, 4));
  assert.deepEqual(standingIn('skins'), scores(3, 0));
  assert.deepEqual(standingIn('match'), scores(2, -2));
});

test('set-up offers what suits the players, the usual few first', () => {
  const offered = (count, where) => gamesFor(count, where).map(({ game }) => game);
  const usual = (count, where) => gamesFor(count, where).flatMap((offer) => (offer.usual ? offer.game : []));
  assert.deepEqual(usual(1), ['stroke', 'stableford']);
  assert.deepEqual(usual(2), ['stroke', 'stableford', 'match', 'nassau', 'skins']);
  assert.deepEqual(offered(3).slice(0, 5), ['stroke', 'stableford', 'skins', 'wolf', 'ninePoint']);
  assert.deepEqual(usual(4, { roundPlay: null }), ['nassau', 'skins', 'wolf', 'nearestPin']);
  assert.ok(offered(1).every((game) => GAMES[game].field));
  assert.ok(!offered(3).includes('vegas') && !offered(4).includes('ninePoint'));
  assert.deepEqual(usual(4, { roundPlay: 'scramble' }), ['nassau', 'skins', 'nearestPin']);
});
