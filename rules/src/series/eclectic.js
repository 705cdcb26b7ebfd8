import { sum } from '../common/arithmetic.js';
import { rankBoard } from '../games/ranking.js';

// More than any card can be over par, so that a fuller card always ranks first.
const A_MISSING_HOLE = 10_000;

function eclecticRow(member, rounds, numbers) {
  const best = new Map();
  const cells = rounds.map((round) => {
    const holes = round.results.get(member.id)?.holes ?? [];
    const bettered = holes.filter((hole) => hole.toPar < (best.get(hole.number)?.toPar ?? Infinity));
    for (const hole of bettered) best.set(hole.number, hole);
    return holes.length > 0 ? { figure: bettered.length, counted: true } : null;
  });
  const totalOf = (field) => (best.size > 0 ? sum([...best.values()].map((hole) => hole[field])) : null);
  return {
    memberId: member.id,
    name: member.name,
    status: 'playing',
    thru: best.size,
    total: totalOf('toPar'),
    strokes: totalOf('score'),
    holes: numbers.map((number) => best.get(number) ?? { number, score: null, toPar: null }),
    rounds: cells,
  };
}

/** A round's `figure` is the number of holes that it bettered. */
export function eclecticStandings({ members }, rounds) {
  const numbers = [...new Set(rounds.flatMap((round) => round.numbers))].sort((a, b) => a - b);
  const rows = members.map((member) => eclecticRow(member, rounds, numbers));
  return { unit: 'toPar', rows: rankBoard(rows, (row) => row.total + A_MISSING_HOLE * (numbers.length - row.thru)) };
}
