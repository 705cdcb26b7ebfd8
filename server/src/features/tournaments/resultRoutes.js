import { z } from 'zod';
import { batched } from '../../db/batched.js';
import { sendCsv } from '../../http/csv.js';
import { cursor } from '../../http/paging.js';
import { found } from '../../http/refusals.js';
import { idParams, listOf } from '../../http/shapes.js';
import { versionedReplies } from '../../http/versionedReplies.js';
import { finishEvent } from './finishing.js';
import { listCorrections, readMarkerLines } from './history.js';
import { leaderboardOf, prizesOf, reviewOf } from './reports.js';
import { resultsTable } from './resultsTable.js';
import { correction, leaderboard, prizes, review, tournament } from './shapes.js';
import { describeEvent, findVisibleEvent, visibleVersions } from './store.js';
import { listStrayScores } from './strayScores.js';

export default async function resultRoutes(app) {
  const { db, readStandings } = app;
  const visibleVersion = batched((views) => visibleVersions(db, views));
  const sendVersioned = versionedReplies();

  const polled = (url, summary, shape, render, { pass } = { pass: 'watch' }) =>
    app.get(
      url,
      { config: { pass }, schema: { summary: `${summary}, with an ETag`, params: idParams, response: { 200: shape } } },
      async (request, reply) => {
        const eventId = request.params.id;
        const seen = await visibleVersion({ eventId, userId: request.userId });
        found(seen && (pass || !seen.byPass), 'tournament');
        const version = seen.byPass ? `${seen.version}.pass` : seen.version;
        return sendVersioned(request, reply, {
          key: `${url} ${eventId}`,
          version,
          render: () => render(eventId, seen),
        });
      },
    );
  const fromStandings = (present) => async (eventId) => present(await readStandings(eventId));
  const readEvent = async (eventId, { byPass }) => ({
    ...(await describeEvent(db, eventId)),
    ...(byPass && { joinCode: null }),
  });
  const readReview = async (eventId) =>
    reviewOf(await readStandings(eventId), await listStrayScores(db, eventId), await readMarkerLines(db, eventId));

  polled('/tournaments/:id', 'The tournament, its players and flights', tournament, readEvent);
  polled('/tournaments/:id/leaderboard', 'The leaderboard', leaderboard, fromStandings(leaderboardOf));
  polled('/tournaments/:id/review', 'Unfinished cards, clashes, and held and lowered scores', review, readReview, {
    pass: null,
  });
  polled('/tournaments/:id/prizes', 'The prizes of a finished tournament', prizes, fromStandings(prizesOf));

  app.post(
    '/tournaments/:id/finish',
    { schema: { summary: 'Finish, lock the cards and award the prizes', params: idParams, response: { 200: prizes } } },
    async (request) => {
      await finishEvent(db, request);
      return prizesOf(await readStandings(request.params.id));
    },
  );

  app.get(
    '/tournaments/:id/corrections',
    {
      schema: {
        summary: 'Every change to a score, handicap or tee, with who and when',
        params: idParams,
        querystring: z.object({ cursor }),
        response: { 200: listOf(correction) },
      },
    },
    async ({ params, query, userId }) => {
      await findVisibleEvent(db, params.id, userId);
      return listCorrections(db, params.id, query.cursor);
    },
  );

  app.get(
    '/tournaments/:id/results.csv',
    { schema: { summary: 'The results as CSV', params: idParams } },
    async ({ params, userId }, reply) => {
      await findVisibleEvent(db, params.id, userId);
      return sendCsv(reply, 'results.csv', resultsTable(await readStandings(params.id)));
    },
  );
}
