import { achievementsFrom } from '@golf-community/rules/handicap/achievements';
import { holeWorking, indexTrend, ROUNDS_IN_RECORD } from '@golf-community/rules/handicap/handicap';
import { periodProgress, PERIODS, personalBests, strokeLeaks } from '@golf-community/rules/handicap/progress';
import { trendsOf } from '@golf-community/rules/handicap/trends';
import { wholeList } from '../../http/paging.js';
import { found } from '../../http/refusals.js';
import { idParams, listOf } from '../../http/shapes.js';
import { listAchievements } from './achievements.js';
import { readPeers } from './peers.js';
import { datesPlayed, listHandicapRecords, readPlayedLines, readScoringRecord, readWholeRecord } from './record.js';
import scoreRoutes from './scoreRoutes.js';
import { achievement, handicap, peers, progress, recordRound, whsScore, whsWorking, working } from './shapes.js';

const RECORDS_SHOWN = 100;

const fieldsOf = ({ shape }, score) =>
  Object.fromEntries(Object.keys(shape).map((field) => [field, score[field] ?? null]));

const brief = (round) => fieldsOf(recordRound, round);

async function dated(db, scores) {
  const dates = await datesPlayed(
    db,
    scores.flatMap((score) => score.roundId ?? []),
  );
  return scores.map((score) => ({ date: dates.get(score.roundId), ...score }));
}

export default async function handicapRoutes(app) {
  const { db } = app;
  const answers = (summary, shape, params) => ({
    schema: { summary, ...(params && { params }), response: { 200: shape } },
  });
  app.register(scoreRoutes);

  app.get(
    '/me/handicap',
    answers('The index, the last 20 rounds and each recalculation, newest first', handicap),
    async ({ userId }) => {
      const { index, rounds, whs, lines, pastScores } = await readWholeRecord(db, userId);
      const whsScores = await dated(db, whs.scores.slice(-ROUNDS_IN_RECORD).reverse());
      const last20 = rounds.slice(-ROUNDS_IN_RECORD).reverse();
      return {
        index,
        lowIndex: index === null ? null : Math.min(...rounds.map((round) => round.indexAfter ?? index)),
        rounds: last20.map(brief),
        otherRounds: [...lines, ...pastScores]
          .filter((line) => !last20.some(({ roundId }) => roundId === line.roundId))
          .map(({ courseName, playedAt, date, gross }) => ({ courseName, playedAt, date, gross })),
        trend: indexTrend(rounds),
        whsEstimate: whs.index === null ? null : { index: whs.index, reasons: whs.reasons },
        whs: {
          index: whs.index,
          scores: whsScores.map((score) => fieldsOf(whsScore, score)),
          trend: indexTrend(whs.scores),
        },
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
    '/me/handicap/whs/:id',
    answers('How a nine or a total counts towards the WHS estimate', whsWorking, idParams),
    async ({ userId, params }) => {
      const { scores } = (await readWholeRecord(db, userId)).whs;
      const score = found(
        scores.find(({ roundId, scoreId, holes }) => scoreId === params.id || (roundId === params.id && holes === 9)),
        'score in your estimate',
      );
      const [withDate] = await dated(db, [score]);
      const inLast20 = scores.slice(-ROUNDS_IN_RECORD).includes(score);
      return fieldsOf(whsWorking, { ...withDate, inLast20, cappedHoles: score.caps && holeWorking(score) });
    },
  );

  app.get(
    '/me/progress',
    answers('Stats over the last 5, 20 and all finished rounds', progress),
    async ({ userId }) => {
      const lines = await readPlayedLines(db, userId);
      return {
        periods: Object.fromEntries(Object.entries(PERIODS).map(([name, size]) => [name, periodProgress(lines, size)])),
        leaks: strokeLeaks(lines.slice(-PERIODS.last20)),
        trends: trendsOf(lines),
        bests: personalBests(lines),
        achievements: achievementsFrom(lines),
      };
    },
  );

  app.get(
    '/me/progress/peers',
    answers("The same figures for golfers near the caller's handicap", peers),
    ({ userId }) => readPeers(db, userId),
  );

  app.get(
    '/me/achievements',
    answers("The caller's achievements, newest first", listOf(achievement)),
    async ({ userId }) => wholeList(await listAchievements(db, userId)),
  );
}
