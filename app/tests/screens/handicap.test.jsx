import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fillIn, guest, makeGolfer, press, renderApp, setAirplaneMode } from '../support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({ canceled: true })) }));

jest.mock('expo-file-system', () => {
  const contents = new Map();
  class StoredFile {
    constructor(...path) {
      this.uri = path.join('/');
    }
    create = () => contents.set(this.uri, '');
    write = (text) => contents.set(this.uri, text);
    bytes = async () => new Uint8Array(require('node:buffer').Buffer.from(contents.get(this.uri)));
  }
  return { File: StoredFile, Paths: { cache: 'file:///cache' } };
});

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
  fireEvent.changeText(box(3), '16');
  fireEvent.changeText(box(5), '4');
  fireEvent(box(6), 'keyPress', { nativeEvent: { key: 'Backspace' } });
  expect([1, 2, 3, 4, 5].map((number) => box(number).props.value)).toEqual(['12', 'X', '1', '6', '']);

  await press('Submit round');
  expect(await screen.findByText('Hole 5 needs a score, or 0 for a pick-up.')).toBeOnTheScreen();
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
