import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { handCacheTo, keepForFirstTee, queryClient, restoreCache } from '../../../src/services/Common/cache.service';
import { COURSE_KEYS } from '../../../src/services/Courses/courses.api';

// The cache is written at most once a second, and `waitFor` winds a fake clock on.
jest.useFakeTimers({ advanceTimers: true });

const stored = async () => (await AsyncStorage.getItem('browsing-cache')) ?? '';
const untilStored = (text) => waitFor(async () => expect(await stored()).toContain(text));

async function reopenAs(accountId) {
  const onDisk = await stored();
  queryClient.clear();
  await untilStored('"queries":[]');
  await AsyncStorage.setItem('browsing-cache', onDisk);
  await restoreCache(accountId);
}

beforeEach(async () => {
  await restoreCache('ana');
  queryClient.clear();
  queryClient.setQueryData(['rounds'], 'a private round');
  await untilStored('a private round');
});

test('a golfer gets back what they last saw, even after a failed refresh', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['rounds'],
    staleTime: 0,
    queryFn: () => Promise.reject(new Error('offline')),
  });
  await untilStored('"errorUpdateCount":1');
  await reopenAs('ana');
  expect(queryClient.getQueryState(['rounds'])).toMatchObject({ status: 'success', data: 'a private round' });
});

test('an answer brought back from storage is asked for again, however recent', async () => {
  await reopenAs('ana');
  expect(await queryClient.fetchQuery({ queryKey: ['rounds'], queryFn: () => 'a newer round' })).toBe('a newer round');
});

test('another account gets none of it', async () => {
  await reopenAs('ben');
  expect(queryClient.getQueryData(['rounds'])).toBeUndefined();
});

test('signing out clears it from memory and from storage', async () => {
  handCacheTo(null);
  expect(queryClient.getQueryData(['rounds'])).toBeUndefined();
  await untilStored('guest');
  expect(await stored()).not.toContain('a private round');
});

test('the oldest answers are dropped to stay under the cap', async () => {
  for (const page of [1, 2, 3, 4]) {
    queryClient.setQueryData([`page ${page}`], 'x'.repeat(250_000), { updatedAt: Date.now() + page });
  }
  await untilStored('page 4');
  expect((await stored()).match(/(?<="queryKey":\[")page \d/g)).toEqual(['page 4', 'page 3']);
});

test('of a long list, only the first page is kept', async () => {
  queryClient.setQueryData(['courses'], { pages: ['Aberdovey', 'Zell am See'], pageParams: [null, 'z'] });
  await untilStored('Aberdovey');
  await reopenAs('ana');
  expect(queryClient.getQueryData(['courses'])).toEqual({ pages: ['Aberdovey'], pageParams: [null] });
});

test('what the first tee needs outlasts a full cache and a winter off, but not signing out', async () => {
  const firstTee = () => AsyncStorage.getItem('first-tee');
  queryClient.setQueryData(['friendships'], 'Ben, off 12.4', { updatedAt: 1 });
  await keepForFirstTee([['friendships']]);
  await AsyncStorage.setItem('first-tee', JSON.stringify({ ...JSON.parse(await firstTee()), timestamp: 1 }));
  queryClient.setQueryData(['news'], 'x'.repeat(599_500));
  await untilStored('news');
  expect(await stored()).not.toContain('Ben');

  await reopenAs('ana');
  expect(queryClient.getQueryData(['friendships'])).toBe('Ben, off 12.4');
  handCacheTo(null);
  await waitFor(async () => expect(await firstTee()).toContain('guest'));
  expect(await firstTee()).not.toContain('Ben');
});

describe('opened courses', () => {
  const storedCourses = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('opened-courses:'));
  const guideOf = (name) => ({ name, shapes: 'x'.repeat(190_000) });

  async function open(names) {
    for (const name of names) queryClient.setQueryData(COURSE_KEYS.guide(name), guideOf(name));
    await waitFor(async () => expect((await storedCourses()).join()).toContain(names.at(-1)));
  }

  /** A screen's query with no signal. Stored rows are read in turn, so a later store marks the end of the reading. */
  async function seenOffline(name) {
    const query = queryClient.getQueryCache().build(queryClient, { queryKey: COURSE_KEYS.guide(name) });
    queryClient.setQueryData(COURSE_KEYS.course(`after ${name}`), {});
    await waitFor(async () => expect((await storedCourses()).join()).toContain(`after ${name}`));
    return query.state.data?.name;
  }

  test('ten mapped courses outlast any amount of browsing, and the eleventh pushes out the oldest', async () => {
    await open([...'abcdefghijk'].map((letter) => `links-${letter}`));
    queryClient.setQueryData(['feed'], 'x'.repeat(590_000));
    await untilStored('feed');
    await reopenAs('ana');
    expect([await seenOffline('links-a'), await seenOffline('links-b')]).toEqual([undefined, 'links-b']);
  });

  test('another account cannot read them, and signing out removes them', async () => {
    await open(['with-private-notes']);
    await reopenAs('ben');
    expect(await seenOffline('with-private-notes')).toBeUndefined();
    handCacheTo(null);
    await waitFor(async () => expect(await storedCourses()).toEqual([]));
  });
});
