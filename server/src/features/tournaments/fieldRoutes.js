import { id } from '@golf-community/rules/schemas/fields';
import {
  drawSchema,
  entryChangesSchema,
  flightStartSchema,
  newEntriesSchema,
  playerListSchema,
} from '@golf-community/rules/schemas/tournament';
import { z } from 'zod';
import { wholeList } from '../../http/paging.js';
import { invalid } from '../../http/refusals.js';
import { done, idParams, listOf } from '../../http/shapes.js';
import { makeDraw } from './drawing.js';
import { addEntries, changeEntry, findEntry, linkEntry, restoreEntry } from './entries.js';
import { breakUpFlight, changeFlightStart, moveEntry, swapEntries } from './flights.js';
import { answersTournament, organiserChange } from './organiserChange.js';
import { readPlayerList } from './playerList.js';
import { listGroupPlayers } from './regulars.js';
import { listRemoved, removeEntry } from './removals.js';
import { entry, flightParams, listedPlayer } from './shapes.js';
import { asOrganiser, findVisibleEvent, listEntries, lockEvent, shownEntry } from './store.js';
import { turnDownStrayScores } from './strayScores.js';

const params = idParams.extend({ entryId: id });
const otherEntry = z.object({ entryId: id });
const names = listOf(entry.pick({ id: true, name: true }));

export default async function fieldRoutes(app) {
  const { db } = app;
  const entryChange = (change) =>
    organiserChange(db, async (tx, event, request) =>
      change(tx, event, await findEntry(tx, event, request.params.entryId), request.body),
    );
  const pairChange = (change) =>
    entryChange(async (tx, event, first, body) => change(tx, event, first, await findEntry(tx, event, body.entryId)));

  app.post(
    '/tournaments/:id/entries',
    answersTournament({
      summary: 'Add players',
      body: newEntriesSchema,
      response: { 200: names },
    }),
    organiserChange(db, async (tx, event, { body, userId }) =>
      wholeList(await addEntries(tx, event, body.players, userId)),
    ),
  );

  app.post(
    '/tournaments/:id/entries/preview',
    answersTournament({
      summary: 'Read a list of players without adding them',
      body: playerListSchema,
      response: { 200: listOf(listedPlayer) },
    }),
    async ({ params: { id: eventId }, body, userId }) => {
      const event = asOrganiser(await findVisibleEvent(db, eventId, userId), userId);
      return wholeList(await readPlayerList(body, await listEntries(db, eventId), event));
    },
  );

  app.get(
    '/tournaments/:id/groups/:groupId/players',
    answersTournament({
      summary: "A group's members who are not entered, as a list of players",
      params: idParams.extend({ groupId: id }),
      response: { 200: listOf(listedPlayer) },
    }),
    async ({ params: { id: eventId, groupId }, userId }) => {
      const event = asOrganiser(await findVisibleEvent(db, eventId, userId), userId);
      return wholeList(await listGroupPlayers(db, event, groupId, userId));
    },
  );

  app.patch(
    '/tournaments/:id/entries/:entryId',
    answersTournament({
      summary: "Set a player's status, tee, handicap, name or team",
      params,
      body: entryChangesSchema,
      response: { 200: entry },
    }),
    entryChange(async (tx, event, before, changes) => {
      await changeEntry(tx, event, before, changes);
      return shownEntry(await findEntry(tx, event, before.id));
    }),
  );

  app.delete(
    '/tournaments/:id/entries/:entryId',
    { schema: { summary: 'Remove a player, or leave, before play', params, response: { 200: done } } },
    ({ params: { id: eventId, entryId }, userId }) =>
      db.transaction(async (tx) => {
        const event = await lockEvent(tx, eventId, userId);
        await removeEntry(tx, event, await findEntry(tx, event, entryId), userId);
        return {};
      }),
  );

  app.get(
    '/tournaments/:id/removed',
    answersTournament({ summary: 'The players whom the organiser has removed', response: { 200: names } }),
    async ({ params: { id: eventId }, userId }) => {
      asOrganiser(await findVisibleEvent(db, eventId, userId), userId);
      return wholeList((await listRemoved(db, eventId)).map((removed) => ({ id: removed.id, name: removed.name })));
    },
  );

  app.post(
    '/tournaments/:id/entries/:entryId/restore',
    answersTournament({ summary: 'Put a removed player back in', params }),
    organiserChange(db, (tx, event, request) => restoreEntry(tx, event, request.params.entryId)),
  );

  app.delete(
    '/tournaments/:id/entries/:entryId/held-scores',
    answersTournament({ summary: 'Turn down the scores held for a player who has no flight', params }),
    organiserChange(db, (tx, event, request) => turnDownStrayScores(tx, event, request.params.entryId)),
  );

  app.post(
    '/tournaments/:id/entries/:entryId/link',
    answersTournament({ summary: 'Give a listed name to the account of another entry', params, body: otherEntry }),
    pairChange(async (tx, event, listed, joined) => {
      await linkEntry(tx, event, listed, joined);
      await app.seriesPlay.followLink(tx, event, listed.id);
    }),
  );

  app.post(
    '/tournaments/:id/entries/:entryId/move',
    answersTournament({
      summary: 'Move a player to another flight, or a new one',
      params,
      body: z.union(
        [z.object({ flightId: id }), flightStartSchema],
        'Choose a flight, or a time and a hole for a new one.',
      ),
    }),
    entryChange(moveEntry),
  );

  app.post(
    '/tournaments/:id/entries/:entryId/swap',
    answersTournament({ summary: "Exchange two players' flights", params, body: otherEntry }),
    pairChange(swapEntries),
  );

  app.post(
    '/tournaments/:id/draw',
    answersTournament({ summary: 'Put everyone into new flights', body: drawSchema }),
    async (request) => {
      const { body, userId } = request;
      const round = await findVisibleEvent(db, request.params.id, userId);
      if (body.order === 'standing' && !round.seriesId) throw invalid('Only a round of a series is drawn by standing.');
      const arrange = round.seriesId ? await app.seriesPlay.drawArranger(round, body.order, userId) : undefined;
      return makeDraw(db, request, arrange);
    },
  );

  app.patch(
    '/tournaments/:id/flights/:flightId',
    answersTournament({
      summary: "Set a flight's time and hole",
      params: flightParams,
      body: flightStartSchema,
    }),
    organiserChange(db, (tx, event, request) => changeFlightStart(tx, event, request.params.flightId, request.body)),
  );

  app.delete(
    '/tournaments/:id/flights/:flightId',
    answersTournament({ summary: 'Break up a flight that has no scores', params: flightParams }),
    organiserChange(db, (tx, event, request) => breakUpFlight(tx, event, request.params.flightId)),
  );
}
