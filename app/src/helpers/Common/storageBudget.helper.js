/** The first of `items` that fit in `room`, passing over any that is too large for what is left. */
export function firstThatFit(items, room, sizeOf) {
  let left = room;
  return items.filter((item) => {
    const size = sizeOf(item);
    if (size > left) return false;
    left -= size;
    return true;
  });
}
