import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { dayKey } from '../../../src/helpers/Common/calendar.helper';
import {
  answerDialog,
  fillIn,
  guest,
  loseNextAnswer,
  makeGolfer,
  press,
  renderApp,
  setAirplaneMode,
} from '../../support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({ canceled: true })) }));

/** The next file that the golfer picks: the one at `uri`, which is first written if there is `text`. */
function offerFile(uri, text) {
  if (text) new File(uri).write(text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: uri.split('/').pop() }] });
}

const HOLES = Array.from({ length: 18 }, (_, at) => at + 1);
const box = (number) => screen.getByLabelText(new RegExp(`^Hole ${number}, par`));

async function openPastRound(courseName) {
  const [course] = (await guest.get(`/courses?q=${courseName}`)).items;
  const golfer = await makeGolfer('Ana Lind', { homeCourseId: course.id });
  await renderApp({ golfer, path: 'past-round' });
  await screen.findByLabelText(/^Hole 18, par/);
  return golfer;
}

test('a 1 waits for a second digit, 0 is a pick-up, backspace steps back, and a gap stops the card', async () => {
  await openPastRound('Gannet');
  fireEvent.changeText(box(1), '1');
  fireEvent.changeText(box(1), '12');
  fireEvent.changeText(box(2), '0');
  fireEvent.changeText(box(3), '1');
  fireEvent.changeText(box(4), '6');
  fireEvent.changeText(box(5), '4');
  fireEvent(box(6), 'keyPress', { nativeEvent: { key: 'Backspace' } });
  expect([1, 2, 3, 4, 5].map((number) => box(number).props.value)).toEqual(['12', 'X', '1', '6', '']);

  await press('Submit round');
  expect(await screen.findByText('Hole 5 needs a score, or 0 for a pick-up.')).toBeOnTheScreen();
});

test('a 16 is refused on any hole, and leaves no ace behind', async () => {
  await openPastRound('Gannet');
  for (const number of [3, 18]) {
    fireEvent.changeText(box(number), '1');
    fireEvent.changeText(box(number), '16');
  }
  expect(await screen.findByText(/A hole takes up to 15 strokes/)).toBeOnTheScreen();
  fireEvent.changeText(box(1), '5');
  expect([3, 4, 18].map((number) => box(number).props.value)).toEqual(['', '', '']);
});

test('a total takes the rating of the holes played, and is kept on the form until it can be sent', async () => {
  const golfer = await openPastRound('Wattlebird');
  await press('Just the total', 'radio');
  await screen.findByDisplayValue('69.2');
  await press('9 holes', 'radio');
  await fillIn('Total', '47');
  await setAirplaneMode(true);
  await press('Save total');
  await screen.findByText('Retry');
  await setAirplaneMode(false);
  await press('Retry');
  await screen.findByText(/45 more holes for a WHS estimate/);
  expect((await golfer.get('/me/scores')).items).toMatchObject([
    { holes: 9, gross: 47, courseRating: 34.6, slope: 118 },
  ]);
});

test('a card from a nine played twice, typed with no signal, is queued and counts on reconnecting', async () => {
  const golfer = await openPastRound('Wattlebird');
  await setAirplaneMode(true);
  await fillIn(/^Hole 1, par/, '5'.repeat(18));
  await press('Submit 90');
  await screen.findByText(/It is queued/);
  expect(box(18).props.value).toBe('');

  await setAirplaneMode(false);
  await screen.findByText(/2 more rounds for an index/);
  const { rounds } = await golfer.get('/me/handicap');
  expect(rounds).toMatchObject([{ adjustedGross: 90, courseRating: 69.2, slope: 118, differential: 19.9 }]);
});

