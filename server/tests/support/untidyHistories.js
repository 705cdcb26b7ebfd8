/** Long, untidy score histories in the shapes that golfers keep, each with the rounds that it holds. */
import fc from 'fast-check';

const PARS = [4, 5, 3, 4, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 4, 3, 4, 5];
const NUMBERS = PARS.map((_, at) => at + 1);
const COURSES = ['Sample Heath', "St. Mary's G.C., Old", 'Château Vert', 'Pine Hollow (North)'];
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
export const GOLFER = 'Sam Sample';

const sum = (values) => values.reduce((total, value) => total + (value ?? 0), 0);
const quoted = (cell) => (/[",;\n]/.test(cell ?? '') ? `"${cell.replaceAll('"', '""')}"` : cell);
const table = (rows, separator = ',') => rows.map((row) => row.map(quoted).join(separator)).join('\r\n');

/** Sixty rounds, with front and back nines among them, and now and then two in a day at one course. */
function playSeason(seed) {
  const overPar = fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 18, maxLength: 18 });
  return fc.sample(fc.noBias(overPar), { seed, numRuns: 60 }).map((overs, at) => {
    const outing = at % 20 === 2 ? at - 1 : at;
    const time = new Date(Date.UTC(2025, 0, 3 + outing * 5, outing === at ? 9 : 15));
    const plays = (hole) => (at % 10 === 4 ? hole < 9 : at % 10 !== 7 || hole >= 9);
    const strokes = overs.map((over, hole) => (plays(hole) ? PARS[hole] + over : null));
    const date = time.toISOString().slice(0, 10);
    const [year, month, day] = date.split('-').map(Number);
    return {
      ...{ at, time, date, year, month, day, strokes },
      course: COURSES[outing % COURSES.length],
      putts: overs.map((over, hole) => (plays(hole) ? 1 + (over % 2) : null)),
      holes: strokes.filter(Boolean).length,
      gross: sum(strokes),
    };
  });
}

const american = ({ year, month, day }) => `${month}/${day}/${year}`;
const withNines = (cells, front, back) => [...cells.slice(0, 9), front, ...cells.slice(9), back];
const withSubtotals = (cells) => withNines(cells, sum(cells.slice(0, 9)), sum(cells.slice(9)));
const played = (round) => NUMBERS.filter((number) => round.strokes[number - 1]);

