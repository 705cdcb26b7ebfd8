import { SCORE_NAMES } from '@golf-community/rules/round/stats';
import { z } from 'zod';
import { idParams } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';
import { tip } from '../tips/shapes.js';
import { findActivity } from './store.js';

const record = z.object({
  rounds: z.number(),
  holes: z.number().nullable().describe('Whether the best and average are of 18 holes or 9'),
  best: z.number().nullable(),
  average: z.number().nullable(),
});

const holeFigures = z.object({
  number: z.number(),
  rank: z.number(),
  played: z.number(),
  average: z.number(),
  toPar: z.number(),
  scores: z.object(Object.fromEntries(SCORE_NAMES.map((name) => [name, z.number()]))),
});

const activity = z.object({
  mine: record.nullable(),
  friends: z.array(record.extend({ golfer })),
  holes: z.array(holeFigures).describe('Those that five golfers have played, hardest first'),
  tips: z.array(tip.extend({ tipsOnHole: z.number() })).describe("Each hole's two most helpful"),
  photos: z.array(z.object({ url: z.string(), number: z.number().nullable(), author: golfer })),
});

export default async function courseActivityRoutes(app) {
  app.get(
    '/courses/:id/activity',
    {
      config: { guest: true },
      schema: {
        summary: "How a course plays for you, your friends and everyone, with golfers' tips and photos",
        params: idParams,
        response: { 200: activity },
      },
    },
    ({ userId, params }) => findActivity(app.db, userId, params.id),
  );
}
