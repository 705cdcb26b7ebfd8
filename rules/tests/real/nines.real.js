import { test } from 'node:test';
import { differentialFromNine, expectedNine, nineDifferential } from '../../src/handicap/nines.js';
import { assertAgrees, gameFiguresOfKind } from '../support/publishedFigures.js';

test('the expected nine is the published one', () => {
  for (const { id, input, expected } of gameFiguresOfKind('expectedNine')) {
    assertAgrees({ expected: expectedNine(input.index) }, expected, id);
  }
});

test('real nines give their official differentials', () => {
  for (const { id, input, expected } of gameFiguresOfKind('nineHole')) {
    // A source that gives just the nine's differential is played on a nine of standard slope.
    const { index, adjustedGross = 45, rating = 45 - input.nineDifferential, slope = 113 } = input;
    const nine = { courseRating: rating, slope };
    const differential = differentialFromNine(adjustedGross, nine, index);
    assertAgrees({ nineDifferential: nineDifferential(adjustedGross, nine), differential }, expected, id);
  }
});
