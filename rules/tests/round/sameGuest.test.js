import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildCard } from '../../src/round/card.js';
import { applyAction } from '../../src/round/roundActions.js';
import { OWNER, roundOf, scoreHole, teeOf } from '../support/rounds.js';

const merged = (round, playerIds = ['p1', 'p2'], userId = OWNER) =>
  applyAction(round, { type: 'mergeGuests', playerIds }, userId);
const joined = (round, id, joinHole) =>
  applyAction(round, { type: 'addPlayer', player: { id, guestName: 'Sam', tee: teeOf(), joinHole } }, OWNER);

function guestsScores(round) {
  const holes = buildCard(round)
    .players.slice(1)
    .flatMap((line) => line.holes);
  return new Set(holes.flatMap((hole) => (hole.clash ?? [hole]).map(({ strokes }) => `${strokes} on ${hole.number}`)));
}

test('a merged line shows every score that either had, and none that had been replaced', () => {
  const entry = fc.tuple(
    fc.integer({ min: 1, max: 3 }),
    fc.boolean(),
    fc.constantFrom(4, 5, 6, null, { cleared: true }),
  );
  const enter = (round, [number, isFirst, score]) =>
    scoreHole(round, number, isFirst ? [undefined, score] : [undefined, undefined, score]);
  const keepsAll = fc.property(fc.array(entry, { maxLength: 14 }), (entries) => {
    const round = entries.reduce(enter, roundOf([{}, {}, {}]));
    assert.equal(merged(round).players.length, 2);
    assert.deepEqual(guestsScores(merged(round)), guestsScores(round));
  });
  fc.assert(keepsAll, { seed: 7 });
});

test('the line that joined first stays, and merging or adding the guest again changes nothing', () => {
  const round = merged(joined(joined(roundOf([{}]), 'p1', 6), 'p2', 4));
  assert.deepEqual(
    round.players.map(({ id }) => id),
    ['p0', 'p2'],
  );
  assert.equal(merged(round, ['p2', 'p1']), round);
  assert.equal(joined(round, 'p1', 6), round);
});

test('a line that was made to leave as the double plays on, off the handicap that either had', () => {
  const leaves = { type: 'changePlayer', playerId: 'p1', changes: { retired: true } };
  const { retired, declaredIndex } = merged(applyAction(roundOf([{}, {}, { declaredIndex: 18 }]), leaves, OWNER))
    .players[1];
  assert.deepEqual([retired, declaredIndex], [false, 18]);
});

test('an account’s line is never merged, nor another card’s guests, nor any beside a day-old line', () => {
  const round = roundOf([{}, {}, {}, { userId: 'ben', card: 2 }], { mode: 'group' });
  assert.throws(() => merged(round, ['p0', 'p1']), /Only two guests/);
  assert.throws(() => merged(round, ['p1', 'nobody']), /not on this card/);
  assert.throws(() => merged(round, undefined, 'ben'), /your own card/);
  round.players[3].sealed = true;
  assert.throws(() => merged(round), /no longer change/);
});

test('a line that was once an account’s brings its index to a merge, and stays hidden from watchers', () => {
  const round = merged(roundOf([{}, {}, { index: 12, shown: false }]));
  const { courseHandicap, shown } = buildCard(round).players[1];
  assert.deepEqual([courseHandicap, shown], [12, false]);
});
