import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCard } from '../../src/round/card.js';
import { historyStatus, holeAfterSaving } from '../../src/round/cardProgress.js';
import { applyAction } from '../../src/round/roundActions.js';
import { OWNER, play, roundOf, scoreHole } from '../support/rounds.js';

const fours = (count, blanks = []) =>
  Array.from({ length: count }, (_, at) => (blanks.includes(at + 1) ? undefined : 4));

function afterSaving(round, number, playerId) {
  const card = buildCard(scoreHole(round, number, [{ playerId, strokes: 4 }]));
  return holeAfterSaving(card, card.players, { number, savedIds: [playerId], userId: OWNER });
}

test('filling in hole 3 from hole 13 goes back to 13, whoever has a blank on 4', () => {
  assert.equal(afterSaving(play(roundOf([{}, {}]), fours(12, [3]), fours(12, [4])), 3, 'p0'), 13);
  assert.equal(afterSaving(play(roundOf([{}, {}]), fours(12), fours(12, [3, 4])), 3, 'p1'), 13);
});

test('a partner’s card typed in afterwards, and a front nine played second, go hole by hole', () => {
  assert.equal(afterSaving(play(roundOf([{}, {}]), fours(18), fours(2)), 3, 'p1'), 4);
  assert.equal(afterSaving(play(roundOf([{}]), fours(18, [1, 2, 3, 4, 5, 6, 7, 8, 9])), 1, 'p0'), 2);
});

test('the round is finished when its last player leaves, and not before', () => {
  const leaves = (round, playerId) =>
    applyAction(round, { type: 'changePlayer', playerId, changes: { retired: true } }, OWNER);
  const alone = leaves(play(roundOf([{}, {}]), fours(5), fours(5)), 'p1');
  assert.deepEqual(
    [historyStatus(alone, OWNER), historyStatus(leaves(alone, 'p0'), OWNER)],
    ['in_progress', 'completed'],
  );
});

test('skins do not wait for guests whose marker has left, unless someone else was marking for them', () => {
  const skins = roundOf([{}, {}, { userId: 'ben', card: 2 }, { card: 2 }], { mode: 'group', game: 'skins' });
  function waitAfterBenLeaves(markerId) {
    const round = scoreHole(play(skins, [4, 3], [4, 4]), 1, [undefined, undefined, 4, 4], markerId);
    return buildCard(applyAction(round, { type: 'leave' }, 'ben')).games[0].waitingFor;
  }
  assert.equal(waitAfterBenLeaves('ben'), null);
  assert.deepEqual(waitAfterBenLeaves(OWNER), { number: 2, playerIds: ['p3'] });
});

test('moving a partner to another card can be sent twice, though it cannot then be taken back', () => {
  const move = (round, card) => applyAction(round, { type: 'changePlayer', playerId: 'p2', changes: { card } }, 'ben');
  const moved = move(roundOf([{}, { userId: 'ben', card: 2 }, { card: 2 }], { mode: 'group' }), 1);
  assert.equal(move(moved, 1), moved);
  assert.throws(() => move(moved, 2), /only your own card/);
});
