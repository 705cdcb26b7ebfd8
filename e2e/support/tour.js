import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { ROUTES } from '../../app/src/constants/routes.constants.js';
import { httpCaller } from '../../scripts/support/httpCaller.js';
import { SAMPLE_COURSE_ID, teeOff } from './cards.js';

export const DEMO = [process.execPath, fileURLToPath(new URL('../../scripts/demo/serve.js', import.meta.url))];
const ROUTE_TABLES = new URL('../../app/src/navigation/routes/', import.meta.url);

const NINE = { date: '2026-06-06', courseId: SAMPLE_COURSE_ID, holes: 9, gross: 46, courseRating: 35.8, slope: 128 };
const AWKWARD_NAMES = ['Sample Featherstonehaugh', 'Sample Li', 'Sample Okafor'];

async function everyRoute() {
  const files = readdirSync(ROUTE_TABLES).filter((file) => file.endsWith('.routes.js'));
  const tables = await Promise.all(files.map((file) => import(new URL(file, ROUTE_TABLES))));
  return tables.flatMap((table) => table.default);
}

export async function demoGolfer(server) {
  const credentials = { email: 'ana@example.com', password: 'a long walk spoiled' };
  const { token, user } = await server.guest.post('/auth/email', credentials);
  return { ...user, user, token, ...httpCaller(server.origin, token) };
}

/** What the golfer has for each `:param`, and for screens that need another kind of round than a finished one. */
async function paramsOf(golfer, partnerNames) {
  const list = async (path) => (await golfer.get(path)).items;
  const firstId = async (path) => (await list(path))[0].id;
  const tournament = await golfer.get(`/tournaments/${await firstId('/tournaments')}`);
  const flight = await golfer.get(`/rounds/${tournament.flights[0].id}/live`);
  const cup = await golfer.get(`/series/${await firstId('/series')}`);
  const everySeries = (await list('/series')).map(({ id, scoring }) => ({ seriesId: id, variant: scoring }));
  const { days } = await golfer.get(`/courses/${SAMPLE_COURSE_ID}/open-days`);
  const { rounds } = await golfer.get('/me/handicap');
  const partners = partnerNames.map((guestName, at) => ({
    guestName,
    declaredIndex: 9 * at + 4.2,
  }));
  const inPlay = await teeOff(golfer, {
    mode: 'fourball',
    players: [golfer, ...partners],
    currency: 'GBP',
    stake: 5,
    sideGames: [{ game: 'skins', stake: 1 }],
  });
  await inPlay.score([1, 2, 3, 4, 5, 6], [0, 1, 1, 2]);
  const playing = { roundId: inPlay.id, teeSetId: inPlay.teeSetId };

  const usual = {
    courseId: SAMPLE_COURSE_ID,
    number: 4,
    roundId: rounds[0].roundId,
    scoreId: (await golfer.post('/me/scores', NINE)).id,
    slotId: (await list(`/courses/${SAMPLE_COURSE_ID}/slots?date=${days[5]}`)).at(-1).id,
    bookingId: await firstId('/bookings'),
    golferId: (await list('/friendships'))[0].golfer.id,
    postId: await firstId('/feed'),
    groupId: await firstId('/me/groups'),
    threadId: (await golfer.post('/forum/threads', { title: 'Winter rules until March?' })).id,
    tournamentId: tournament.id,
    seriesId: cup.id,
    entryId: tournament.entries[0].id,
    code: tournament.joinCode,
  };
  const byScreen = {
    [ROUTES.HOLE_ENTRY]: [playing],
    [ROUTES.FULL_CARD]: [playing],
    [ROUTES.ROUND_GAMES]: [playing],
    [ROUTES.ROUND_PLAYERS]: [playing],
    [ROUTES.ROUND_TEE]: [playing],
    [ROUTES.LIVE_ROUND]: [playing],
    [ROUTES.ENTRANT_PAPER_CARD]: [{ roundId: flight.id, playerId: flight.players[0].id }],
    [ROUTES.SERIES]: everySeries,
    [ROUTES.STANDINGS]: everySeries,
    [ROUTES.PAIRINGS]: [{ tournamentId: cup.rounds.at(-1).id }],
    [ROUTES.NEWS_ITEM]: (await list('/news')).map(({ id, type }) => ({ itemId: id, variant: type })),
  };
  return { usual, byScreen };
}

/** A link to every screen in the app's route tables, on the demo's data. A new route joins by being there. */
export async function tourOf(golfer, partnerNames = AWKWARD_NAMES) {
  const { usual, byScreen } = await paramsOf(golfer, partnerNames);
  const stops = (await everyRoute()).flatMap(({ name, path }) =>
    (byScreen[name] ?? [{}]).map(({ variant, ...own }) => {
      const fill = (_, param) => own[param] ?? usual[param] ?? missing(param, name);
      return [variant ? `${name}-${variant}` : name, path.replace(/:(\w+)\??/g, fill)];
    }),
  );
  // The sign-in screen closes itself for a golfer who is signed in.
  return [...new Map(stops)].filter(([name]) => name !== ROUTES.SIGN_IN);
}

function missing(param, screen) {
  throw new Error(`The tour has no ${param} for the screen ${screen}.`);
}

/** Follows a link without reloading the app. Unless `impatient`, waits until the screen has what it asked for. */
export const visit = (page, path, { impatient = false } = {}) =>
  page.evaluate(
    async ([link, waits]) => {
      const frame = () => new Promise(requestAnimationFrame);
      const loading = () => [...document.querySelectorAll('[role=progressbar]')].some((node) => node.checkVisibility());
      const started = performance.now();
      history.pushState(null, '', link);
      dispatchEvent(new PopStateEvent('popstate'));
      do await frame().then(frame);
      while (waits && loading());
      return performance.now() - started;
    },
    [`/app/${path}`, !impatient],
  );
