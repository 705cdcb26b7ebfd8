import { achievementsFrom } from '@golf-community/rules/handicap/achievements';
import { readPlayedLines } from './record.js';

/** Worked out afresh from the golfer's rounds, so whatever shows one later should keep a copy of it. */
export const listAchievements = async (db, userId) => achievementsFrom(await readPlayedLines(db, userId));
