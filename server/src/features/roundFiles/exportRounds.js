import { holesOf } from '@golf-community/rules/handicap/progress';
import { readFinishedLines } from '../handicap/record.js';
import { COLUMNS, holeField } from './columns.js';
import { toLocalTimes } from './localTimes.js';

const yesOrNo = (flag) => ({ true: 'yes', false: 'no' })[flag];

function valuesOf(line, localTime) {
  const [date, time] = localTime.split(' ');
  const { courseName: course, teeName: tee, courseRating: rating, slope, roundId } = line;
  const values = { date, time, course, tee, rating, slope, roundId, submitted: yesOrNo(line.submitted) };
  const isFilled = line.thru === line.numbers.length;

  holesOf(line).forEach(({ number, ...hole }, at) => {
    const cells = {
      ...hole,
      strokes: hole.strokes ?? (isFilled ? 'X' : null),
      strokeIndex: line.ranks[at],
      fairway: hole.fairway === 'na' ? null : hole.fairway,
      gir: yesOrNo(hole.gir),
    };
    for (const [field, cell] of Object.entries(cells)) values[holeField(field, number)] = cell;
  });
  return values;
}

/** Every finished round in the order played, under a row of headings. Each row holds its whole card. */
export async function exportedRows(db, userId, timeZone) {
  const lines = await readFinishedLines(db, userId);
  const localTimes = await toLocalTimes(db, lines, timeZone);
  const rows = lines.map((line, at) => valuesOf(line, localTimes[at]));
  return [
    Object.values(COLUMNS).map(([heading]) => heading),
    ...rows.map((values) => Object.keys(COLUMNS).map((field) => values[field])),
  ];
}
