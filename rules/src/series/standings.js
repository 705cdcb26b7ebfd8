import { placeOf } from '../games/ranking.js';
import { cupStandings } from './cup.js';
import { eclecticStandings } from './eclectic.js';
import { meritStandings } from './merit.js';
import { roundProblem } from './series.js';
import { totalStandings } from './total.js';

const STANDINGS = { total: totalStandings, cup: cupStandings, merit: meritStandings, eclectic: eclecticStandings };

/** A round does not count if it has no weight, or has been changed into something that the series cannot add up. */
export function countingRounds(scoring, rounds, eventOf = (round) => round) {
  const possible = rounds.filter((round) => round.weight > 0 && !roundProblem(scoring, eventOf(round)));
  return possible.filter((round) => !roundProblem(scoring, eventOf(round), eventOf(possible[0])));
}

/** The board of a series `{ scoring, options, finished, members }`, from each round's `roundResults` and `weight`. */
export function seriesStandings(series, allRounds) {
  const rounds = countingRounds(series.scoring, allRounds, (round) => round.summary);
  const board = STANDINGS[series.scoring](series, rounds);
  const firstPlaced = board.rows.filter(({ position }) => series.finished && position && placeOf(position) === 1);
  return {
    rounds: rounds.map(({ summary, weight }) => ({ ...summary, weight })),
    winners: firstPlaced.map(({ name }) => name),
    ...board,
  };
}

/** A no-return has no total, but may play on until the cut. */
export const isStillIn = ({ missedCut, status }) => !missedCut && ['playing', 'no_return'].includes(status);

/** The entries to draw, without those who missed the cut. `byStanding` puts guests first and the leaders last. */
export function fieldToDraw(entries, rows, byStanding) {
  const places = new Map(rows.map(({ memberId }, at) => [memberId, at]));
  const placeIn = ({ memberId }) => places.get(memberId) ?? rows.length;
  const field = entries.filter((entry) => !rows[placeIn(entry)]?.missedCut);
  return byStanding ? field.sort((a, b) => placeIn(b) - placeIn(a)) : field;
}