test('a plus golfer imports a file, sees one point on the trend and the working, and exports it again', async () => {
  const rowOf = (date, first) => [date, 'Gannet Point', 'White', 76, 113, first, ...Array(17).fill(4)].join();
  const heading = ['Date,Course,Tee,Rating,Slope', ...HOLES].join();
  offerFile(
    'file:///cards.csv',
    [heading, rowOf('1/5/2025', 4), rowOf('2/5/2025', 11), rowOf('3/5/2025', 5)].join('\n'),
  );
  await renderApp({ golfer: await makeGolfer(), path: 'handicap' });
  await screen.findByText('Submit 3 rounds');
  await press(/Import rounds/);
  await press('Choose a file');
  await press('1 May 2025');
  await press('Import 3 rounds');

  fireEvent(await screen.findByTestId('index-trend'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(await screen.findByLabelText('Index trend, +4.0 on 3 May 2025')).toBeOnTheScreen();
  await press(/Export my rounds/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await press(/2 May 2025/);
  expect(await screen.findByLabelText('Hole 1, par 4: 11, cap 9, counts 9')).toBeOnTheScreen();

  offerFile(shareAsync.mock.lastCall[0]);
  await renderApp({ golfer: await makeGolfer(), path: 'import-rounds' });
  await press('Choose a file');
  expect(await screen.findByText('With these rounds your index will be +4.0.')).toBeOnTheScreen();
});

const everyHole = (strokes) => HOLES.map(() => strokes);

async function previewFile(golfer, headings, rows) {
  offerFile('file:///cards.csv', [[headings, HOLES], ...rows].join('\n'));
  await renderApp({ golfer, path: 'import-rounds' });
  await press('Choose a file');
}

test('the import asks which player and which course, and an answer can be changed', async () => {
  const golfer = await makeGolfer();
  const holes = HOLES.map((number) => ({ number, par: 4, strokeIndex: number }));
  for (const [town, courseRating] of Object.entries({ Ayr: 72, Rye: 70 })) {
    const teeSets = [{ name: 'White', courseRating, slope: 113, holes }];
    await golfer.post('/courses', { name: 'Twin Oaks', town, country: 'GB', teeSets });
  }
  await previewFile(golfer, 'Date,Course,Player', [
    ['2025-05-01,Twin Oaks,Sam Sample', everyHole(5)],
    ['2025-05-01,Twin Oaks,Eve Example', everyHole(4)],
  ]);
  await press('Eve Example');
  await press('Change player');
  await press('Sam Sample');
  await press(/Ayr/);
  await screen.findByText('Import 1 round');
  await press('Change Twin Oaks');
  await press(/Rye/);
  await press('Import 1 round');
  await screen.findByText('Imported 1 round');
  expect((await golfer.get('/me/handicap')).rounds).toMatchObject([{ gross: 90, differential: 20 }]);
});

test('making a card and undoing an import can each be tried again once they have gone through', async () => {
  const golfer = await makeGolfer();
  const [course] = (await guest.get('/courses?q=Gannet')).items;
  const importPath = `/me/imports/${golfer.id}`;
  await golfer.put(importPath, { file: btoa(`Date,Course,${HOLES}\n2025-05-01,Far Field,${everyHole(5)}`) });
  const [score] = (await golfer.get('/me/scores')).items;
  await golfer.put(`/me/scores/${score.id}`, { ...score, courseId: course.id });

  await renderApp({ golfer, path: `past-scores/${score.id}` });
  loseNextAnswer(`/me/scores/${score.id}/card`);
  await press('Make it a full card');
  await press('Retry');
  expect(await screen.findByText('Round summary')).toBeOnTheScreen();

  await renderApp({ golfer, path: 'import-rounds' });
  await press('Undo');
  await golfer.delete(importPath);
  await answerDialog('Undo import');
  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
});

async function submitCard(digits, label) {
  await fillIn(/^Hole 1, par/, digits);
  await press(label);
}

test('a paper card asks before repeating a round that is older than the last 20', async () => {
  const golfer = await openPastRound('Gannet');
  const today = (minute, strokes) => [dayKey(), `00:${minute}`, 'Gannet Point,White,72,113', everyHole(strokes)];
  const later = Array.from({ length: 20 }, (_, at) => today(11 + at, 6));
  await previewFile(golfer, 'Date,Time,Course,Tee,Rating,Slope', [today(10, 5), ...later]);
  await press('Import 21 rounds');
  await screen.findByTestId('index-trend');
  await press(/Add a past round/);

  await submitCard('5'.repeat(18), 'Submit 90');
  expect((await answerDialog('Cancel')).message).toMatch(/already have a round of 90 here/);
});

test('a paper card asks before repeating one that is still queued from an earlier visit', async () => {
  const golfer = await openPastRound('Gannet');
  await renderApp({ golfer, path: 'handicap' });
  await press(/Add a past round/);
  await screen.findByLabelText(/^Hole 18, par/);
  await setAirplaneMode(true);
  await submitCard('5'.repeat(18), 'Submit 90');
  await screen.findByText(/It is queued/);
  await press('Back');
  await press(/Add a past round/);

  await submitCard('5'.repeat(18), 'Submit 90');
  expect((await answerDialog('Cancel')).title).toBe('Add this round again?');
});

test('a paper card of nine holes and nine zeros is not taken for nine pick-ups', async () => {
  await openPastRound('Gannet');
  await submitCard('5'.repeat(9) + '0'.repeat(9), 'Submit round');
  expect(await screen.findByText(/needs all 18 holes played/)).toBeOnTheScreen();
});
