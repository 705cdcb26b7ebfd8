import { roundStatus } from '@golf-community/rules/round/card';
import { lineOf, takesPart } from '@golf-community/rules/round/roundRights';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from '../../helpers/Common/store.helper';

const ROUNDS_STORED = 10;

const isInPlay = (round) => Number(roundStatus(round) === 'in_progress');
// An organiser opens many flights, and none of them may push out their own.
const isOwn = (round, userId) => Number(!round.tournamentId || lineOf(round, userId) !== undefined);
const byNeedOf = (userId) => (a, b) =>
  isInPlay(b) - isInPlay(a) || isOwn(b, userId) - isOwn(a, userId) || Date.parse(b.startedAt) - Date.parse(a.startedAt);

/**
 * The last server state of each round seen, as `{ round, etag }` by id. The golfer's own latest are stored, and so is
 * any that `hasUnsent` entries, which need it to stand on.
 */
export function createKeptRounds({ recordStorage, userId, hasUnsent }) {
  const records = createStore({});
  const rounds = () => Object.values(records.get()).map((record) => record.round);

  function idsNotWorthStoring() {
    const latest = rounds()
      .filter((round) => takesPart(round, userId) && !records.get()[round.id].isGone)
      .sort(byNeedOf(userId))
      .slice(0, ROUNDS_STORED);
    return rounds()
      .filter((round) => !latest.includes(round) && !hasUnsent(round.id))
      .map((round) => round.id);
  }

  async function drop(ids) {
    records.set(Object.fromEntries(Object.entries(records.get()).filter(([id]) => !ids.includes(id))));
    await recordStorage.remove(ids);
  }

  async function put(record) {
    records.set({ ...records.get(), [record.round.id]: record });
    const unstored = idsNotWorthStoring();
    if (!unstored.includes(record.round.id)) await recordStorage.put(record.round.id, record);
    await recordStorage.remove(unstored);
  }

  return {
    records,
    put,
    drop,
    async load() {
      const stored = await recordStorage.readAll();
      const onlyViewed = idsNotWorthStoring().map((id) => records.get()[id]);
      const byId = Object.fromEntries([...onlyViewed, ...stored].map((record) => [record.round.id, record]));
      records.set(replaceEqualDeep(records.get(), byId));
    },
    /** Stores an old round that was only being looked at, once the golfer starts to change it. */
    async pin(roundId) {
      if (idsNotWorthStoring().includes(roundId)) await recordStorage.put(roundId, records.get()[roundId]);
    },
    /** The server no longer has it. Unsent scores still need its names and tees, so with those it stays, as `isGone`. */
    lose(roundId) {
      const { round } = records.get()[roundId] ?? {};
      return round && hasUnsent(roundId) ? put({ round, etag: null, isGone: true }) : drop([roundId]);
    },
    dropSent: () => drop(Object.keys(records.get()).filter((id) => !hasUnsent(id))),
  };
}
