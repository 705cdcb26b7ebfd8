import { BOARD_PERIODS } from '@golf-community/rules/common/groupBoard';
import { groupSchema, groupSettingsSchema } from '@golf-community/rules/schemas/circle';
import { id } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { cursor, wholeList } from '../../http/paging.js';
import { done, idParams, listOf } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';
import { approveOrInvite, createGroup, joinOrAsk, leaveGroup, listAdmissions, turnAway } from './membership.js';
import { changeGroup, listMembers, listOwnGroups, readGroup, readGroupBoard, searchGroups } from './store.js';

const groupSummary = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string().nullable(),
  memberCount: z.int(),
  joined: z.boolean(),
  open: z.boolean(),
  admission: z
    .enum(['open', 'by_request', 'asked', 'invited'])
    .nullable()
    .describe("The caller's way in. Null for a member"),
  requestCount: z.int().describe('How many ask to join. Zero unless the caller is the owner'),
});
const group = groupSummary.extend({ memberIds: z.array(z.string()).describe('Empty until the caller has joined') });

const boardRow = z.object({
  id: z.string(),
  name: z.string(),
  position: z.string().nullable(),
  rounds: z.int(),
  toPar: z.number().nullable().describe('The average, to one decimal'),
  bestToPar: z.int().nullable(),
});

export default async function groupRoutes(app) {
  const { db } = app;

  app.get(
    '/groups',
    {
      schema: {
        summary: 'Find groups by name',
        querystring: z.object({ q: z.string().trim().max(60).optional(), cursor }),
        response: { 200: listOf(groupSummary) },
      },
    },
    ({ userId, query }) => searchGroups(db, userId, query.q, query.cursor),
  );

  app.get(
    '/me/groups',
    {
      schema: {
        summary: "The caller's groups",
        querystring: z.object({
          waiting: z.stringbool().default(false).describe('Add those that they have asked or been invited to join'),
        }),
        response: { 200: listOf(groupSummary) },
      },
    },
    async ({ userId, query }) => wholeList(await listOwnGroups(db, userId, query)),
  );

  app.post(
    '/groups',
    { schema: { summary: 'Start a group', body: groupSchema, response: { 200: group } } },
    async ({ userId, body }) => readGroup(db, userId, await db.transaction((tx) => createGroup(tx, userId, body))),
  );

  app.get(
    '/groups/:id',
    { schema: { summary: 'One group', params: idParams, response: { 200: group } } },
    ({ userId, params }) => readGroup(db, userId, params.id),
  );

  app.patch(
    '/groups/:id',
    {
      schema: {
        summary: 'Rename, open or close your group',
        params: idParams,
        body: groupSettingsSchema.partial(),
        response: { 200: group },
      },
    },
    async ({ userId, params, body }) => {
      await db.transaction((tx) => changeGroup(tx, userId, params.id, body));
      return readGroup(db, userId, params.id);
    },
  );

  app.post(
    '/groups/:id/join',
    {
      schema: {
        summary: 'Join, or ask the owner. Members see the totals of your non-private rounds',
        params: idParams,
        response: { 200: group },
      },
    },
    async ({ userId, params }) => {
      await db.transaction((tx) => joinOrAsk(tx, userId, params.id));
      return readGroup(db, userId, params.id);
    },
  );

  app.post(
    '/groups/:id/leave',
    {
      schema: {
        summary: 'Leave a group, take back a request or decline an invitation',
        params: idParams,
        response: { 200: done },
      },
    },
    async ({ userId, params }) => {
      await db.transaction((tx) => leaveGroup(tx, userId, params.id));
      return {};
    },
  );

  app.get(
    '/groups/:id/members',
    {
      schema: {
        summary: "A group's members, by name",
        params: idParams,
        querystring: z.object({ cursor }),
        response: { 200: listOf(golfer) },
      },
    },
    ({ userId, params, query }) => listMembers(db, userId, params.id, query.cursor),
  );

  app.get(
    '/groups/:id/admissions',
    {
      schema: {
        summary: 'Who has asked, or been invited, to join your group',
        params: idParams,
        querystring: z.object({ cursor }),
        response: { 200: listOf(golfer.extend({ admission: z.enum(['asked', 'invited']) })) },
      },
    },
    ({ userId, params, query }) => listAdmissions(db, userId, params.id, query.cursor),
  );

  for (const [verb, change, summary] of [
    ['put', approveOrInvite, 'Approve a request to join your group, or invite a friend'],
    ['delete', turnAway, 'Remove a member of your group, decline a request or take back an invitation'],
  ]) {
    app[verb](
      '/groups/:id/members/:userId',
      {
        config: { rateLimit: { max: 120 } },
        schema: { summary, params: idParams.extend({ userId: id }), response: { 200: done } },
      },
      async ({ userId, params }) => {
        await db.transaction((tx) => change(tx, userId, params.id, params.userId));
        return {};
      },
    );
  }

  app.get(
    '/groups/:id/leaderboard',
    {
      schema: {
        summary: "Members' average scores to par over the last so many days",
        params: idParams,
        querystring: z.object({
          days: z.coerce.number().int().min(1).max(BOARD_PERIODS.at(-1)).default(BOARD_PERIODS[0]),
          cursor,
        }),
        response: { 200: listOf(boardRow).extend({ mine: boardRow.nullable() }) },
      },
    },
    ({ userId, params, query }) => readGroupBoard(db, userId, params.id, query),
  );
}
