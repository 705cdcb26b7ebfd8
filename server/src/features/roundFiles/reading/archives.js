import { invalid } from '../../../http/refusals.js';
import { HOLE_NUMBERS, holeField } from '../columns.js';

// Each app's rounds become records like a spreadsheet's, so that one reader judges them all.

const LEAST_IN_MILLISECONDS = 1e11;

const listIn = (value) => (Array.isArray(value) ? value.map((item) => item ?? {}) : []);

const asCells = (facts) =>
  Object.fromEntries(
    Object.entries(facts)
      .filter(([, value]) => ['string', 'number', 'boolean'].includes(typeof value) && value !== '')
      .map(([field, value]) => [field, String(value)]),
  );

const onHole = (number, facts) => Object.entries(facts).map(([field, value]) => [holeField(field, number), value]);

/** `score` is to par, and a hole of 0 was not played. */
function from18Birdies({ activityData, clubData }, localTime) {
  const clubs = new Map(listIn(clubData?.playedClubs).map(({ clubId, name }) => [clubId, name]));
  return listIn(activityData?.rounds).map(({ id, timestamp, clubId, score, strokes, holeStrokes }) => ({
    roundId: id,
    date: localTime(timestamp * (timestamp < LEAST_IN_MILLISECONDS ? 1000 : 1)),
    course: clubs.get(clubId?.id ?? clubId),
    grossScore: strokes,
    coursePar: score ? strokes - score : null,
    holesPlayed: holeStrokes?.length === 9 ? 9 : null,
    ...Object.fromEntries(
      HOLE_NUMBERS.flatMap((number) => onHole(number, { strokes: holeStrokes?.[number - 1] || null })),
    ),
  }));
}

/** Hole19 writes 0 and false for the stats of a golfer who keeps none. */
function hole19Holes(scores) {
  const keepsStats = scores.some((score) => score.total_of_putts > 0);
  const numbers = scores.map(({ hole }) => hole?.sequence);
  const isNumbered = new Set(numbers.filter((number) => HOLE_NUMBERS.includes(number))).size === scores.length;
  return scores.flatMap((score, at) =>
    onHole(isNumbered ? numbers[at] : at + 1, {
      par: score.hole?.par,
      strokeIndex: score.hole?.si,
      strokes: score.scratched ? 'X' : score.total_of_strokes || null,
      fairway: score.fairway_hit,
      penalties: keepsStats ? score.total_of_penalties : score.total_of_penalties || null,
      ...(keepsStats && !score.scratched && { putts: score.total_of_putts, gir: score.green_in_regulation }),
    }),
  );
}

const fromHole19 = (rounds, localTime) =>
  rounds.map((round) => ({
    roundId: round.share_id,
    date: localTime(Date.parse(round.started_at)),
    course: round.course?.name,
    tee: round.tee?.name,
    format: round.scoring_mode,
    ...Object.fromEntries(hole19Holes(listIn(round.scores).slice(0, HOLE_NUMBERS.length))),
  }));

/** Writes an instant as the golfer's clock read it. Swedish is the locale that writes "2026-05-16 09:30". */
function clockOf(timeZone) {
  try {
    const { format } = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    return (instant) => (new Date(instant) > 0 ? format(instant) : null);
  } catch {
    throw invalid(`"${timeZone}" is not a time zone.`);
  }
}

/** The rounds in an 18Birdies or Hole19 export, as `[{ number, values }]`. */
export function archiveRecords(json, timeZone) {
  const localTime = clockOf(timeZone);
  const listed = listIn(json.data ?? json);
  if (!json.myData && !listed.some((round) => round.started_at)) {
    throw invalid('That JSON file holds no rounds from 18Birdies or Hole19. From another app, export CSV.');
  }
  const rounds = json.myData ? from18Birdies(json.myData, localTime) : fromHole19(listed, localTime);
  return rounds.map((facts, at) => ({ number: at + 1, values: asCells(facts) }));
}
