import { formatHandicap } from '@golf-community/rules/common/format';
import { nameKey } from '@golf-community/rules/common/names';
import { teeTitle } from '@golf-community/rules/courses/tees';
import { eventFormatName, eventSetup, hasTeams } from '@golf-community/rules/tournaments/eventFormat';
import { sideLetters } from '@golf-community/rules/tournaments/teams';
import { eventHoles, eventTee } from '@golf-community/rules/tournaments/tournament';
import { API_URL, WEB_BASE_PATH } from '../../config';
import { dayKey, formatDay } from '../Common/calendar.helper';
import { dotted } from '../Common/wording.helper';
import { ratingText } from '../Courses/courseText.helper';

export const entryOf = (event, userId) => event.entries.find((entry) => entry.userId === userId);

export const flightOf = (event, entry) => event.flights.find((flight) => flight.id === entry?.roundId);

export const entriesOn = (event, flight) =>
  event.entries
    .filter((entry) => entry.roundId === flight.id)
    .sort((a, b) => flight.entryIds.indexOf(a.id) - flight.entryIds.indexOf(b.id));

export const mayLink = (listed, joined) => !listed.userId && joined.userId && !(listed.started && joined.started);

export const withoutFlight = (event) => event.entries.filter((entry) => !entry.roundId && entry.status === 'playing');

/** Each listed name that an entrant with an account shares, as `{ listed, joined }`: most likely one player, in twice. */
export function namesakes({ entries }) {
  const accounts = new Map(entries.filter((entry) => entry.userId).map((entry) => [nameKey(entry.name), entry]));
  return entries
    .filter((entry) => !entry.userId)
    .map((listed) => ({ listed, joined: accounts.get(nameKey(listed.name)) }))
    .filter(({ listed, joined }) => joined && mayLink(listed, joined));
}

/** The soonest of a golfer's events that are still to be played. The list comes latest first. */
export const nextEvents = (events, count) =>
  events.filter(({ status, date }) => status !== 'finished' && date >= dayKey()).slice(-count);

export const namesOf = (entries) => entries.map((entry) => entry.name).join(', ');

export const startText = (flight) => (flight ? `${flight.time} · Hole ${flight.startHole}` : 'No flight yet');

export const eventFacts = (event) => dotted([formatDay(event.date), eventFormatName(event)]);

export const handicapText = ({ index }) => (index === null ? 'No handicap' : `Handicap ${formatHandicap(index)}`);

export const invitation = ({ name, courseName, date, joinCode }) =>
  `Join ${name} at ${courseName} on ${formatDay(date)}. The code is ${joinCode}: ${API_URL}/${WEB_BASE_PATH}/join/${joinCode}`;

export { viewTitle } from '@golf-community/rules/tournaments/leaderboard';

/** An event's details as its form holds them. */
export function detailsAsTyped(event) {
  const { name, date, teeSetId, format, play, teamSize, options } = event;
  const terms = { format, play, teamSize, options, allowance: event.allowanceFollows ? null : event.allowance };
  return { name, date, teeSetId, ...terms, divisionLimits: event.divisionLimits.map((limit) => formatHandicap(limit)) };
}

export const teeOption = (tee) => ({ value: tee.id, label: teeTitle(tee), hint: ratingText(tee) });

/** A first guess at a new flight's start. */
export const nextStart = (event) => ({
  time: event.flights.at(-1)?.time ?? '09:00',
  startHole: eventHoles(event)[0].number,
});

/** The set-up of a flight that a player starts on their phone, with the event's copies of each tee and handicap. */
export function flightSetup(event, entries, startHole) {
  const { id: tournamentId, organiserId, secondOrganiserId, courseId, courseName, teeSetId, allowance, layout } = event;
  const { game, play, options } = eventSetup(event);
  const entryIds = entries.map(({ id }) => id);
  const sides = hasTeams(event) ? sideLetters(event.entries, entryIds) : [];
  const players = entries.map((entry, i) => ({
    entryId: entry.id,
    userId: entry.userId,
    name: entry.name,
    index: entry.index,
    ...(sides[i] && { side: sides[i], team: entry.team }),
    tee: eventTee(event, entry.teeSetId),
  }));
  const venue = { courseId, courseName, teeSetId, layout, startHole };
  return {
    mode: 'tournament',
    tournamentId,
    organiserId,
    secondOrganiserId,
    ...venue,
    game,
    play,
    options,
    allowance,
    players,
  };
}
