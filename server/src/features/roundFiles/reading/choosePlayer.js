import { groupedBy } from '@golf-community/rules/common/groupedBy';
import { MAX_IMPORTED_ROUNDS } from '@golf-community/rules/handicap/roundFiles';
import { invalid, tooLarge } from '../../../http/refusals.js';
import { valuesIn } from '../../../tables/readRecords.js';
import { nameIn, spellingKey } from '../cards.js';
import { PLAYER_COLUMNS } from '../columns.js';
import { courseIn, dateIn, givesScores } from './readCard.js';

const MOST_COLUMNS_SEARCHED = 200;
const NEVER_THE_PLAYER =
  /note|comment|remark|weather|wind|condition|partner|with|opponent|marker|comp|event|format|type|game|result|side|url|link/i;

export const playerIn = ({ player, firstName, lastName, username }) =>
  nameIn([firstName, player, lastName].filter(Boolean).join(' ') || username) ?? '';

const isDated = (values) => /\d/.test(values.date ?? '');
const areDistinct = (items) => new Set(items).size === items.length;

/** One golfer seldom plays a course twice in a day, so names that part most such rounds are different golfers'. */
function partsOutings(rounds, outingOf, nameOf) {
  const outings = [...groupedBy(rounds, outingOf).values()];
  const parted = outings.filter((outing) => outing.length > 1 && areDistinct(outing.map(nameOf)));
  return parted.flat().length > rounds.length / 3;
}

/**
 * Where no heading says whose each row is, the column of words that does, as a list of one or none. It holds the
 * importer's own name, or parts rounds played together, or has no heading and a few names that recur.
 */
export function unheadedPlayerColumn(headings, body, columns, ownName) {
  if (columns.some(({ field }) => field in PLAYER_COLUMNS)) return [];
  const outingColumns = columns.filter(({ field }) => ['date', 'course', 'hole'].includes(field));
  const rows = body
    .map(({ cells }) => ({ cells, outing: valuesIn(cells, outingColumns) }))
    .filter(({ outing }) => isDated(outing));
  const ownNames = [spellingKey(ownName), spellingKey(ownName).split(' ')[0]];

  const candidates = headings.slice(0, MOST_COLUMNS_SEARCHED).flatMap((heading, column) => {
    if (NEVER_THE_PLAYER.test(heading) || columns.some((known) => known.column === column)) return [];
    const nameOf = ({ cells }) => spellingKey(cells[column]);
    const words = rows.map(nameOf).filter((name) => /\p{L}/u.test(name));
    const names = new Set(words);
    if (names.size < 2 || words.length < 0.8 * rows.length) return [];
    const signs = [
      ownNames.some((name) => names.has(name)),
      partsOutings(rows, ({ outing }) => JSON.stringify(outing), nameOf),
      !heading && names.size <= rows.length / 2,
    ];
    return signs.includes(true) ? [{ column, sign: signs.indexOf(true) }] : [];
  });
  const [likeliest] = candidates.sort((a, b) => a.sign - b.sign);
  return likeliest ? [{ field: 'player', column: likeliest.column }] : [];
}

/**
 * Names the rounds of sheets that named nobody when they were `found`: for the workbook's one golfer, or by sheet where
 * each golfer has their own.
 */
export function withSheetPlayers(records, found) {
  const rounds = records.filter(givesScores);
  const named = found.filter((record) => givesScores(record) && playerIn(record.values));
  const namingSheets = new Set(named.map(({ sheet }) => sheet));
  const golfers = new Set(named.map(({ values }) => spellingKey(playerIn(values))));
  const outingOf = ({ values }) => `${dateIn(values)} ${spellingKey(courseIn(values))}`;
  const isSheetEach = golfers.size === 0 && partsOutings(rounds, outingOf, ({ sheet }) => sheet);
  if (!isSheetEach && golfers.size !== 1) return records;
  return records.map((record) =>
    record.problem || namingSheets.has(record.sheet) || playerIn(record.values)
      ? record
      : { ...record, values: { ...record.values, player: isSheetEach ? record.sheet : playerIn(named[0].values) } },
  );
}

/**
 * The `records` that are the importer's own, or a `question` when the file holds several golfers and no `players` are
 * given. One golfer may be under several names, and rounds with no name are those of the player ''.
 */
export function choosePlayer(records, players = []) {
  const rounds = records.filter((record) => givesScores(record) && isDated(record.values));
  const spellings = groupedBy(
    rounds.map(({ values }) => playerIn(values)),
    spellingKey,
  );
  const names = [...spellings.values()].map(([first]) => first).filter(Boolean);
  const keys = players.map(spellingKey);

  if (names.length === 0 || (spellings.size === 1 && !keys.some(Boolean))) return { records };
  const stranger = players.find((player) => player && !spellings.has(spellingKey(player)));
  if (stranger) throw invalid(`That file has no rounds by "${stranger}".`);
  if (!keys.some((key) => spellings.has(key))) {
    if (names.length > MAX_IMPORTED_ROUNDS) throw tooLarge('That file names too many golfers. Keep just your rows.');
    return { question: { names, ...(spellings.has('') && { hasUnnamed: true }) } };
  }

  return {
    records: records.flatMap((record) => {
      if (!record.values) return record;
      const name = playerIn(record.values);
      if (keys.includes(spellingKey(name))) return record;
      return name ? [] : { ...record, problem: 'It names no player.' };
    }),
  };
}
