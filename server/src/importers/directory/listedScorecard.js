import { faultyIndexAt, settleStrokeIndexes } from '@golf-community/rules/courses/strokeIndexes';

const SMALLEST_PAR = { 9: 27, 18: 54 };
const LARGEST_PAR_OF_NINE = 40;

const isGiven = (figure) => figure !== null;

/** A file that lists holes one by one may count only those it has, so its total par is trusted before its count. */
export function holeCountOf({ pars, par, holes }) {
  if (pars.slice(9).some(isGiven)) return 18;
  if (!pars.some(isGiven) && holes in SMALLEST_PAR && !par) return holes;
  if (par >= SMALLEST_PAR[18]) return holes === 9 && !pars.some(isGiven) ? 9 : 18;
  return par >= SMALLEST_PAR[9] && par <= LARGEST_PAR_OF_NINE ? 9 : undefined;
}

function strokeIndexProblem(indexes) {
  const at = faultyIndexAt(indexes);
  if (at >= 0)
    return `Its stroke indexes are left out: hole ${at + 1} has ${indexes[at] ?? 'none'}${indexes[at] >= 1 && indexes[at] <= 18 ? ' again' : ''}.`;
}

/** The scorecard that a listing's figures make: `holes` when every par is there, and a `problem` for what is left out. */
export function listedScorecard(facts) {
  const pars = facts.pars.slice(0, holeCountOf(facts) ?? 9);
  if (!pars.every(isGiven)) return {};
  const badAt = pars.findIndex((par) => par < 3 || par > 5);
  if (badAt >= 0) return { problem: `Its card is left out: hole ${badAt + 1} has par ${pars[badAt]}, not 3 to 5.` };

  const indexes = settleStrokeIndexes(facts.strokeIndexes.slice(0, pars.length));
  const problem = indexes.some(isGiven) ? strokeIndexProblem(indexes) : undefined;
  return {
    holes: pars.map((par, at) => ({ number: at + 1, par, strokeIndex: problem ? null : indexes[at] })),
    problem,
  };
}
