/** The first of `items` that fit in `budget`, passing over any that is too large for what is left. */
export function firstThatFit(items, budget, sizeOf) {
  let left = budget;
  return items.filter((item) => {
    const size = sizeOf(item);
    if (size > left) return false;
    left -= size;
    return true;
  });
}
