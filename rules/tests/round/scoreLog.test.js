import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scoreWarning, suggestedGir } from '../../src/round/holeScore.js';
import { applyAction } from '../../src/round/roundActions.js';
import { isOrganiser, lineOf, mayScoreFor, takesPart } from '../../src/round/roundRights.js';
import { countedAfterEach, hasScore, settleHole } from '../../src/round/scoreLog.js';
import { firstLine, OWNER, PARS, play, roundOf, scoreHole } from '../support/rounds.js';

const MARKER = 'marker';
const ORGANISER = 'organiser';
const shared = () => roundOf([{}, { userId: MARKER }]);
const flight = () =>
  roundOf([{}, { userId: MARKER }], { mode: 'tournament', tournamentId: 't', organiserId: ORGANISER });
const act = (round, type, userId = OWNER) => applyAction(round, { type }, userId);
const firstHole = (round) => firstLine(round).holes[0];

test('acceptance check 6: more putts than strokes is refused', () => {
  assert.throws(() => scoreHole(shared(), 1, [{ strokes: 3, putts: 4 }]), /Putts cannot be more than strokes/);
});

test('acceptance check 5: a par 3 has no fairway', () => {
  assert.throws(() => scoreHole(shared(), 3, [{ strokes: 3, fairway: 'hit' }]), /no fairway/);
  assert.equal(firstHole(scoreHole(shared(), 3, [3])).fairway, 'na');
});

test('a score with no room for a tee shot warns, and a green in regulation is suggested from the putts', () => {
  assert.deepEqual(
    [3, 4].map((strokes) => Boolean(scoreWarning({ strokes, putts: 2, penalties: 1 }))),
    [true, false],
  );
  assert.deepEqual(
    [2, 1, null].map((putts) => suggestedGir({ strokes: 4, putts }, 4)),
    [true, false, null],
  );
});

test('a 5 and a 6 from two phones are both kept; the first to arrive counts until someone picks', () => {
  const clashing = scoreHole(scoreHole(shared(), 7, [6], MARKER), 7, [5]);
  const { strokes, clash, writeIds } = firstHole(clashing);
  assert.deepEqual(
    [strokes, clash],
    [
      6,
      [
        { strokes: 6, authorId: MARKER },
        { strokes: 5, authorId: OWNER },
      ],
    ],
  );

  const settled = firstHole(scoreHole(clashing, 7, [{ strokes: 5, replaces: writeIds }], MARKER));
  assert.deepEqual([settled.strokes, settled.clash], [5, null]);
});

test("agreeing phones merge: the player's own stats first, blanks from the marker", () => {
  const marked = scoreHole(shared(), 1, [{ strokes: 5, putts: 3, fairway: 'hit' }], MARKER);
  const { putts, fairway, gir, clash } = firstHole(scoreHole(marked, 1, [{ strokes: 5, putts: 2 }]));
  assert.deepEqual([putts, fairway, gir, clash], [2, 'hit', null, null]);
});

test('an old write sent again, or arriving after its replacement, changes nothing', () => {
  const [old, newer] = [
    { strokes: 6, writeId: 'old', replaces: [] },
    { strokes: 5, replaces: ['old'] },
  ];
  for (const order of [
    [old, newer, old],
    [newer, old],
  ]) {
    const { strokes, clash } = firstHole(order.reduce((round, score) => scoreHole(round, 1, [score]), shared()));
    assert.deepEqual([strokes, clash], [5, null]);
  }
});

test('clearing removes the scores that it saw, and no other', () => {
  const scored = scoreHole(shared(), 1, [5]);
  const cleared = scoreHole(scored, 1, [{ cleared: true, replaces: firstHole(scored).writeIds }]);
  assert.equal(firstLine(cleared).thru, 0);
  assert.equal(firstHole(scoreHole(cleared, 1, [{ strokes: 4, replaces: [] }], MARKER)).strokes, 4);
});

test('a write to a submitted line is held and shown, and a withdrawal unlocks the line', () => {
  const late = scoreHole(act(act(play(shared(), PARS), 'finish'), 'submit'), 1, [9], MARKER);
  const [held] = firstLine(late).held;
  assert.deepEqual([firstLine(late).gross, held.strokes], [72, 9]);

  const replaces = [held.writeId, ...firstHole(late).writeIds];
  const accepted = firstLine(scoreHole(act(late, 'withdraw'), 1, [{ strokes: 9, replaces }]));
  assert.deepEqual([accepted.gross, accepted.held], [77, []]);
});

test("an organiser's 5 stands when a phone sends the 4 again", () => {
  const corrected = scoreHole(scoreHole(flight(), 1, [4], MARKER), 1, [5], ORGANISER);
  const line = firstLine(scoreHole(corrected, 1, [4], MARKER));
  assert.deepEqual([line.gross, line.holes[0].clash, line.held.length], [5, null, 1]);
});

test('a line that cannot be submitted says why', () => {
  assert.throws(() => act(play(shared(), PARS.slice(0, 16)), 'submit'), /Score holes 17, 18 first/);
  assert.throws(() => act(scoreHole(play(shared(), PARS), 7, [9], MARKER), 'submit'), /clash on hole 7/);
  assert.throws(() => act(play(shared(), PARS), 'submit'), /Finish the round/);
  assert.throws(() => act(roundOf([{}], { layout: 'front' }), 'submit'), /Only 18-hole rounds/);
});

test('nobody is not the organiser of a casual round, the owner of an ownerless one, or its guest', () => {
  const round = { ...roundOf([{}, { userId: null }]), ownerId: null };
  for (const nobody of [null, undefined]) {
    assert.deepEqual(
      [isOrganiser(round, nobody), takesPart(round, nobody), mayScoreFor(round, round.players[1], nobody)],
      [false, false, false],
    );
    assert.equal(lineOf(round, nobody), undefined);
    assert.throws(() => applyAction(round, { type: 'finish' }, nobody), /Only those playing/);
  }
});

test('a line has a score while one counts or is held, and none once it is cleared', () => {
  const scored = scoreHole(flight(), 1, [5]);
  const cleared = scoreHole(scored, 1, [{ cleared: true }]);
  const held = scoreHole({ ...cleared, eventFinished: true }, 2, [4]);
  assert.deepEqual(
    [flight(), scored, cleared, held].map(({ writes }) => hasScore(writes, 'p0')),
    [false, true, false, true],
  );
});

test('ten times the edits or clashes on a hole take about ten times the reading', () => {
  function readsOf(length, replaces) {
    let reads = 0;
    const counting = { get: (write, field) => (reads++, write[field]) };
    const write = (n) => ({
      writeId: `w${n}`,
      playerId: 'p0',
      number: 1,
      strokes: 3 + (n % 4),
      authorId: OWNER,
      replaces,
    });
    const writes = Array.from({ length }, (_, n) => new Proxy(write(n), counting));
    settleHole(writes, OWNER);
    countedAfterEach(writes);
    hasScore(writes, 'p0');
    return reads;
  }
  for (const replaces of [null, []]) assert.ok(readsOf(1000, replaces) < 11 * readsOf(100, replaces));
});
