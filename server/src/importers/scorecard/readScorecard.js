import { sum } from '@golf-community/rules/common/arithmetic';
import { teeTitle } from '@golf-community/rules/courses/tees';
import { MAX_TEE_SETS, teeSetSchema } from '@golf-community/rules/schemas/course';
import { UNNAMED_TEE } from '../../features/courses/teeSets.js';
import { invalid } from '../../http/refusals.js';
import { decimalIn, wholeNumberIn } from '../../tables/cells.js';
import { unitIn, unitsStatedIn } from './labels.js';
import { LENGTH_WITH_UNIT, readLines } from './readLines.js';

const SHORTEST_HOLE = 25;
const SUMS = { out: [0, 9], in: [9, 18], total: [0, 18] };

const figuresOn = (line, holeCount) =>
  Array.from({ length: holeCount }, (_, at) => wholeNumberIn(line?.holes.get(at + 1)));

const isTee = (line) =>
  line.kind === 'tee' && figuresOn(line, 18).some((length) => length >= SHORTEST_HOLE || Number.isNaN(length));

function holeCountOf(holeNumbers, lines) {
  const used = holeNumbers.filter((number) => lines.some((line) => line.holes.has(number)));
  const stray = used.find((number) => number < 1 || number > 18);
  if (stray !== undefined) throw invalid(`The card has a hole ${stray}. A course has 9 or 18 holes, so remove it.`);
  return used.some((number) => number > 9) ? 18 : 9;
}

/** The par or stroke index line for a tee: its own, else its gender's, else everyone's. */
function lineFor(kind, lines, tee, gender) {
  const fits = (line) => line.kind === kind && (!line.tee || line.tee === tee.tee);
  const suitability = (line) => (line.tee ? 4 : 0) + (line.gender === (gender ?? 'men') ? 2 : line.gender ? 0 : 1);
  const [best, ...others] = lines.filter(fits).sort((a, b) => suitability(b) - suitability(a));
  const repeats = others.filter((line) => suitability(line) === suitability(best) && line.label === best.label);
  return repeats.length ? lineBeside(tee, [best, ...repeats], lines) : best;
}

/** British cards print "White, Yellow, Par, SI, Red, Par, SI": each group of tees ends with its own, or starts with it. */
function lineBeside(tee, repeats, lines) {
  const places = repeats.map((line) => lines.indexOf(line));
  const teePlaces = lines.flatMap((line, at) => (isTee(line) ? at : []));
  const groups = new Set(teePlaces.map((at) => places.filter((place) => place < at).length));
  const firstGroup = Math.min(...groups);
  if (groups.size !== repeats.length || Math.max(...groups) - firstGroup >= repeats.length) {
    const { label } = repeats[0];
    throw invalid(`"${label}" is on the card twice. Say whose each is, as "Men's ${label}" or "Red ${label}".`);
  }
  return repeats[places.filter((place) => place < lines.indexOf(tee)).length - firstGroup];
}

/** A tee's ratings by the gender that each is marked with, or by `open`. */
function ratingsOf(tee) {
  const ratings = {};
  function rate(gender, field, figure) {
    const earlier = ratings[gender]?.[field];
    if (earlier !== undefined && !Object.is(earlier, figure)) {
      const what = field === 'slope' ? 'slope' : 'rating';
      throw invalid(
        `${tee.name} has two ${what}s, ${earlier} and ${figure}. Say whose each is, as "Men's ${what}" and "Women's ${what}".`,
      );
    }
    ratings[gender] = { ...ratings[gender], [field]: figure };
  }
  for (const { kind, gender = tee.gender ?? 'open', cell } of tee.figures) {
    const [first, second] = cell.split(/\s*\/\s*/);
    const isRating = kind === 'rating' || kind === 'ratingAndSlope';
    if (isRating) rate(gender, 'courseRating', decimalIn(first));
    if (kind === 'slope' || (isRating && second)) rate(gender, 'slope', wholeNumberIn(second ?? first));
  }
  return ratings;
}

function teeSetsOf(tees, lines, holeCount, unit) {
  const ratesWomen = tees.some((tee) => ratingsOf(tee).women);
  return tees.flatMap((tee) => {
    const ratings = Object.entries(ratingsOf(tee)).sort(([a], [b]) => a.localeCompare(b));
    return (ratings.length ? ratings : [[tee.gender]]).map(([markedFor, rating]) => {
      const gender = markedFor === 'open' ? (ratesWomen ? 'men' : null) : (markedFor ?? null);
      const [pars, indexes] = ['par', 'strokeIndex'].map((kind) => lineFor(kind, lines, tee, gender));
      const [par, strokeIndex, length] = [pars, indexes, tee].map((line) => figuresOn(line, holeCount));
      const holes = par.map((_, at) => ({
        number: at + 1,
        par: par[at],
        strokeIndex: strokeIndex[at],
        [tee.unit ?? unit]: length[at],
      }));
      return { name: tee.name, gender, ...rating, holes };
    });
  });
}

