import assert from 'node:assert/strict';
import { test } from 'node:test';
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
