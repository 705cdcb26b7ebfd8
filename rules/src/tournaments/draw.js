/** The fewest flights of at most `size`, as even as can be, with the smaller and so quicker ones out first. */
function flightSizes(playerCount, size) {
  const flights = Math.ceil(playerCount / size);
  return Array.from({ length: flights }, (_, position) => Math.floor((playerCount + position) / flights));
}

const DRAW_KEYS = {
  listed: () => 0,
  handicap: (entry) => entry.index ?? Number.MAX_SAFE_INTEGER,
  random: (_entry, random) => random(),
};

/** Every hole gets a flight first. Further flights wait behind them, on the longest holes, which clear soonest. */
function shotgunStart(position, holes) {
  const wave = Math.floor(position / holes.length);
  const inOrder = wave === 0 ? holes : [...holes].sort((a, b) => b.par - a.par);
  return { startHole: inOrder[position % holes.length].number, wave };
}

/** Draws entries into flights `{ entries, startHole, minutesAfter }`, the last counted from the first tee time. */
export function drawFlights(entries, holes, { size, order, start, intervalMinutes }, random) {
  const waiting = entries
    .map((entry) => ({ entry, key: DRAW_KEYS[order](entry, random) }))
    .sort((a, b) => a.key - b.key)
    .map(({ entry }) => entry);

  return flightSizes(entries.length, size).map((count, position) => {
    const { startHole, wave } =
      start === 'shotgun' ? shotgunStart(position, holes) : { startHole: holes[0].number, wave: position };
    return { entries: waiting.splice(0, count), startHole, minutesAfter: wave * intervalMinutes };
  });
}
