import { largestOf } from '../games/sides.js';
import { isMatchPlay, ranksTeams } from './eventFormat.js';
import { byTeam, meanIndex } from './teams.js';
import { eventHoles } from './tournament.js';

/** The fewest flights of at most `size`, as even as can be, with the smaller and so quicker ones out first. */
function flightSizes(playerCount, size) {
  const flights = Math.ceil(playerCount / size);
  return Array.from({ length: flights }, (_, position) => Math.floor((playerCount + position) / flights));
}

const DRAW_KEYS = {
  listed: () => 0,
  // A series gives its entries in the order of their standing.
  standing: () => 0,
  handicap: (entry) => entry.index ?? Number.MAX_SAFE_INTEGER,
  random: (_entry, random) => random(),
};

const inDrawOrder = (entries, order, random) =>
  entries
    .map((entry) => ({ entry, key: DRAW_KEYS[order](entry, random) }))
    .sort((a, b) => a.key - b.key)
    .map(({ entry }) => entry);

/** Every hole gets a flight first. Further flights wait behind them, on the longest holes, which clear soonest. */
function shotgunStart(position, holes) {
  const wave = Math.floor(position / holes.length);
  const inOrder = wave === 0 ? holes : [...holes].sort((a, b) => b.par - a.par);
  return { startHole: inOrder[position % holes.length].number, wave };
}

/** Draws entries into flights `{ entries, startHole, minutesAfter }`, the last counted from the first tee time. */
export function drawFlights(entries, holes, { size, order, start, intervalMinutes }, random) {
  const waiting = inDrawOrder(entries, order, random);
  return flightSizes(entries.length, size).map((count, position) => {
    const { startHole, wave } =
      start === 'shotgun' ? shotgunStart(position, holes) : { startHole: holes[0].number, wave: position };
    return { entries: waiting.splice(0, count), startHole, minutesAfter: wave * intervalMinutes };
  });
}

/** Each team's players make sides in their order, and the two teams with the most sides left meet. The rest sit out. */
function pairings(entries, sideSize) {
  const sidesOf = (team) =>
    Array.from({ length: Math.floor(team.length / sideSize) }, (_, i) => team.slice(i * sideSize, (i + 1) * sideSize));
  const teams = byTeam(entries).map(sidesOf);
  const matches = [];
  while (teams.sort((a, b) => b.length - a.length)[1]?.length > 0) {
    matches.push([...teams[0].shift(), ...teams[1].shift()]);
  }
  return matches;
}

/** As `drawFlights`, but a team is never parted, and in match play each flight is one match. */
export function drawEvent(event, entries, options, random) {
  const draw = (units, changes) => drawFlights(units, eventHoles(event), { ...options, ...changes }, random);
  function drawWhole(groups, changes) {
    const units = groups.map((members) => ({ members, index: meanIndex(members) }));
    return draw(units, changes).map((flight) => ({
      ...flight,
      entries: flight.entries.flatMap((unit) => unit.members),
    }));
  }

  if (isMatchPlay(event)) {
    const matches = pairings(inDrawOrder(entries, options.order, random), event.teamSize);
    return drawWhole(matches, { size: 1, order: 'listed' });
  }
  if (!ranksTeams(event)) return draw(entries);
  const teams = byTeam(entries);
  return drawWhole(teams, { size: Math.max(1, Math.floor(options.size / largestOf(teams))) });
}
