import { USUAL_OPTIONS } from '../../src/series/series.js';
import { seriesStandings } from '../../src/series/standings.js';

export const TEAMS = [
  { name: 'Blue', colour: 'blue' },
  { name: 'Red', colour: 'red' },
];

export const boardOf = (scoring, names, rounds, { finished = false, ...options } = {}) =>
  seriesStandings(
    {
      scoring,
      finished,
      options: { ...USUAL_OPTIONS, ...options },
      members: names.map((name) => ({ id: name, name })),
    },
    rounds,
  );

/** A closed round of whole cards, from each player's `{ toPar, points, position, level, holes }` by name. */
export function closedRound(byName, format = 'stroke') {
  const resultOf = ({ toPar = 0, points = 0, ...more }) => ({
    status: 'playing',
    thru: 18,
    score: { toPar, points },
    level: 1,
    ...more,
  });
  return {
    weight: 1,
    summary: { status: 'finished', format, holeCount: 18 },
    results: new Map(Object.entries(byName).map(([name, result]) => [name, resultOf(result)])),
    missed: null,
  };
}

/** A closed session in which Blue won `a` matches, Red won `b`, and the rest were `halved`. */
export function closedSession({ a = 0, b = 0, halved = 0 }, weight = 1) {
  const sideOf = (team, points) => ({ team, points, projected: points, memberIds: [] });
  const shares = [...Array(a).fill(1), ...Array(b).fill(0), ...Array(halved).fill(0.5)];
  return {
    weight,
    summary: { status: 'finished', format: 'match', teamSize: 1 },
    matches: shares.map((share) => ({
      status: 'finished',
      nines: [],
      sides: [sideOf('Blue', share), sideOf('Red', 1 - share)],
    })),
  };
}
