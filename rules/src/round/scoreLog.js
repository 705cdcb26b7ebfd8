const STATS = ['putts', 'fairway', 'gir', 'penalties'];

/** A write with no `replaces` list replaces its author's earlier ones. Writes naming only each other leave the last. */
function unreplaced(writes) {
  const named = new Set(writes.flatMap((write) => write.replaces ?? []));
  const lastUnlisted = new Map(writes.flatMap((write, i) => (write.replaces ? [] : [[write.authorId, i]])));
  const left = writes.filter((write, i) => !named.has(write.writeId) && i >= (lastUnlisted.get(write.authorId) ?? 0));
  return left.length > 0 ? left : writes.slice(-1);
}

function mergedStats(agreeing, playerUserId) {
  const isOwn = (write) => Number(write.authorId === playerUserId);
  const ownFirst = [...agreeing].sort((a, b) => isOwn(b) - isOwn(a));
  const recording = (stat) => ownFirst.find((write) => write[stat] != null);
  const stats = Object.fromEntries(STATS.map((stat) => [stat, recording(stat)?.[stat] ?? null]));
  // A green that anyone set comes before one that is left to follow the score.
  return { ...stats, girFollows: (recording('gir') ?? recording('girFollows'))?.girFollows ?? null };
}

/** A hole that the organiser has emptied starts afresh, unlocked, so that its real score can still be marked. */
export const sinceEmptied = (writes) =>
  writes.slice(writes.findLastIndex((write) => write.correction && write.cleared) + 1);

/**
 * Reads one player's writes for one hole, in order of arrival. `score` is what counts, or null; `held` are the writes
 * that met a lock and would change it. A score outlasts a clearing that did not know of it.
 */
export function settleHole(writes, playerUserId) {
  const lastCorrection = writes.findLastIndex((write) => write.correction);
  const inForce = writes.slice(Math.max(0, lastCorrection));
  const current = unreplaced(inForce.filter((write) => !write.held));
  const values = current.filter((write) => !write.cleared);
  const [first] = values;
  const agrees = (write) => (first ? !write.cleared && write.strokes === first.strokes : write.cleared);
  // Each side of a clash in whole, so that choosing one keeps the stats that were entered with it.
  const withItsStats = ({ strokes, pickedUp, authorId }) => {
    const agreeing = values.filter((write) => write.strokes === strokes);
    return { strokes, pickedUp, authorId, ...mergedStats(agreeing, playerUserId) };
  };

  return {
    held: unreplaced(inForce).filter((write) => write.held && !agrees(write)),
    score: first
      ? {
          number: first.number,
          strokes: first.strokes,
          pickedUp: first.pickedUp,
          ...mergedStats(values.filter(agrees), playerUserId),
          writeIds: current.map((write) => write.writeId),
          clash: values.every(agrees) ? null : values.map(({ strokes, authorId }) => ({ strokes, authorId })),
          rivals: values.every(agrees) ? null : values.map(withItsStats),
          corrected: sinceEmptied(writes).some((write) => write.correction),
        }
      : null,
  };
}

/** Whether counting `write` would change or dispute the hole's score. Filling a blank, or a blank stat, does neither. */
export function altersScore(writes, write, playerUserId) {
  const before = settleHole(writes, playerUserId).score;
  if (!before) return false;
  if (write.cleared || write.strokes !== before.strokes) return true;
  const after = settleHole([...writes, { ...write, held: false }], playerUserId).score;
  const isChanged = (field) => before[field] !== null && after[field] !== before[field];
  return STATS.some(isChanged) || after.strokes !== before.strokes || Boolean(before.clash) !== Boolean(after.clash);
}

/** Indexes a round's log, answering `(playerId, holeNumber) => writes`. */
export function writesByHole(log) {
  const groups = new Map();
  for (const write of log) {
    const key = `${write.playerId} ${write.number}`;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(write);
  }
  return (playerId, number) => groups.get(`${playerId} ${number}`) ?? [];
}

/** The holes of a Card's line on which its player replaced the write that someone else `marked` with a lower score. */
export const loweredHoles = (line, writesOn) =>
  line.holes.flatMap(({ number, strokes, pickedUp, writeIds }) => {
    const marked = writesOn(line.id, number).findLast((write) => !write.held && write.authorId !== line.userId);
    const isReplaced = marked && !marked.cleared && !writeIds.includes(marked.writeId);
    return isReplaced && !pickedUp && (marked.pickedUp || strokes < marked.strokes) ? { number, strokes, marked } : [];
  });
