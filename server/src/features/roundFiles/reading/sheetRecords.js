import { invalid } from '../../../http/refusals.js';
import { wholeNumberIn } from '../../../tables/cells.js';
import {
  columnsOf,
  findHeadings,
  MAX_TITLE_ROWS,
  recordsUnder,
  refuseRepeatedHeadings,
} from '../../../tables/readRecords.js';
import { spellingKey } from '../cards.js';
import { CARD_COLUMNS, HOLE_NUMBERS, HOLE_ROW_COLUMNS, holeField, PLAYER_COLUMNS, ROUND_COLUMNS } from '../columns.js';
import { playerIn, unheadedPlayerColumn } from './choosePlayer.js';
import { courseIn, dateIn, givesScores } from './readCard.js';

const OUTING_FIELDS = ['date', 'time', 'facility', 'course', 'tee', 'rating', 'slope', 'roundId', 'roundNumber'];
const HOLE_FIELDS = Object.keys(HOLE_ROW_COLUMNS).filter((field) => field !== 'hole');
const FEWEST_IN_A_TOTAL = 26;
const PRINTED_LINES = { par: /^par$/i, strokeIndex: /^(s\.?i\.?|stroke index|index|handicap|hd?cp)$/i };
const SUMMARY = /^((grand |sub)?totals?|sum|averages?|avg|mean|median|best|worst|min|max|yards|yardage|met(re|er)s)\b/i;
const ONLY_ONCE = /^(date|course|player|strokes\d*)$/;

const pick = (values, fields) =>
  Object.fromEntries(fields.filter((field) => field in values).map((field) => [field, values[field]]));

/** "Date (dd/mm/yy)" is the date, but neither "Score (net)" nor "Score +/-" is the score. */
function plainHeading(heading) {
  if (/\+\/?-|±/.test(heading)) return `${heading} to par`;
  return /\((net|points|pts|stableford|to par|putts|par\)|si\))/i.test(heading) ? heading : heading.split('(')[0];
}

/** The columns of a row a round with its holes, of a row a hole, or of a row a total. */
function shapeOf(headings, body) {
  const card = columnsOf(headings, CARD_COLUMNS);
  const isForEachHole = (name) => card.filter(({ field }) => field.replace(/\d+$/, '') === name).length >= 9;
  // On their own, "Par 3", "Par 4" and "Par 5" head averages.
  if (isForEachHole('strokes')) return card.filter(({ field }) => isForEachHole('par') || !/^par\d/.test(field));

  const { grossScore, coursePar, out, in: back, adjustedScore, ...ofTheRound } = ROUND_COLUMNS;
  // Beside one hole, "Club" is what was hit from the tee.
  const byHole = columnsOf(headings, { ...ofTheRound, facility: ['Club name', 'Golf club'], ...HOLE_ROW_COLUMNS });
  const [hole, strokes] = ['hole', 'strokes'].map((name) => byHole.find(({ field }) => field === name));
  const isTotal = ({ cells }) => wholeNumberIn(cells[strokes.column]) >= FEWEST_IN_A_TOTAL;
  return hole && strokes && body.filter(isTotal).length < body.length / 2 ? byHole : columnsOf(headings, ROUND_COLUMNS);
}

/** People write a round's date and course once, on its first row. */
function filledDown(records, fields, continues) {
  let above = {};
  return records.map((record) => {
    const { values } = record;
    if (!values || (!values.date && !continues(values, above))) return record;
    above = values.date ? values : { ...pick(above, fields), ...values };
    return { ...record, values: above };
  });
}

