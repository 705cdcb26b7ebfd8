import { randomUUID } from 'node:crypto';
import { listCourse } from './testCourses.js';
import { PARS } from './testRounds.js';

/** Pars, but for these holes' strokes over par. */
export const parsBut = (over = {}) => PARS.map((par, i) => par + (over[i + 1] ?? 0));

export const columns = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]));

/** `{ Red: [4, 12] }` enters Red1 and Red2 for the team Red, off those handicaps. */
export const teamsOf = (teams) =>
  Object.entries(teams).flatMap(([team, indexes]) =>
    indexes.map((declaredIndex, i) => ({ name: `${team}${i + 1}`, declaredIndex, team })),
  );

/**
 * An event at full allowance, run by a new golfer, with these players entered by name. A player is a name, or
 * `{ name, declaredIndex }`.
 */
export async function startTestEvent({ db, golfer }, players = [], { teeSets, ...setup } = {}) {
  const organiser = await golfer('Sample Organiser');
  const course = await organiser.get(`/courses/${await listCourse(db, { teeSets })}`);
  const event = await organiser.post('/tournaments', {
    name: 'Sample Cup',
    courseId: course.id,
    teeSetId: course.teeSets[0].id,
    date: '2026-06-05',
    format: 'stableford',
    allowance: 100,
    ...setup,
  });
  const url = `/tournaments/${event.id}`;
  const listed = players.map((player) => (typeof player === 'string' ? { name: player } : player));
  const { items: entries } = listed.length
    ? await organiser.post(`${url}/entries`, { players: listed })
    : { items: [] };

  const flightOf = (flight, more) => ({
    mode: 'tournament',
    tournamentId: event.id,
    players: flight.map(({ id, entryId }) => ({ entryId: entryId ?? id })),
    ...more,
  });
  return {
    organiser,
    course,
    event,
    url,
    entries,
    flightOf,
    startFlight: (flight, more) => organiser.post('/rounds', flightOf(flight, more)),
    board: async () => (await organiser.get(`${url}/leaderboard`)).rows,
    async join(name, declaredIndex) {
      const player = await golfer(name);
      const joinCode = event.joinCode.toLowerCase();
      return { ...player, ...(await player.post('/tournaments/join', { joinCode, declaredIndex })) };
    },
  };
}

/** A flight as a phone with no signal makes it: the body of its `POST /rounds`, which serves as its card too. */
export function startedOnPhone(day, flight) {
  const request = day.flightOf(flight, { id: randomUUID() });
  const players = request.players.map((player) => ({ ...player, id: randomUUID(), tee: day.course.teeSets[0] }));
  return { ...request, players };
}
