import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildCard, withHoleRescored } from '../../src/round/card.js';
import { editedScore, enteredScore } from '../../src/round/holeScore.js';
import { applyAction } from '../../src/round/roundActions.js';
import { holeStats } from '../../src/round/stats.js';
import { firstLine, OWNER, PARS, roundOf, scoreHole, teeOf } from '../support/rounds.js';

const tapped = (par, ...taps) => taps.reduce((score, tap) => editedScore(score, tap, par), enteredScore(null, par));

test('the green in regulation follows the strokes and putts', () => {
  assert.equal(tapped(4, { strokes: 4 }).gir, null);
  assert.equal(tapped(4, { strokes: 4 }, { putts: 2 }).gir, true);
  assert.equal(tapped(4, { strokes: 4 }, { putts: 2 }, { strokes: 5 }).gir, false);
  assert.equal(tapped(4, { strokes: 4 }, { putts: 2 }, { putts: null }).gir, null);
});

test('a green marked as missed stays missed after two putts from the fringe', () => {
  assert.equal(tapped(4, { gir: false }, { strokes: 4 }, { putts: 2 }).gir, false);
});

test('a green that the golfer set stays, even where the strokes once said the same', () => {
  assert.equal(tapped(4, { gir: false }, { strokes: 5 }, { putts: 2 }, { strokes: 4 }).gir, false);
});

test('a green that the golfer never set follows a corrected par', () => {
  const onParFive = (...taps) => {
    const round = scoreHole(roundOf([{}]), 1, [tapped(4, ...taps)]);
    const { holes } = firstLine(
      applyAction(round, { type: 'changeTee', tee: teeOf({ pars: PARS.with(0, 5) }) }, OWNER),
    );
    return [holes[0].gir, holeStats(holes).scrambling.holes];
  };
  assert.deepEqual(onParFive({ strokes: 5 }, { putts: 2 }), [true, 0]);
  assert.deepEqual(onParFive({ gir: false }, { strokes: 5 }, { putts: 2 }), [false, 1]);
});

test('a hole whose par is corrected from 3 to 4 has a fairway to record', () => {
  assert.equal(enteredScore(tapped(3, { strokes: 4 }), 4).fairway, null);
  assert.equal(enteredScore({ strokes: 4, fairway: 'hit' }, 3).fairway, 'na');
});

test('rescoring just the hole that was saved gives the card that working it all out again would', () => {
  const setups = [
    { mode: 'individual', game: 'stableford' },
    { mode: 'fourball', game: 'match', startHole: 3 },
    { mode: 'fourball', game: 'stroke' },
    { mode: 'group', game: 'skins' },
  ];
  const write = fc.record({
    playerId: fc.constantFrom('p0', 'p1', 'p2'),
    number: fc.integer({ min: 1, max: 4 }),
    strokes: fc.option(fc.integer({ min: 3, max: 6 })),
    cleared: fc.boolean(),
    held: fc.constantFrom(false, false, true),
    authorId: fc.constantFrom('ana', 'ben'),
  });
  const property = fc.property(fc.constantFrom(...setups), fc.array(write, { size: 'medium' }), (setup, writes) => {
    const sideOf = (at) => (setup.mode === 'fourball' ? 'ABA'[at] : null);
    let round = roundOf(
      [5, 20, -1].map((index, at) => ({ index, side: sideOf(at) })),
      setup,
    );
    let card = buildCard(round);
    for (const [at, { strokes, cleared, ...rest }] of writes.entries()) {
      const isBlank = strokes === null;
      const entry = { ...rest, writeId: `w${at}`, strokes, cleared: isBlank && cleared, pickedUp: isBlank && !cleared };
      round = { ...round, writes: [...round.writes, entry] };
      card = withHoleRescored(card, round, entry.number);
      assert.deepEqual(card, buildCard(round));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});
