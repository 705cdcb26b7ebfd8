export const isSameTee = (a, b) =>
  a.name.toLowerCase() === b.name.toLowerCase() && (a.gender ?? null) === (b.gender ?? null);

/** The listed tee that it stood in for comes back. */
export const withoutOwnTee = (teeSets, teeId) =>
  teeSets.flatMap((tee) => (tee.id === teeId ? (tee.listedTee ?? []) : tee));

/** A golfer's tee takes the place of the listed one of its name and gender, which it carries as `listedTee`. */
export function withOwnTee(teeSets, tee) {
  const others = withoutOwnTee(teeSets, tee.id);
  const listedTee = others.find((other) => !other.own && isSameTee(other, tee));
  if (listedTee) return others.map((other) => (other === listedTee ? { ...tee, listedTee } : other));
  const earlier = teeSets.find((other) => other.id === tee.id && !other.listedTee);
  return earlier ? teeSets.map((other) => (other === earlier ? tee : other)) : [...others, tee];
}

/** A listed tee that is asked for by its id can still be played. */
export const withListedTee = (teeSets, teeId) =>
  teeSets.map((tee) => (tee.listedTee && tee.listedTee.id === teeId ? tee.listedTee : tee));

/** The tee with this id, the golfer's copy that stands in for it, or the listed tee that theirs proved to be. */
export const teeWithId = (teeSets, teeId) =>
  teeSets.find(({ id, listedTee }) => id === teeId || (listedTee && listedTee.id === teeId)) ??
  teeSets.find((tee) => (tee.listedTee ?? tee).formerIds?.includes(teeId));

/** A new tee and a change to a listed one start out shared. What was private, or never on the course, does not. */
export function startsShared(teeSets, tee) {
  if (!tee.name) return true;
  const kept = teeSets.find((other) => isSameTee(other, tee));
  return Boolean(kept) && (!kept.own || kept.private === false);
}

/** A tee that is put together from a club's other cards is confirmed on those. */
export const mayConfirm = (tee) => tee.checked === false && !tee.private && !tee.fromNines;

export const awaitsCheck = (tee) =>
  tee.proposals?.length > 0 || (mayConfirm(tee) && tee.source === 'golfer' && tee.confirmations === 0);