const SHAPES = {
  'a row a round, with a title, a par row, subtotals and an average': (rounds) =>
    table([
      ['My golf log'],
      [],
      ['Date', 'Course', 'Tees', ...withNines(NUMBERS, 'Out', 'In'), 'Total', 'Net', 'Notes'],
      ['', 'Par', '', ...withSubtotals(PARS), 72],
      ...rounds.flatMap((round) => [
        [
          american(round),
          ` ${round.course} `,
          'White',
          ...withSubtotals(round.strokes),
          round.gross,
          round.gross - 9,
          'Windy,\n"cold"',
        ],
        ...(round.at % 13 ? [] : [['', '', '']]),
      ]),
      ['Average', '', '', ...withSubtotals(PARS.map((par) => par + 1.5)), 99],
    ]),
  'a row a round, day first, with dashes and the headings repeated': (rounds) =>
    table(
      rounds.flatMap((round) => [
        ...(round.at % 25 ? [] : [['Date played', 'Golf Course', ...NUMBERS.map((n) => `Hole #${n}`), 'Gross']]),
        [`${round.day}.${round.month}.${round.year}`, round.course, ...round.strokes.map((n) => n ?? '-'), round.gross],
      ]),
      ';',
    ),
  'a row a round, with putts beside each hole': (rounds) =>
    table([
      ['round_id', 'round_date', 'course_name', ...NUMBERS.flatMap((n) => [`hole_${n}_score`, `hole_${n}_putts`])],
      ...rounds.map((round) => [
        round.at,
        `${round.date} 00:00:00`,
        round.course,
        ...round.strokes.flatMap((n, hole) => [n ?? 'NA', round.putts[hole] ?? 'NA']),
      ]),
    ]),
  'no course column, as a data frame saves it': (rounds) =>
    table([
      ['', 'Date', ...NUMBERS.map((n) => `H${n}`), 'Gross_Score'],
      ...rounds.map((round) => [
        round.at,
        round.date,
        ...round.strokes.map((n) => n?.toFixed(1)),
        round.gross.toFixed(1),
      ]),
    ]),
  'several golfers, with names typed unevenly': (rounds) =>
    table([
      ['Week', 'Date', 'Course', 'Name', 'Hcp', ...NUMBERS.map((n) => `h${n}`), 'total'],
      ...rounds.flatMap((round) => [
        [round.at, american(round), round.course, 'Eve Example', 2, ...PARS, 72],
        [
          round.at,
          american(round),
          round.course,
          round.at % 7 ? GOLFER : 'sam  sample ',
          20,
          ...round.strokes.map((n) => n ?? 0),
          round.gross,
        ],
      ]),
    ]),
  'several golfers, with the date and course only on the first of each group': (rounds) =>
    table([
      ['Date', 'Course', 'Player', ...NUMBERS, 'Total'],
      ...rounds.flatMap((round) => [
        [round.date, round.course, 'Eve Example', ...PARS, 72],
        ['', '', GOLFER, ...round.strokes, round.gross],
      ]),
    ]),
  'totals from a handicap record': (rounds) =>
    table([
      ['Score history'],
      ['Played', 'Course Name', 'Holes', 'Adjusted Gross Score', 'C.R./Slope', 'PCC', 'Diff.'],
      ...rounds.map((round) => [
        `${MONTHS[round.month - 1]} ${round.day}, ${round.year}`,
        round.course,
        round.holes,
        `${round.gross}${'HA'[round.at % 2]}`,
        round.holes === 9 ? '35.6/125' : '71.2/125',
        '-',
        20.1,
      ]),
    ]),
  'totals with each nine, decimal commas and no count of holes': (rounds) =>
    table(
      [
        ['Date', 'Club', 'Par', 'CR', 'Slope', 'Front 9', 'Back 9', 'Total', 'Putts', 'Points'],
        ...rounds.map((round) => [
          `${round.day}-${MONTHS[round.month - 1]}-25`,
          round.course,
          72,
          '71,2',
          125,
          sum(round.strokes.slice(0, 9)) || '',
          sum(round.strokes.slice(9)) || '',
          round.gross,
          sum(round.putts),
          30,
        ]),
      ],
      ';',
    ),
  'Golf Pad, with a partner': (rounds) =>
    table([
      'player name,date,course name,tee name,hole number,hole par,total strokes,putts,penalties,sand shots,fairway,GIR'.split(
        ',',
      ),
      ...rounds.flatMap((round) =>
        [GOLFER, 'Eve Example'].flatMap((name) =>
          PARS.map((par, hole) => [
            name,
            american(round),
            round.course,
            'White',
            hole + 1,
            par,
            name === GOLFER ? (round.strokes[hole] ?? 0) : par,
            round.putts[hole] ?? 0,
            0,
            0,
            par === 3 ? '' : ['left', 'yes', 'right'][hole % 3],
            hole % 2 ? 'yes' : '',
          ]),
        ),
      ),
    ]),
  'a row a hole, dated on the first hole, with a total under each round': (rounds) =>
    table(
      [
        ['Date', 'Course', 'Hole', 'Par', 'Score', 'Putts'],
        ...rounds.flatMap((round) => [
          ...played(round).map((n, row) => [
            row ? '' : round.date,
            row ? '' : round.course,
            n,
            PARS[n - 1],
            round.strokes[n - 1],
            round.putts[n - 1],
          ]),
          ['', '', 'Total', '', round.gross, sum(round.putts)],
        ]),
      ],
      '\t',
    ),
  '18Birdies, with zeros, bare totals and empty rounds': (rounds) =>
    JSON.stringify({
      myData: {
        accountData: { userName: GOLFER },
        activityData: {
          rounds: [
            {
              id: 'empty',
              timestamp: 1735700000000,
              clubId: { id: 'c0' },
              score: 0,
              strokes: 0,
              holeStrokes: PARS.map(() => 0),
            },
            ...rounds.map((round) => ({
              id: `r${round.at}`,
              timestamp: round.time.getTime(),
              clubId: { id: `c${COURSES.indexOf(round.course)}` },
              score: round.gross - round.holes * 4,
              strokes: round.gross,
              holeStrokes: round.strokes
                .slice(0, round.at % 20 === 4 ? 9 : 18)
                .map((n) => (round.at % 6 ? (n ?? 0) : 0)),
            })),
          ],
        },
        clubData: { playedClubs: COURSES.map((name, at) => ({ clubId: `c${at}`, name })) },
      },
    }),
  'Hole19, with nines and an unscored round': (rounds) =>
    JSON.stringify({
      data: [
        { started_at: '2025-01-01 09:30:00 UTC', course: { name: COURSES[0] }, tee: null, scores: [] },
        ...rounds.map((round) => ({
          started_at: `${round.date} ${round.time.toISOString().slice(11, 19)} UTC`,
          course: { name: round.course },
          tee: round.at % 3 ? { name: 'white' } : null,
          scores: (round.at % 20 < 10 ? played(round) : NUMBERS).map((n) => ({
            hole: { sequence: n, si: n, par: PARS[n - 1] },
            total_of_strokes: round.strokes[n - 1],
            total_of_putts: round.putts[n - 1],
            fairway_hit: ['center', 'left', 'target', null][n % 4],
            scratched: false,
          })),
        })),
      ],
    }),
};

export function untidyHistories(seed) {
  const rounds = playSeason(seed);
  return Object.entries(SHAPES).map(([shape, write]) => ({ shape, rounds, bytes: Buffer.from(write(rounds)) }));
}
