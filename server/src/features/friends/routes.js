import { id, requiredText } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { wholeList } from '../../http/paging.js';
import { done, idParams, listOf } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';
import {
  answerRequest,
  endFriendship,
  findProfile,
  listFriendships,
  requestFriendship,
  searchGolfers,
} from './store.js';

const profile = golfer.extend({
  joinedOn: z.iso.date(),
  homeCourse: z.object({ id: z.string(), name: z.string() }).nullable(),
});

const friendship = z.object({
  id: z.string(),
  fromId: z.string(),
  toId: z.string(),
  status: z.enum(['requested', 'accepted', 'declined']),
});

export default async function friendRoutes(app) {
  const { db } = app;

  app.get(
    '/golfers',
    {
      schema: {
        summary: 'Find golfers by name',
        querystring: z.object({ q: requiredText('a name', 60) }),
        response: { 200: listOf(profile) },
      },
    },
    async ({ userId, query }) => wholeList(await searchGolfers(db, userId, query.q)),
  );

  app.get(
    '/golfers/:id',
    { schema: { summary: "A golfer's profile", params: idParams, response: { 200: profile } } },
    ({ userId, params }) => findProfile(db, userId, params.id),
  );

  app.get(
    '/friendships',
    {
      schema: {
        summary: 'Friends and open requests',
        response: {
          200: listOf(
            friendship.extend({ golfer, handicapIndex: z.number().nullable(), playingIndex: z.number().nullable() }),
          ),
        },
      },
    },
    async ({ userId }) => wholeList(await listFriendships(db, userId)),
  );

  app.post(
    '/friendships',
    { schema: { summary: 'Ask to be friends', body: z.object({ toId: id }), response: { 200: friendship } } },
    ({ userId, body }) => db.transaction((tx) => requestFriendship(tx, userId, body.toId)),
  );

  for (const [verb, status] of Object.entries({ accept: 'accepted', decline: 'declined' })) {
    app.post(
      `/friendships/:id/${verb}`,
      { schema: { summary: `Mark a request ${status}`, params: idParams, response: { 200: friendship } } },
      ({ userId, params }) => db.transaction((tx) => answerRequest(tx, userId, params.id, status)),
    );
  }

  app.delete(
    '/friendships/:id',
    { schema: { summary: 'Remove a friend or take back a request', params: idParams, response: { 200: done } } },
    async ({ userId, params }) => {
      await db.transaction((tx) => endFriendship(tx, userId, params.id));
      return {};
    },
  );
}
