import AsyncStorage from '@react-native-async-storage/async-storage';
import { firstThatFit } from '../../helpers/Common/storageBudget.helper';
import { COURSE_KEYS } from './courses.api';

const INDEX_KEY = 'opened-courses';
// A third of what Android gives AsyncStorage: a page is a few thousand characters, and a mapped guide 200,000.
const MAX_STORED_CHARACTERS = 2_000_000;

const rowKeyOf = (query) => `${INDEX_KEY}:${query.queryHash}`;
const readJson = async (key) => JSON.parse(await AsyncStorage.getItem(key));

export const isOpenedCourse = ({ queryKey }) => COURSE_KEYS.opened.every((part, at) => queryKey[at] === part);

// Each change reads the index and writes it back, so they take turns. A failed one costs only a copy of a page.
let lastChange = Promise.resolve();
const inTurn = (change) => (lastChange = lastChange.then(change).catch(() => {}));

/** A row is listed before it is written and removed before it is unlisted, so none is ever left outside the index. */
async function rewriteIndex(choose) {
  const before = (await readJson(INDEX_KEY)) ?? [];
  const after = choose(before);
  const dropped = before.filter(({ key }) => !after.some((row) => row.key === key));
  await Promise.all(dropped.map(({ key }) => AsyncStorage.removeItem(key)));
  await AsyncStorage.setItem(INDEX_KEY, JSON.stringify(after));
  return after;
}

async function store(key, text) {
  const withNewest = (rows) => [{ key, size: text.length }, ...rows.filter((row) => row.key !== key)];
  const kept = await rewriteIndex((rows) => firstThatFit(withNewest(rows), MAX_STORED_CHARACTERS, (row) => row.size));
  if (kept[0]?.key === key) await AsyncStorage.setItem(key, text);
}

const drop = (key) => rewriteIndex((rows) => rows.filter((row) => row.key !== key));

/**
 * Stores each course page and guide in a row of its own, for as long as there is room, and reads it back only when a
 * screen asks for it. `stamp` names the account and version that may read it. Answers a function that stops.
 */
export function keepOpenedCourses(queryClient, stamp) {
  async function restore(query) {
    const row = await readJson(rowKeyOf(query));
    const isWanted = isKeeping && row?.stamp === stamp && query.state.data === undefined;
    // Not `setQueryData`, which would store the row again.
    if (isWanted)
      query.setState({ data: row.data, dataUpdatedAt: row.updatedAt, status: query.state.error ? 'error' : 'success' });
  }

  let isKeeping = true;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (!isOpenedCourse(query)) return;
    if (type === 'added') inTurn(() => restore(query));
    if (action?.error?.status === 404) inTurn(() => drop(rowKeyOf(query)));
    if (action?.type !== 'success') return;
    const text = JSON.stringify({ stamp, data: query.state.data, updatedAt: query.state.dataUpdatedAt });
    inTurn(() => store(rowKeyOf(query), text));
  });
  return () => {
    isKeeping = false;
    unsubscribe();
  };
}

/** The stored course pages that `stamp` may read, the latest first. */
export async function listOpenedCourses(stamp) {
  await lastChange;
  const pages = ((await readJson(INDEX_KEY)) ?? []).filter(({ key }) => !key.includes('guide'));
  const rows = await Promise.all(pages.map(({ key }) => readJson(key)));
  return rows.filter((row) => row?.stamp === stamp).map(({ data }) => data);
}

export const forgetOpenedCourses = () => inTurn(() => rewriteIndex(() => []));
