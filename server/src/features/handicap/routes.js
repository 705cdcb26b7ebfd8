import { ROUNDS_IN_RECORD } from '@golf-community/rules/handicap';
import { z } from 'zod';
import { instant } from '../../http/shapes.js';
import { listHandicapRecords, readScoringRecord } from './record.js';

const RECORDS_SHOWN = 100;

const recentRound = z.object({
  roundId: z.string(),
  playedAt: z.date(),
  courseName: z.string(),
  adjustedGross: z.int(),
  differential: z.number(),
  counts: z.boolean(),
});

const handicap = z.object({
  index: z.number().nullable(),
  rounds: z.array(recentRound.extend({ playedAt: instant })),
  history: z.array(
    z.object({
      id: z.string(),
      userId: z.string(),
      index: z.number().nullable(),
      computedAt: instant,
      roundIds: z.array(z.string()),
    }),
  ),
});

export default async function handicapRoutes(app) {
  app.get(
    '/me/handicap',
    {
      schema: {
        summary: 'The index, the last 20 rounds and each recalculation, newest first',
        response: { 200: handicap },
      },
    },
    async ({ userId }) => {
      const { index, rounds } = await readScoringRecord(app.db, userId);
      return {
        index,
        rounds: z.array(recentRound).parse(rounds.slice(-ROUNDS_IN_RECORD).reverse()),
        history: await listHandicapRecords(app.db, userId, RECORDS_SHOWN),
      };
    },
  );
}
