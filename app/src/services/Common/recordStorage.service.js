import { usualPlay } from '@golf-community/rules/games/games';
import { watchOtherTabs } from '../../helpers/Device/tabs.helper';

const NO_GAMES = { options: {}, stake: null, currency: null, sideGames: [], payments: [], calls: [] };

/** In format 1 an index came before a typed handicap, so one typed beside it was never played off. */
const offIndex = (player) => (player.index == null ? player : { ...player, declaredIndex: null });
const allOffIndex = (round) => ({ ...round, players: round.players.map(offIndex) });

function entryOffIndex(entry) {
  if (entry.type === 'start') return { ...entry, request: allOffIndex(entry.request) };
  return entry.type === 'addPlayer' ? { ...entry, player: offIndex(entry.player) } : entry;
}

/**
 * By kind of record, the steps from each format to the next, starting at format 1. When a stored shape changes, add a
 * function from the old record to the new one. Released steps never change.
 */
const UPGRADES = {
  outbox: [
    // A group's players could be left with sides from a change of mode, which would now make teams of them.
    (entry) => (entry.type === 'start' ? { ...entry, request: { ...entry.request, play: null } } : entry),
    entryOffIndex,
  ],
  pencil: [],
  round: [
    ({ round, ...kept }) => ({ ...kept, round: { ...round, ...NO_GAMES, play: usualPlay(round.mode, round.game) } }),
    ({ round, ...kept }) => ({ ...kept, round: allOffIndex(round) }),
  ],
};

/**
 * One account's records of one kind, a storage row each, so that no write can damage or overwrite another record.
 * A row in a newer release's format is not read, changed or removed, and so is whole when that release is back. If the
 * records are only `copies` of the server's, it is dropped instead.
 */
export function openRecordStorage(storage, kind, userId, { copies = false, upgrades = UPGRADES[kind] } = {}) {
  const prefix = `${kind}:${userId}:`;
  const format = upgrades.length + 1;
  const upgraded = (row) => upgrades.slice(row.format - 1).reduce((record, step) => step(record), row.record);
  let leftAlone = [];

  const remove = (ids) =>
    Promise.all(ids.filter((id) => !leftAlone.includes(id)).map((id) => storage.removeItem(prefix + id)));

  return {
    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const stored = await storage.multiGet(keys);
      const rows = stored.map(([key, text]) => ({ id: key.slice(prefix.length), ...JSON.parse(text) }));
      const newer = rows.filter((row) => row.format > format).map((row) => row.id);
      if (copies) await remove(newer);
      else leftAlone = newer;
      return rows.filter((row) => row.format <= format).map(upgraded);
    },
    async put(id, record) {
      if (!leftAlone.includes(id)) await storage.setItem(prefix + id, JSON.stringify({ format, record }));
    },
    remove,
    /** In a browser, other tabs change the same rows. */
    watch: (onChange) => watchOtherTabs(prefix, onChange),
    hasNewerRows: () => leftAlone.length > 0,
  };
}
