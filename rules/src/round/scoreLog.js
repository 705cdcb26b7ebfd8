import { sideMissed, STAT_FIELDS } from './holeScore.js';

/**
 * Those of a hole's writes that stand, kept up as each arrives. A correction replaces all before it, and a write with no
 * `replaces` list its author's earlier ones. Writes naming only each other leave the last.
 */
function standing(writes = []) {
  const [left, scored, idsByAuthor, replaced] = [new Map(), new Map(), new Map(), new Set()];
  let last;

  function add(write) {
    if (write.correction) for (const known of [left, scored, idsByAuthor, replaced]) known.clear();
    const ownIds = idsByAuthor.get(write.authorId) ?? [];
    for (const id of write.replaces ?? ownIds.splice(0)) {
      replaced.add(id);
      left.delete(id);
      scored.delete(id);
    }
    ownIds.push(write.writeId);
    idsByAuthor.set(write.authorId, ownIds);
    last = write;
    if (replaced.has(write.writeId)) return;
    left.set(write.writeId, write);
    if (!write.cleared) scored.set(write.writeId, write);
  }

  const all = () => (left.size === 0 && last ? [last] : [...left.values()]);
  const firstScore = () => (left.size === 0 && !last?.cleared ? last : scored.values().next().value);
  writes.forEach(add);
  return { add, all, firstScore };
}

/** Each stat as the player themself recorded it, or else as the first to record it did. */
function mergedStats(agreeing, playerUserId) {
  const stats = { putts: null, fairway: null, fairwaySide: null, gir: null, penalties: null, girFollows: null };
  function fillFrom({ putts, fairway, fairwaySide, gir, penalties, girFollows }) {
    // A green that anyone set comes before one that is left to follow the score.
    if (stats.gir === null && (gir != null || stats.girFollows === null)) stats.girFollows = girFollows ?? null;
    stats.putts ??= putts ?? null;
    stats.fairway ??= fairway ?? null;
    stats.fairwaySide ??= fairwaySide ?? null;
    stats.gir ??= gir ?? null;
    stats.penalties ??= penalties ?? null;
  }
  for (const write of agreeing) if (write.authorId === playerUserId) fillFrom(write);
  for (const write of agreeing) if (write.authorId !== playerUserId) fillFrom(write);
  stats.fairwaySide = sideMissed(stats);
  return stats;
}

/** Each side of a clash in whole, so that choosing one keeps the stats that were entered with it. */
function rivalsOf(values, playerUserId) {
  const stats = new Map();
  for (const strokes of new Set(values.map((write) => write.strokes))) {
    const agreeing = values.filter((write) => write.strokes === strokes);
    stats.set(strokes, mergedStats(agreeing, playerUserId));
  }
  return values.map(({ strokes, pickedUp, authorId }) => ({ strokes, pickedUp, authorId, ...stats.get(strokes) }));
}

/** A hole that the organiser has emptied starts afresh, unlocked, so that its real score can still be marked. */
export const sinceEmptied = (writes) =>
  writes.slice(writes.findLastIndex((write) => write.correction && write.cleared) + 1);

/**
 * Reads the writes for one score or one call, in order of arrival. The `first` of those that stand counts, and they are
 * `rivals` if their values differ. Those `held` met a lock and would change it. A value outlasts a clearing that did not
 * know of it.
 */
export function settleWrites(writes, valueOf) {
  const counted = standing(writes.filter((write) => !write.held));
  const [current, first] = [counted.all(), counted.firstScore()];
  const values = current.filter((write) => !write.cleared);
  const agrees = (write) => (first ? !write.cleared && valueOf(write) === valueOf(first) : write.cleared);
  const isWaiting = (write) => write.held && !agrees(write);
  return {
    first,
    agreeing: values.filter(agrees),
    rivals: values.every(agrees) ? null : values,
    writeIds: current.map((write) => write.writeId),
    held: writes.some(isWaiting) ? standing(writes).all().filter(isWaiting) : [],
  };
}

/** One player's writes for one hole: the `score` that counts, or null, and those that are `held`. */
export function settleHole(writes, playerUserId) {
  const { first, agreeing, rivals, writeIds, held } = settleWrites(writes, (write) => write.strokes);
  if (!first) return { held, score: null };
  const { putts, fairway, fairwaySide, gir, penalties, girFollows } = mergedStats(agreeing, playerUserId);
  const score = {
    number: first.number,
    strokes: first.strokes,
    pickedUp: first.pickedUp,
    putts,
    fairway,
    fairwaySide,
    gir,
    penalties,
    girFollows,
    writeIds,
    clash: rivals && rivals.map(({ strokes, authorId }) => ({ strokes, authorId })),
    rivals: rivals && rivalsOf(rivals, playerUserId),
    corrected: sinceEmptied(writes).some((write) => write.correction),
  };
  return { held, score };
}

/** For each of a hole's writes, the one whose strokes counted once it had arrived, or null. */
export function countedAfterEach(writes) {
  const counted = standing();
  return writes.map((write) => {
    if (!write.held) counted.add(write);
    return counted.firstScore() ?? null;
  });
}

/** Whether a line, or the lines on one ball, have a score, counted or held, that nobody has taken away. */
export function hasScore(log, playerId, ...partnerIds) {
  const own = log.filter((write) => write.playerId === playerId || partnerIds.includes(write.playerId));
  const writesOn = writesByHole(own, () => playerId);
  return [...new Set(own.map((write) => write.number))].some((number) => {
    const { score, held } = settleHole(writesOn(playerId, number));
    return score !== null || held.length > 0;
  });
}

/** Whether counting `write` would change or dispute the hole's score. Filling a blank, or a blank stat, does neither. */
export function altersScore(writes, write, playerUserId) {
  const before = settleHole(writes, playerUserId).score;
  if (!before) return false;
  if (write.cleared || write.strokes !== before.strokes) return true;
  const after = settleHole([...writes, { ...write, held: false }], playerUserId).score;
  const isChanged = (field) => before[field] !== null && after[field] !== before[field];
  return (
    STAT_FIELDS.some(isChanged) || after.strokes !== before.strokes || Boolean(before.clash) !== Boolean(after.clash)
  );
}

/** Indexes a round's log, answering `(playerId, holeNumber) => writes`. Those who play one ball share theirs. */
export function writesByHole(log, ballOf = (playerId) => playerId) {
  const balls = new Map();
  for (const write of log) {
    const ball = ballOf(write.playerId);
    if (!balls.has(ball)) balls.set(ball, []);
    (balls.get(ball)[write.number] ??= []).push(write);
  }
  return (playerId, number) => balls.get(ballOf(playerId))?.[number] ?? [];
}

/** The holes of a Card's line on which its player replaced the write that someone else `marked` with a lower score. */
export const loweredHoles = (line, writesOn) =>
  line.holes.flatMap(({ number, strokes, pickedUp, writeIds }) => {
    const marked = writesOn(line.id, number).findLast((write) => !write.held && write.authorId !== line.userId);
    const isReplaced = marked && !marked.cleared && !writeIds.includes(marked.writeId);
    return isReplaced && !pickedUp && (marked.pickedUp || strokes < marked.strokes) ? { number, strokes, marked } : [];
  });