const holeNumberIn = ({ hole }) => wholeNumberIn(hole?.replace(/^(hole|h|#) ?|(st|nd|rd|th)$/gi, ''));
const isHole = (values) => holeNumberIn(values) > 0;

/** Gathers rows of one hole each into a record a round. A hole that comes again starts another round. */
function gatherHoles(records) {
  // Golf Pad marks the greens that were hit, and leaves the others blank.
  const greenMarks = new Set(records.flatMap(({ values }) => values?.gir ?? []));
  const blankIsMiss = greenMarks.size === 1 && /^(gir|x|[✓✔])$/i.test([...greenMarks][0]);
  const rounds = [];
  const latest = new Map();

  for (const record of filledDown(records, [...OUTING_FIELDS, ...Object.keys(PLAYER_COLUMNS)], isHole)) {
    const row = { ...record.values };
    if (!isHole(row)) {
      const isScored = row.strokes > 0 && row.strokes < FEWEST_IN_A_TOTAL;
      if (record.problem || isScored) rounds.push({ problem: 'It has no hole number.', ...record });
      continue;
    }
    const number = ((holeNumberIn(row) - 1) % 18) + 1;
    const key = [
      dateIn(row) ?? row.date,
      spellingKey(row.course),
      spellingKey(playerIn(row)),
      row.roundId,
      row.roundNumber,
    ].join();
    const text = JSON.stringify(row);
    if (latest.get(key)?.lastRow === text) continue;
    if (!latest.has(key) || latest.get(key).numbers.has(number)) {
      rounds.push({ number: record.number, values: pick(row, Object.keys(ROUND_COLUMNS)) });
      latest.set(key, { values: rounds.at(-1).values, numbers: new Set() });
    }
    const round = Object.assign(latest.get(key), { lastRow: text });
    round.numbers.add(number);
    if (blankIsMiss && (row.gir || row.putts > 0)) row.gir = row.gir ? 'yes' : 'no';
    for (const [field, cell] of Object.entries(pick(row, HOLE_FIELDS))) round.values[holeField(field, number)] = cell;
  }
  return rounds;
}

/** Takes out the rows labelled Par or SI, and gives their figures to the rounds at that course. */
function withPrintedLines(records) {
  const lineOf = ({ values = {} }) =>
    Object.keys(PRINTED_LINES).find((field) =>
      [values.date, values.course, values.player].some((cell) => PRINTED_LINES[field].test(cell ?? '')),
    );
  const rounds = records.filter((record) => !lineOf(record));
  const courseOf = ({ values = {} }) => spellingKey(courseIn(values));
  const courses = new Set(rounds.filter(({ values }) => values && dateIn(values)).map(courseOf));
  const printed = new Map();
  for (const line of records.filter(lineOf)) {
    const course = courses.size === 1 ? [...courses][0] : courseOf(line);
    const cells = HOLE_NUMBERS.map((number) => [
      holeField(lineOf(line), number),
      line.values[holeField('strokes', number)],
    ]);
    printed.set(course, { ...printed.get(course), ...Object.fromEntries(cells) });
  }
  return rounds.map((round) =>
    round.values && printed.size > 0
      ? { ...round, values: { ...printed.get(courseOf(round)), ...round.values } }
      : round,
  );
}

const isSummary = (values) =>
  !dateIn(values) && [values.date, values.course, values.player].some((cell) => SUMMARY.test(cell ?? ''));

/** Subtitles, footnotes and averages are no rounds. A round with a bad date stays, to be reported. */
const couldBeRound = (record) =>
  record.problem || dateIn(record.values) || (givesScores(record) && !isSummary(record.values));

/** A list of costs has these columns too. */
const saysNothingOfGolf = ({ field, column }, headings) =>
  ['date', 'time', 'format', 'player'].includes(field) || /^\s*tot(al)?\s*$/i.test(headings[column]);

/**
 * One sheet's rows as `records` of `{ number, values }`, one for each round whatever the sheet's shape. It `isDoubtful`
 * if they could be totals of anything.
 */
export function sheetRecords(rows, ownName) {
  const titles = rows.slice(0, MAX_TITLE_ROWS).map(({ cells }) => ({ cells: cells.map(plainHeading) }));
  const at = findHeadings(titles, { ...CARD_COLUMNS, ...HOLE_ROW_COLUMNS }, ['date']);
  const [headings, body] = [titles[at].cells, rows.slice(at + 1)];
  const columns = shapeOf(headings, body);
  refuseRepeatedHeadings(
    headings,
    columns.filter(({ field }) => ONLY_ONCE.test(field)),
  );

  const read = recordsUnder(rows.slice(at), [...columns, ...unheadedPlayerColumn(headings, body, columns, ownName)]);
  const isPartner = (values, above) => playerIn(values) && playerIn(values) !== playerIn(above);
  const records = columns.some(({ field }) => field === 'hole')
    ? gatherHoles(read)
    : filledDown(withPrintedLines(read).filter(couldBeRound), OUTING_FIELDS, isPartner);
  if (!records.some(givesScores)) {
    const slipped = records.find(({ problem }) => problem);
    if (slipped) throw invalid(`Row ${slipped.number}: ${slipped.problem}`);
    throw invalid('That file has no scores. Head a column Score for totals, or give columns Hole 1 to Hole 18.');
  }
  return { records, isDoubtful: columns.every((column) => saysNothingOfGolf(column, headings)) };
}
