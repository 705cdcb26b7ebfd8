import { sum } from '@golf-community/rules/common/arithmetic';
import { groupedBy } from '@golf-community/rules/common/groupedBy';
import { MAX_IMPORTED_ROUNDS, MAX_ROUND_FILE_BYTES } from '@golf-community/rules/handicap/roundFiles';
import { fileTypeFromBuffer } from 'file-type';
import { invalid, Refusal, tooLarge } from '../../../http/refusals.js';
import { isJson, readJson } from '../../../importers/readJson.js';
import { wholeNumberIn } from '../../../tables/cells.js';
import { settleDateOrder } from '../../../tables/dates.js';
import { readSheets } from '../../../tables/readTable.js';
import { unpack } from '../../../tables/readWorkbook.js';
import { nameIn, spellingKey } from '../cards.js';
import { archiveRecords } from './archives.js';
import { choosePlayer, playerIn, withSheetPlayers } from './choosePlayer.js';
import { courseIn, dateIn, holeCells, readCard, totalIn } from './readCard.js';
import { sheetRecords } from './sheetRecords.js';

const SURELY_18_HOLES = 70;
const USUAL_TOTAL = 80;

// Golf Pad's list of shots is the bulk of its zip file, and holds no scores.
const mayHoldRounds = (path) => /\.(csv|json)$/i.test(path) && !/__MACOSX|shots[^/]*$/i.test(path);

/** The CSV and JSON files in a zip file, or else the file itself, as `[name, bytes]`. */
async function filesIn(bytes) {
  const itself = [[undefined, bytes]];
  if ((await fileTypeFromBuffer(bytes))?.ext !== 'zip') return itself;
  try {
    const parts = Object.entries(unpack(bytes, MAX_ROUND_FILE_BYTES, mayHoldRounds));
    return parts.length > 0 ? parts.map(([path, part]) => [path, Buffer.from(part)]) : itself;
  } catch (error) {
    throw error instanceof Refusal ? error : invalid('That file is damaged or cut short. Save or download it again.');
  }
}

/** The records of every sheet that holds rounds. If none does, the first one's refusal stands. */
async function recordsIn(bytes, { timeZone, ownName }) {
  const [sheets, refusals] = [[], []];
  async function attempt(read) {
    try {
      await read();
    } catch (error) {
      if (error.code !== 'invalid') throw error;
      refusals.push(error);
    }
  }

  for (const [fileName, file] of await filesIn(bytes)) {
    await attempt(async () => {
      if (isJson(file)) return sheets.push({ name: fileName, records: archiveRecords(readJson(file), timeZone) });
      for (const { name = fileName, rows } of await readSheets(file)) {
        await attempt(() => sheets.push({ name, ...sheetRecords(rows, ownName) }));
      }
    });
  }
  const sure = sheets.filter(({ isDoubtful }) => !isDoubtful);
  const records = (sure.length > 0 ? sure : sheets).flatMap((sheet) =>
    sheet.records.map((record) => ({ ...record, sheet: nameIn(sheet.name) ?? null })),
  );
  if (records.length === 0) throw refusals[0] ?? invalid('That file holds no rounds.');
  return records;
}

const holeTotal = (values) => sum(holeCells(values).map((cell) => wholeNumberIn(cell) || 0));

/** One sheet often sums up the cards on another. Such a total is the same round, and lends its card what that lacks. */
function withTotalsJoined(records, dateOrder) {
  const dayOf = ({ values }) => dateIn(values, dateOrder);
  const byKind = groupedBy(records, ({ values }) => values && (holeTotal(values) > 0 ? 'card' : 'total'));
  const totals = groupedBy(byKind.get('total') ?? [], dayOf);
  const [lenders, spent] = [new Map(), new Set()];
  const isSameScore = (card, total) => holeTotal(card) === totalIn(total);
  const isSameCourse = (card, total) => spellingKey(courseIn(card)) === spellingKey(courseIn(total));
  const isOneGolfer = (...both) => new Set(both.map(playerIn).filter(Boolean).map(spellingKey)).size <= 1;

  for (const isSame of [isSameScore, isSameCourse]) {
    for (const card of (byKind.get('card') ?? []).filter((each) => !lenders.has(each))) {
      const sumsItUp = (total) =>
        total.sheet !== card.sheet &&
        !spent.has(total) &&
        isOneGolfer(card.values, total.values) &&
        isSame(card.values, total.values);
      const total = totals.get(dayOf(card))?.find(sumsItUp);
      if (!total) continue;
      lenders.set(card, total);
      spent.add(total);
    }
  }
  return records
    .filter((record) => !spent.has(record))
    .map((record) =>
      lenders.has(record) ? { ...record, values: { ...lenders.get(record).values, ...record.values } } : record,
    );
}

function usualTotalOf(records) {
  const totals = records.map(({ values = {} }) => holeTotal(values) || totalIn(values));
  const full = totals.filter((total) => total >= SURELY_18_HOLES).sort((a, b) => a - b);
  return full[Math.floor(full.length / 2)] ?? USUAL_TOTAL;
}

function rowOf({ values = {}, problem, ...place }, context) {
  try {
    if (problem) throw invalid(problem);
    return { ...place, card: readCard(values, context) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {
      ...place,
      outcome: 'left_out',
      note: error.message,
      courseName: courseIn(values),
      date: dateIn(values, context.dateOrder),
    };
  }
}

/**
 * Reads a file of rounds, with no database. Answers a `playerQuestion` or a `dateQuestion`, or else `rows`: each a
 * `{ number, sheet, card }`, or left out with a `note`. `sheets` names those that hold rounds.
 */
export async function readRoundFile(bytes, { players, sheet, dateOrder: givenOrder, ...golfer }) {
  const found = await recordsIn(bytes, golfer);
  const { order, question: dateQuestion } = settleDateOrder(found.flatMap(({ values }) => values?.date ?? []));
  const dateOrder = givenOrder ?? order;
  const joined = withSheetPlayers(withTotalsJoined(found, dateOrder), found);
  const sheets = [...new Set(joined.flatMap((record) => record.sheet ?? []))];
  if (sheet && !sheets.includes(sheet)) throw invalid(`That file has no rounds on a sheet named "${sheet}".`);

  const chosen = joined.filter((record) => !sheet || record.sheet === sheet);
  const { records, question: playerQuestion } = choosePlayer(chosen, players);
  if (playerQuestion) return { sheets, playerQuestion, rows: [] };
  if (records.length > MAX_IMPORTED_ROUNDS) {
    throw tooLarge(
      `A file holds up to ${MAX_IMPORTED_ROUNDS.toLocaleString('en')} rounds. Split it and import each part.`,
    );
  }
  if (!dateOrder) return { sheets, dateQuestion, rows: [] };

  const context = { dateOrder, usualTotal: usualTotalOf(records) };
  return { sheets, rows: records.map((record) => rowOf(record, context)) };
}
