/** The items under each key that `keyOf` gives, in order. Neither Node 20 nor Hermes has `Map.groupBy`. */
export function groupedBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
