import { z } from 'zod';
import { parseHandicap } from '../common/format.js';
import { declaredIndex, playerName } from './round.js';

/** A handicap as a golfer types it: "12.4", "12,4", "+1.2", or blank for none. */
export const typedHandicap = z.string().transform(parseHandicap).pipe(declaredIndex.nullable());

export const guestSchema = z.object({ guestName: playerName, declaredIndex: typedHandicap });
