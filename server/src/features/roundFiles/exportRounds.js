import { oldestFirst } from '@golf-community/rules/handicap/pastScores';
import { holesOf } from '@golf-community/rules/handicap/progress';
import { mapPaced } from '../../longWork/pacing.js';
import { readPastScores } from '../handicap/pastScores.js';
import { readFinishedLines } from '../handicap/record.js';
import { COLUMNS, holeField } from './columns.js';
import { toLocalTimes } from './localTimes.js';

const yesOrNo = (flag) => ({ true: 'yes', false: 'no' })[flag];

function holeValues({ number, pickedUp, fairway, fairwaySide, gir, ...hole }) {
  const cells = {
    ...hole,
    strokes: pickedUp ? 'X' : hole.strokes,
    fairway: fairway === 'na' ? null : (fairwaySide ?? fairway),
    gir: yesOrNo(gir),
  };
  return Object.entries(cells).map(([field, cell]) => [holeField(field, number), cell]);
}

function rowOf({ courseName: course, teeName: tee, courseRating: rating, slope, gross, par }, facts, holes) {
  const values = new Map([
    ...Object.entries({ course, tee, rating, slope, grossScore: gross, coursePar: par, ...facts }),
    ...holes.flatMap(holeValues),
  ]);
  return Object.keys(COLUMNS).map((field) => values.get(field));
}

function lineRow(line, localTime) {
  const [date, time] = localTime.split(' ');
  const isFilled = line.thru === line.numbers.length;
  const holes = holesOf(line).map((hole, at) => ({
    ...hole,
    strokeIndex: line.ranks[at],
    pickedUp: isFilled ? hole.strokes === null : line.pickUps?.includes(hole.number),
  }));
  const submitted = yesOrNo(line.submitted || Boolean(line.nine));
  return rowOf(line, { date, time, roundId: line.roundId, submitted, holesPlayed: line.thru }, holes);
}

function pastScoreRow(score) {
  const { id: roundId, date, forHandicap, holes: holesPlayed, holeScores } = score;
  return rowOf(score, { date, roundId, submitted: yesOrNo(forHandicap), holesPlayed }, holeScores ?? []);
}

/** Every finished round and past score in the order played, under a row of headings. Each row holds its whole card. */
export async function exportedRows(db, userId, timeZone) {
  const played = oldestFirst(
    await readFinishedLines(db, userId),
    await readPastScores(db, userId, { withHoles: true }),
  );
  const localTimes = await toLocalTimes(db, played, timeZone);
  const rows = await mapPaced(played, (each, at) =>
    each.roundId ? lineRow(each, localTimes[at]) : pastScoreRow(each),
  );
  return [Object.values(COLUMNS).map(([heading]) => heading), ...rows];
}
