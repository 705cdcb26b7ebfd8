import { achievementsFrom } from '@golf-community/rules/handicap/achievements';
import { holeWorking, indexTrend, ROUNDS_IN_RECORD, scoringRecord } from '@golf-community/rules/handicap/handicap';
import { periodProgress, PERIODS, personalBests, strokeLeaks } from '@golf-community/rules/handicap/progress';
import { whsEstimate } from '@golf-community/rules/handicap/whsEstimate';
import { wholeList } from '../../http/paging.js';
import { found } from '../../http/refusals.js';
import { idParams, listOf } from '../../http/shapes.js';
import { listAchievements } from './achievements.js';
import { listHandicapRecords, readFinishedLines, readScoringRecord } from './record.js';
import { achievement, handicap, progress, recordRound, working } from './shapes.js';

const RECORDS_SHOWN = 100;

const brief = (round) => Object.fromEntries(Object.keys(recordRound.shape).map((field) => [field, round[field]]));

export default async function handicapRoutes(app) {
  const { db } = app;
  const answers = (summary, shape, params) => ({
    schema: { summary, ...(params && { params }), response: { 200: shape } },
  });

  app.get(
    '/me/handicap',
    answers('The index, the last 20 rounds and each recalculation, newest first', handicap),
    async ({ userId }) => {
      const lines = await readFinishedLines(db, userId);
      const { index, rounds } = scoringRecord(lines.filter((line) => line.submitted));
      const last20 = rounds.slice(-ROUNDS_IN_RECORD).reverse();
      return {
        index,
        lowIndex: index === null ? null : Math.min(...rounds.map((round) => round.indexAfter ?? index)),
        rounds: last20.map(brief),
        otherRounds: lines
          .filter((line) => !last20.some(({ roundId }) => roundId === line.roundId))
          .map(({ courseName, playedAt, gross }) => ({ courseName, playedAt, gross })),
        trend: indexTrend(rounds),
        whsEstimate: whsEstimate(rounds),
        history: await listHandicapRecords(db, userId, RECORDS_SHOWN),
      };
    },
  );

  app.get(
    '/me/handicap/rounds/:id',
    answers("How a submitted round's differential was worked out", working, idParams),
    async ({ userId, params }) => {
      const { rounds } = await readScoringRecord(db, userId);
      const round = found(
        rounds.find(({ roundId }) => roundId === params.id),
        'round in your handicap',
      );
      return { ...brief(round), inLast20: rounds.slice(-ROUNDS_IN_RECORD).includes(round), holes: holeWorking(round) };
    },
  );

  app.get(
    '/me/progress',
    answers('Stats over the last 5, 20 and all finished rounds', progress),
    async ({ userId }) => {
      const lines = await readFinishedLines(db, userId);
      return {
        periods: Object.fromEntries(Object.entries(PERIODS).map(([name, size]) => [name, periodProgress(lines, size)])),
        leaks: strokeLeaks(lines.slice(-PERIODS.last20)),
        bests: personalBests(lines),
        achievements: achievementsFrom(lines),
      };
    },
  );

  app.get(
    '/me/achievements',
    answers("The caller's achievements, newest first", listOf(achievement)),
    async ({ userId }) => wholeList(await listAchievements(db, userId)),
  );
}
