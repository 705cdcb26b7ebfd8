// What the tee sheets and cart signs say.
import { dotted, formatHandicap, formatStrokes } from '@golf-community/rules/common/format';
import { byName } from '@golf-community/rules/games/ranking';
import { hasTeams } from '@golf-community/rules/tournaments/eventFormat';
import { byTeam, isPlaying } from '@golf-community/rules/tournaments/teams';
import { eventTee } from '@golf-community/rules/tournaments/tournament';
import { inBatches } from '../../../longWork/pacing.js';

const SEATS_IN_A_CART = 2;
const START_COLUMNS = [
  { heading: 'Time', width: 44, weight: 'bold' },
  { heading: 'Hole', width: 34, weight: 'bold', align: 'centre' },
];

/** The flights in starting order, each with its `card` and the `entries` who will play. */
export function startingFlights({ entries }, flights) {
  const byId = new Map(entries.filter(isPlaying).map((entry) => [entry.id, entry]));
  return flights.flatMap((flight) => {
    const playing = flight.entryIds.map((id) => byId.get(id)).filter((entry) => entry?.card?.id === flight.id);
    return playing.length > 0 ? { ...flight, entries: playing, card: playing[0].card } : [];
  });
}

/** Men's and women's tees of one colour are told apart. */
export function teeName({ tees }, { name, gender }) {
  return gender && tees.filter((tee) => tee.name === name).length > 1 ? `${name} (${gender})` : name;
}

const teeOf = (event, entry) => teeName(event, eventTee(event, entry.teeSetId));
const teamOf = (event, entry) => (hasTeams(event) ? entry.team : null);
const playsOff = ({ line }) => line && formatStrokes(line.playingHandicap);

export function teeSheetByTime({ event, entries, flights }) {
  const player = (entry) => ({
    text: entry.name,
    note: dotted([teamOf(event, entry), teeOf(event, entry), entry.line && `Hcp ${playsOff(entry)}`]),
  });
  const seats = Math.max(...flights.map((flight) => flight.entries.length));
  const players = Array.from({ length: seats }, (_, at) => ({ heading: at === 0 ? 'Players' : null, size: 9.5 }));
  const waiting = entries.filter((entry) => isPlaying(entry) && !entry.card);
  return {
    tables: [
      {
        columns: [...START_COLUMNS, ...players],
        rows: flights.map((flight) => [flight.time, flight.startHole, ...flight.entries.map(player)]),
      },
      { title: 'No flight yet', columns: [{ heading: 'Player' }], rows: waiting.map((entry) => [player(entry)]) },
    ],
  };
}

export function teeSheetByName({ event, entries, flights }) {
  const columns = [
    { heading: 'Player' },
    ...(hasTeams(event) ? [{ heading: 'Team', width: 110 }] : []),
    ...START_COLUMNS,
    { heading: 'Tee', width: 84 },
    { heading: 'Index', width: 42, align: 'right' },
    { heading: 'Hcp', width: 36, align: 'right' },
  ];
  function row(entry) {
    const { time = '–', startHole = '–' } = flights.find(({ id }) => id === entry.roundId) ?? {};
    const team = hasTeams(event) ? [entry.team] : [];
    return [entry.name, ...team, time, startHole, teeOf(event, entry), formatHandicap(entry.index), playsOff(entry)];
  }
  const playing = entries.filter(isPlaying).sort((a, b) => byName(a.name, b.name));
  return { tables: [{ columns, rows: playing.map(row) }] };
}

const inCarts = (riders) => inBatches(riders, SEATS_IN_A_CART);

/** Players ride in their card's order, and partners ride together. */
export function cartSigns({ event, flights }) {
  const rider = (entry) => ({ name: entry.name, team: teamOf(event, entry) });
  const signsOf = ({ entries, time, startHole }) =>
    (event.play ? byTeam(entries) : [entries])
      .flatMap(inCarts)
      .map((cart) => ({ riders: cart.map(rider), time, hole: startHole }));
  return { signs: flights.flatMap(signsOf) };
}
