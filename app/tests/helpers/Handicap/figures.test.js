import { changeIn } from '../../../src/helpers/Handicap/figures.helper';

test('a change is in the figure’s own unit, between the values as they are shown', () => {
  expect(changeIn('fairways', 50.6, 50.4)).toEqual({ text: '1% better', tone: 'good' });
  expect(changeIn('score', 87.2, 85.8)).toEqual({ text: '1.4 worse', tone: 'bad' });
  expect(changeIn('putts', 32.01, 32.04)).toBeNull();
});
