import AsyncStorage from '@react-native-async-storage/async-storage';
import { openRecordStorage } from '../../../src/services/Common/recordStorage.service';

const STEPS = [({ hole }) => ({ number: hole }), ({ number }) => ({ numbers: [number] })];

/** The same rows, as a release that writes this format opens them. */
const releaseAt = (format, options) =>
  openRecordStorage(AsyncStorage, 'outbox', 'ana', { upgrades: STEPS.slice(0, format - 1), ...options });

test('each record is brought up to date from its own format, and stays readable by the release that wrote it', async () => {
  await releaseAt(1).put('a', { hole: 1 });
  await releaseAt(2).put('b', { number: 2 });
  await releaseAt(3).put('c', { numbers: [3] });

  const latest = releaseAt(3);
  expect(await latest.readAll()).toEqual([{ numbers: [1] }, { numbers: [2] }, { numbers: [3] }]);
  expect(latest.hasNewerRows()).toBe(false);
  expect(await releaseAt(1).readAll()).toEqual([{ hole: 1 }]);
});

test('an older release works beside a newer one’s records, and neither overwrites nor removes them', async () => {
  await releaseAt(2).put('a', { number: 1 });
  await releaseAt(2).put('b', { number: 2 });

  const older = releaseAt(1);
  expect(await older.readAll()).toEqual([]);
  expect(older.hasNewerRows()).toBe(true);
  await older.put('a', { hole: 9 });
  await older.remove(['b']);
  await older.put('c', { hole: 3 });

  expect(await releaseAt(2).readAll()).toEqual([{ number: 1 }, { number: 2 }, { number: 3 }]);
});

test('a newer release’s copies of what the server has make way for fresh ones', async () => {
  await releaseAt(2).put('a', { number: 1 });
  await releaseAt(2).put('b', { number: 2 });

  const older = releaseAt(1, { copies: true });
  expect(await older.readAll()).toEqual([]);
  await older.put('a', { hole: 9 });

  expect(await releaseAt(2).readAll()).toEqual([{ number: 9 }]);
});

test('a player stored in format 1 with an index and a typed handicap is still off the index', async () => {
  const players = [
    { index: 15.9, declaredIndex: 20 },
    { index: null, declaredIndex: 8 },
  ];
  const upgraded = [{ index: 15.9, declaredIndex: null }, players[1]];
  async function reread(kind, record) {
    await openRecordStorage(AsyncStorage, kind, 'ana', { upgrades: [] }).put('a', record);
    return (await openRecordStorage(AsyncStorage, kind, 'ana').readAll())[0];
  }

  expect((await reread('round', { round: { mode: 'individual', game: 'stroke', players } })).round.players).toEqual(
    upgraded,
  );
  expect((await reread('outbox', { type: 'start', request: { players } })).request.players).toEqual(upgraded);
  expect((await reread('outbox', { type: 'addPlayer', player: players[0] })).player).toEqual(upgraded[0]);
});
