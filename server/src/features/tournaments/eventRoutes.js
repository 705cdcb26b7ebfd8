import { teeSetSchema } from '@golf-community/rules/schemas/course';
import { id } from '@golf-community/rules/schemas/fields';
import { joinSchema, newTournamentSchema, tournamentChangesSchema } from '@golf-community/rules/schemas/tournament';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { done, idParams, listOf } from '../../http/shapes.js';
import { eventIdFor, joinEvent } from './entries.js';
import { changeEvent, deleteEvent, renewJoinCode, takeOverEvent } from './events.js';
import { reopenEvent } from './finishing.js';
import { answersTournament, organiserChange } from './organiserChange.js';
import { createWithPlayers } from './regulars.js';
import { joined, listedTournament, tournament } from './shapes.js';
import { describeEvent, listEvents, lockEvent } from './store.js';
import { completeTee } from './tees.js';

const WRONG_CODES_PER_GOLFER = 10;
// A whole field shares the clubhouse's one address.
const WRONG_CODES_PER_ADDRESS = 600;

export default async function eventRoutes(app) {
  const { db } = app;

  app.get(
    '/tournaments',
    {
      schema: {
        summary: "The caller's tournaments",
        querystring: z.object({ cursor }),
        response: { 200: listOf(listedTournament) },
      },
    },
    ({ userId, query }) => listEvents(db, userId, query.cursor),
  );

  app.post(
    '/tournaments',
    { schema: { summary: 'Create a tournament', body: newTournamentSchema, response: { 200: tournament } } },
    async ({ body, userId }) =>
      body.seriesId
        ? describeEvent(db, await app.seriesPlay.addRound(body, userId))
        : describeEvent(db, await createWithPlayers(db, body, userId)),
  );

  app.post(
    '/tournaments/join',
    { schema: { summary: 'Join by code', body: joinSchema, response: { 200: joined } } },
    async ({ body, userId, ip }) => {
      const limits = { [`join ${userId}`]: WRONG_CODES_PER_GOLFER, [`join ${ip}`]: WRONG_CODES_PER_ADDRESS };
      const eventId = await app.limitGuesses(limits, () => eventIdFor(db, body.joinCode, userId));
      return db.transaction((tx) => joinEvent(tx, eventId, body.declaredIndex, userId));
    },
  );

  app.patch(
    '/tournaments/:id',
    answersTournament({ summary: "Change a tournament's details", body: tournamentChangesSchema }),
    organiserChange(db, (tx, event, { body }) => changeEvent(tx, event, body)),
  );

  app.post(
    '/tournaments/:id/new-code',
    answersTournament({ summary: 'Replace the join code' }),
    organiserChange(db, renewJoinCode),
  );

  app.put(
    '/tournaments/:id/tees/:teeSetId',
    answersTournament({
      summary: "Add a missing rating or stroke indexes to the tournament's copy of a tee",
      params: idParams.extend({ teeSetId: id }),
      body: teeSetSchema,
    }),
    organiserChange(db, (tx, event, { params, body }) => completeTee(tx, event, params.teeSetId, body)),
  );

  app.delete(
    '/tournaments/:id',
    answersTournament({ summary: 'Delete a tournament that has no scores', response: { 200: done } }),
    organiserChange(db, (tx, event) => deleteEvent(tx, event).then(() => ({}))),
  );

  app.post('/tournaments/:id/reopen', answersTournament({ summary: 'Reopen a finished tournament' }), (request) =>
    reopenEvent(db, request),
  );

  app.post(
    '/tournaments/:id/take-over',
    answersTournament({ summary: 'Become the organiser of a tournament that has lost its own' }),
    ({ params, userId }) =>
      db.transaction(async (tx) => {
        await takeOverEvent(tx, await lockEvent(tx, params.id, userId), userId);
        return describeEvent(tx, params.id);
      }),
  );
}
