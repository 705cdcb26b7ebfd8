import { listCourse } from './testCourses.js';

export const columns = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]));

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
    date: '2027-06-05',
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
