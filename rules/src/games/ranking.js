// Making a collator is slow enough to show in the app's start-up, so it waits for the first two names that differ.
let collator;
export const byName = (a, b) => (a === b ? 0 : (collator ??= new Intl.Collator('en', { numeric: true })).compare(a, b));

const OUT_OF_THE_RUNNING = ['withdrawn', 'no_return', 'disqualified'];

export const positionText = ({ place, shared }) => `${shared ? 'T' : ''}${place}`;

export const placeOf = (position) => Number(position.replace('T', ''));

/** A row as the net board has it. */
export const onNet = (row) => ({ ...row, toPar: row.netToPar, countback: row.netCountback });

/**
 * Orders rows `{ toPar, thru, name?, status? }`, the lowest figure first, and gives each a `position`: "1", "T2", or
 * null when unranked.
 */
export function rankBoard(rows, figureOf = (row) => row.toPar) {
  function tier(row) {
    if (OUT_OF_THE_RUNNING.includes(row.status)) return 3 + OUT_OF_THE_RUNNING.indexOf(row.status);
    if (row.thru === 0) return 2;
    return figureOf(row) === null ? 1 : 0;
  }
  const isRanked = (row) => tier(row) === 0;
  const byScore = (a, b) => figureOf(a) - figureOf(b) || b.thru - a.thru;
  const ordered = [...rows].sort(
    (a, b) => tier(a) - tier(b) || (isRanked(a) && byScore(a, b)) || byName(a.name, b.name),
  );
  const figures = ordered.filter(isRanked).map(figureOf);
  function positionOf(row) {
    const first = figures.indexOf(figureOf(row));
    return positionText({ place: first + 1, shared: figures[first + 1] === figures[first] });
  }
  return ordered.map((row) => Object.assign({}, row, { position: isRanked(row) ? positionOf(row) : null }));
}