/** A card that prints women's pars or stroke indexes, and marks no tee as theirs, means its shortest. */
function withWomensTee(tees, lines, holeCount) {
  const hasOne = tees.some((tee) => tee.gender === 'women' || ratingsOf(tee).women);
  if (hasOne || !lines.some(({ kind, gender }) => kind !== 'tee' && gender === 'women')) return tees;
  const [shortest] = tees.toSorted((a, b) => sum(figuresOn(a, holeCount)) - sum(figuresOn(b, holeCount)));
  return [...tees, { ...shortest, gender: 'women', figures: [] }];
}

/** What is wrong with a tee, each problem naming its hole. */
function problemsWith(teeSet, { data, error }) {
  if (error) {
    return error.issues.map(({ path: [field, at, part], message }) => {
      if (field !== 'holes' || at === undefined) return `${teeTitle(teeSet)}: ${message}`;
      if (message.startsWith('Hole ')) return message;
      return `Hole ${at + 1}${['yards', 'metres'].includes(part) ? ` from ${teeSet.name}` : ''}: ${message}`;
    });
  }
  const gaps = (isGiven, what) =>
    data.holes.some(isGiven)
      ? data.holes.filter((hole) => !isGiven(hole)).map(({ number }) => `Hole ${number} has no ${what}.`)
      : [];
  return [
    ...gaps((hole) => hole.strokeIndex, 'stroke index'),
    ...gaps((hole) => hole.yards ?? hole.metres, `length from ${teeSet.name}`),
  ];
}

/** A printed sum that is off may be a typo in either place, so it is pointed out and the holes are believed. */
const wrongSums = (line, holeCount) =>
  line.figures.flatMap(({ kind, label, cell }) => {
    const total = SUMS[kind] && sum(figuresOn(line, holeCount).slice(...SUMS[kind]));
    return total && total !== wholeNumberIn(cell)
      ? [{ where: `${line.label}, ${label}`, reason: `${cell} is not the holes' sum, ${total}.` }]
      : [];
  });

function unitOfNotes(notes) {
  const stated = new Set(notes.flatMap(unitsStatedIn));
  return stated.has('metres') && !stated.has('yards') ? 'metres' : 'yards';
}

/** A note may mean the card after all, so one that was not believed is pointed out. */
const notesAgainst = (unit, notes) =>
  notes.flatMap((note) => {
    const other = [unitIn(note), ...unitsStatedIn(note)].find((named) => named !== unit);
    const reason = `Lengths are read as ${unit}. If they are ${other}, head the holes "Hole (${other})".`;
    return other ? [{ where: `"${note}"`, reason }] : [];
  });

/** One card's rows as `{ teeSets, leftOut }`. A card with any fault is refused whole, by hole and reason. */
export function readScorecard(rows, { metres }) {
  const { lines, holeNumbers, holeLabel } = readLines(rows);
  const holeCount = holeCountOf(holeNumbers, lines);
  const measured = lines.filter(isTee);
  const tees = measured.filter(
    (tee) => !measured.some((other) => other.name === tee.name && other.unit === 'metres' && tee.unit === 'yards'),
  );

  const teeLabels = new Set(measured.map((tee) => tee.label));
  const unitNotes = rows
    .flatMap(({ cells }) => cells)
    .filter((cell) => unitIn(cell) && !teeLabels.has(cell) && !LENGTH_WITH_UNIT.test(cell));
  const unit = holeLabel.unit ?? (metres ? 'metres' : unitOfNotes(unitNotes));
  const isUnitMarked = holeLabel.unit || tees.every((tee) => tee.unit);

  const given = teeSetsOf(
    withWomensTee(tees.length ? tees : [parsOnlyTee(lines)], lines, holeCount),
    lines,
    holeCount,
    unit,
  );
  const checked = given.map((teeSet) => teeSetSchema.safeParse(teeSet));
  const titles = given.map(teeTitle);
  const problems = new Set([
    ...given.flatMap((teeSet, at) => problemsWith(teeSet, checked[at])),
    ...titles.filter((title, at) => titles.indexOf(title) < at).map((title) => `${title} is on the card twice.`),
    ...(given.length > MAX_TEE_SETS ? [`A course holds up to ${MAX_TEE_SETS} tees.`] : []),
  ]);
  if (problems.size) throw invalid([...problems].join('\n'));

  const isUsed = (line) =>
    tees.includes(line) ||
    (['par', 'strokeIndex'].includes(line.kind) && (!line.tee || tees.some(({ tee }) => tee === line.tee)));
  return {
    teeSets: checked.map(({ data }) => data),
    leftOut: [
      ...lines
        .filter((line) => !isUsed(line))
        .map(({ label }) => ({ where: `"${label}"`, reason: 'It is not a further tee, par or stroke index.' })),
      ...lines
        .filter((line) => isUsed(line) && line.kind !== 'strokeIndex')
        .flatMap((line) => wrongSums(line, holeCount)),
      ...(isUnitMarked ? [] : notesAgainst(unit, unitNotes)),
    ],
  };
}

const parsOnlyTee = (lines) => ({
  name: UNNAMED_TEE,
  holes: new Map(),
  figures: lines.flatMap((line) => line.figures),
});
