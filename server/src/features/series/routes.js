import { createHash } from 'node:crypto';
import { id } from '@golf-community/rules/schemas/fields';
import {
  memberChangesSchema,
  newMembersSchema,
  newSeriesSchema,
  roundWeightSchema,
  seriesChangesSchema,
} from '@golf-community/rules/schemas/series';
import { playerListSchema } from '@golf-community/rules/schemas/tournament';
import { formatsFor } from '@golf-community/rules/series/series';
import { z } from 'zod';
import { batched } from '../../db/batched.js';
import { sendCsv } from '../../http/csv.js';
import { cursor, wholeList } from '../../http/paging.js';
import { found } from '../../http/refusals.js';
import { done, idParams, listOf, unlessBlank } from '../../http/shapes.js';
import { versionedReplies } from '../../http/versionedReplies.js';
import { offerPasses } from '../passes/subjects.js';
import { readPlayerList } from '../tournaments/playerList.js';
import { entry, listedPlayer } from '../tournaments/shapes.js';
import { asOrganiser } from '../tournaments/store.js';
import { addMembers, changeMember, findMember, removeMember } from './members.js';
import { weighRound } from './rounds.js';
import { changeSeries, createSeries, deleteSeries, takeOverSeries } from './series.js';
import * as shapes from './shapes.js';
import { standingsTable } from './standingsTable.js';
import { describeSeries, findSeries, listMembers, listSeries, lockSeries, visibleVersions } from './store.js';

const memberParams = idParams.extend({ memberId: id });
const answersSeries = (schema) => ({ schema: { params: idParams, response: { 200: shapes.series }, ...schema } });
const watched = (schema) => ({ config: { pass: 'watch' }, ...answersSeries(schema) });

export default async function seriesRoutes(app) {
  const { db } = app;
  const { readSeries } = app.seriesPlay;
  const sendVersioned = versionedReplies();
  const visibleVersion = batched((views) => visibleVersions(db, views));
  const versionsSeen = async ({ params, userId }) =>
    found(await visibleVersion({ seriesId: params.id, userId }), 'series');

  /** A handler that runs `change(tx, series, request)`. It answers the series unless `change` answers. */
  const seriesChange = (change) => (request) =>
    db.transaction(async (tx) => {
      const series = await lockSeries(tx, request.params.id, request.userId);
      return (await change(tx, series, request)) ?? describeSeries(tx, series.id, request.userId);
    });
  const organiserChange = (change) =>
    seriesChange((tx, series, request) => {
      asOrganiser(series, request.userId);
      return change(tx, series, request);
    });

  offerPasses(app, {
    subject: 'series',
    url: '/series/:id',
    lockAsHost: async (tx, seriesId, userId) => asOrganiser(await lockSeries(tx, seriesId, userId), userId),
    titleOf: async (tx, { subjectId }) => (await findSeries(tx, subjectId))?.name,
  });

  app.get(
    '/series',
    {
      schema: {
        summary: "The caller's series, or one of their groups'",
        querystring: z.object({ cursor, groupId: unlessBlank(id) }),
        response: { 200: listOf(shapes.listedSeries) },
      },
    },
    ({ userId, query }) => listSeries(db, userId, query),
  );

  app.post(
    '/series',
    { schema: { summary: 'Start a series', body: newSeriesSchema, response: { 200: shapes.series } } },
    ({ body, userId }) =>
      db.transaction(async (tx) => describeSeries(tx, await createSeries(tx, body, userId), userId)),
  );

  app.get('/series/:id', watched({ summary: 'The series, its roster and its rounds' }), async (request) =>
    describeSeries(db, (await versionsSeen(request)).id, request.userId),
  );

  app.get(
    '/series/:id/standings',
    watched({ summary: 'The standings, with an ETag', response: { 200: shapes.standings } }),
    async (request, reply) => {
      const versions = await versionsSeen(request);
      const version = createHash('sha1').update(JSON.stringify(versions)).digest('base64url');
      return sendVersioned(request, reply, { key: versions.id, version, render: () => readSeries(versions) });
    },
  );

  app.get(
    '/series/:id/standings.csv',
    { schema: { summary: 'The standings as CSV', params: idParams } },
    async (request, reply) =>
      sendCsv(reply, 'standings.csv', standingsTable(await readSeries(await versionsSeen(request)))),
  );

  app.patch(
    '/series/:id',
    answersSeries({ summary: 'Change, finish or reopen a series', body: seriesChangesSchema }),
    organiserChange((tx, series, { body, userId }) => changeSeries(tx, series, body, userId)),
  );

  app.delete(
    '/series/:id',
    answersSeries({ summary: 'Delete a series. Its rounds stay, as tournaments', response: { 200: done } }),
    organiserChange((tx, series, { userId }) => deleteSeries(tx, series, userId).then(() => ({}))),
  );

  app.post(
    '/series/:id/take-over',
    answersSeries({ summary: 'Become the organiser of a series that has lost its own' }),
    seriesChange((tx, series, { userId }) => takeOverSeries(tx, series, userId)),
  );

  app.patch(
    '/series/:id/rounds/:tournamentId',
    answersSeries({
      summary: 'Set how much a round counts',
      params: idParams.extend({ tournamentId: id }),
      body: roundWeightSchema,
    }),
    organiserChange((tx, series, { params, body }) => weighRound(tx, series, params.tournamentId, body.weight)),
  );

  app.post(
    '/series/:id/members',
    answersSeries({
      summary: 'Add players to the roster',
      body: newMembersSchema,
      response: { 200: listOf(entry.pick({ id: true, name: true })) },
    }),
    organiserChange(async (tx, series, { body, userId }) =>
      wholeList(await addMembers(tx, series, body.players, userId)),
    ),
  );

  app.post(
    '/series/:id/members/preview',
    answersSeries({
      summary: 'Read a roster without adding it',
      body: playerListSchema,
      response: { 200: listOf(listedPlayer) },
    }),
    async (request) => {
      const series = asOrganiser(await findSeries(db, (await versionsSeen(request)).id), request.userId);
      const playedAs = { format: formatsFor(series.scoring)[0] };
      return wholeList(await readPlayerList(request.body, await listMembers(db, series.id), playedAs));
    },
  );

  app.patch(
    '/series/:id/members/:memberId',
    answersSeries({
      summary: "Set a member's name, handicap, team or account",
      params: memberParams,
      body: memberChangesSchema,
    }),
    organiserChange(async (tx, series, { params, body, userId }) =>
      changeMember(tx, series, await findMember(tx, series, params.memberId), body, userId),
    ),
  );

  app.delete(
    '/series/:id/members/:memberId',
    answersSeries({ summary: 'Remove a member, or leave', params: memberParams, response: { 200: done } }),
    seriesChange(async (tx, series, { params, userId }) => {
      const member = await findMember(tx, series, params.memberId);
      if (member.userId !== userId) asOrganiser(series, userId);
      await removeMember(tx, series, member, userId);
      return {};
    }),
  );
}
