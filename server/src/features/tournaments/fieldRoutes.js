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
import { done, idParams, listOf } from '../../http/shapes.js';
import { addEntries, changeEntry, findEntry, linkEntry, removeEntry } from './entries.js';
import { changeFlightStart, makeDraw, moveEntry, swapEntries } from './flights.js';
import { answersTournament, organiserChange } from './organiserChange.js';
import { readPlayerList } from './playerList.js';
import { entry, listedPlayer } from './shapes.js';
import { asOrganiser, findVisibleEvent, listEntries, lockEvent, shownEntry } from './store.js';

const params = idParams.extend({ entryId: id });
const otherEntry = z.object({ entryId: id });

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
      response: { 200: listOf(entry.pick({ id: true, name: true })) },
    }),
    organiserChange(db, async (tx, event, { body }) => wholeList(await addEntries(tx, event, body.players))),
  );

  app.post(
    '/tournaments/:id/entries/preview',
    answersTournament({
      summary: 'Read a list of players without adding them',
      body: playerListSchema,
      response: { 200: listOf(listedPlayer) },
    }),
    async ({ params: { id: eventId }, body, userId }) => {
      asOrganiser(await findVisibleEvent(db, eventId, userId), userId);
      const names = (await listEntries(db, eventId)).map(({ name }) => name);
      return wholeList(await readPlayerList(body, names));
    },
  );

  app.patch(
    '/tournaments/:id/entries/:entryId',
    answersTournament({
      summary: "Set a player's status, tee, handicap or name",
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

  app.post(
    '/tournaments/:id/entries/:entryId/link',
    answersTournament({ summary: 'Give a listed name to the account of another entry', params, body: otherEntry }),
    pairChange(linkEntry),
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
    organiserChange(db, (tx, event, { body }) => makeDraw(tx, event, body)),
  );

  app.patch(
    '/tournaments/:id/flights/:flightId',
    answersTournament({
      summary: "Set a flight's time and hole",
      params: idParams.extend({ flightId: id }),
      body: flightStartSchema,
    }),
    organiserChange(db, (tx, event, request) => changeFlightStart(tx, event, request.params.flightId, request.body)),
  );
}
