import { play } from './sampleRounds.js';

const DAY_MS = 24 * 60 * 60_000;
const TEAMS = [
  { name: 'Gannets', colour: 'blue' },
  { name: 'Puffins', colour: 'red' },
];

/** Adds a round `daysAgo` in which each of `flights`, given as places on the roster, plays its first `holes`. */
async function addRound(organiser, seriesId, { daysAgo, flights, holes = 18, ...details }) {
  const course = organiser.homeCourse;
  const date = new Date(Date.now() - daysAgo * DAY_MS).toISOString().slice(0, 10);
  const venue = { seriesId, date, courseId: course.id, teeSetId: course.teeSets[1].id };
  const { id: tournamentId, entries } = await organiser.post('/tournaments', { ...venue, ...details });
  for (const flight of flights) {
    const players = flight.map((at) => ({ entryId: entries[at].id }));
    const forms = flight.map((at) => entries[at].index);
    await play(organiser, course, { mode: 'tournament', tournamentId, daysAgo, holes, players, forms });
  }
  if (holes === 18) await organiser.post(`/tournaments/${tournamentId}/finish`, {});
}

/** For four `players`: a season of the organiser's group, and a cup whose singles are half paired and half played. */
export async function addSampleSeries(organiser, players) {
  async function start(details) {
    const { id } = await organiser.post('/series', details);
    await organiser.post(`/series/${id}/members`, {
      players: players.map((player, at) => ({ ...player, team: TEAMS[at % 2].name })),
    });
    return id;
  }
  const everyone = [[0, 2, 1, 3]];
  const [group] = (await organiser.get('/me/groups')).items;
  const season = await start({ name: 'Sample Order of Merit', scoring: 'merit', groupId: group.id });
  await addRound(organiser, season, { name: 'Sample Opener', format: 'stableford', daysAgo: 20, flights: everyone });

  const cup = await start({ name: 'Sample Links Cup', scoring: 'cup', options: { teams: TEAMS, plannedPoints: 3 } });
  await addRound(organiser, cup, {
    name: 'Sample Four-balls',
    format: 'match',
    play: 'betterBall',
    daysAgo: 2,
    flights: everyone,
  });
  await addRound(organiser, cup, { name: 'Sample Singles', format: 'match', daysAgo: 1, holes: 9, flights: [[0, 1]] });
}
