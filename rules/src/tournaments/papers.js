export const PAPER_SIZES = ['A4', 'Letter'];

/** What an organiser can print, in the order of the day. */
export const PAPERS = {
  scorecards: { name: 'Scorecards', hasCodes: true },
  teeSheetByTime: { name: 'Tee sheet by time' },
  teeSheetByName: { name: 'Tee sheet by name' },
  cartSigns: { name: 'Cart signs' },
  results: { name: 'Results', needsScores: true },
};

/** Why there is nothing to put on a paper yet, or null. */
export function paperProblem(kind, { status, flights }) {
  if (PAPERS[kind].needsScores) return status === 'open' ? 'There are no scores yet.' : null;
  return flights.length === 0 ? 'Make the flights first.' : null;
}
