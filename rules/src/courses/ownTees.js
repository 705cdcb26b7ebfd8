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
