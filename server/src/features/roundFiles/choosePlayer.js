import { MAX_IMPORTED_ROUNDS } from '@golf-community/rules/handicap/roundFiles';
import { invalid, tooLarge } from '../../http/refusals.js';
import { givesScores, MAX_NAME_LENGTH, nameIn, nameKey } from './readCard.js';

function playerIn({ player, firstName, lastName, username = '' }) {
  const name = [firstName, player, lastName].filter(Boolean).join(' ') || username;
  return nameIn(name).slice(0, MAX_NAME_LENGTH).trim();
}

// A row of totals or averages has figures too, but no date.
const isRound = (record) => givesScores(record) && /\d/.test(record.values.date ?? '');

/**
 * The `records` that are the importer's own, or a `question` when the file holds several golfers and no `player` is
 * given. Rounds with no name are those of the player ''.
 */
export function choosePlayer(records, player) {
  const typed = records.filter(isRound).map(({ values }) => playerIn(values));
  const spellings = new Map();
  for (const name of typed) if (!spellings.has(nameKey(name))) spellings.set(nameKey(name), name);
  const names = [...spellings.values()].filter(Boolean);

  if (names.length === 0 || (spellings.size === 1 && !player)) return { records };
  if (player === undefined || !spellings.has(nameKey(player))) {
    if (player) throw invalid(`That file has no rounds by "${player}".`);
    if (names.length > MAX_IMPORTED_ROUNDS) throw tooLarge('That file names too many golfers. Keep just your rows.');
    return { question: { names, ...(spellings.has('') && { hasUnnamed: true }) } };
  }

  return {
    records: records.flatMap((record) => {
      if (record.problem) return record;
      const name = playerIn(record.values);
      if (nameKey(name) === nameKey(player)) return record;
      return name ? [] : { ...record, problem: 'It names no player.' };
    }),
  };
}
