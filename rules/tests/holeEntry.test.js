import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editedScore, enteredScore } from '../src/holeScore.js';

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

test('a hole whose par is corrected from 3 to 4 has a fairway to record', () => {
  assert.equal(enteredScore(tapped(3, { strokes: 4 }), 4).fairway, null);
  assert.equal(enteredScore({ strokes: 4, fairway: 'hit' }, 3).fairway, 'na');
});
