import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { httpCaller, signUp } from '../../../scripts/support/httpCaller.js';
import { openDatabase } from '../../src/db/database.js';
import { eventually } from './eventually.js';
import { plainTee } from './testCourses.js';
import { saveHole, startTestRound } from './testRounds.js';

const PHONES = 16;

export async function startRoundAt(golfer) {
  const course = await golfer.post('/courses', { name: 'Sample Links', country: 'GB', teeSets: [plainTee()] });
  return startTestRound(golfer, course.id);
}

/** Phones that save holes as fast as they are answered, and remember every write that the server acknowledged. */
export async function startScoring(url) {
  const golfer = await signUp(url);
  const cards = await Promise.all(Array.from({ length: PHONES }, () => startRoundAt(golfer)));
  const acknowledged = [];
  const refusals = [];
  let caller = golfer;
  let playing = true;

  async function phone(card) {
    for (let count = 0; playing; count++) {
      const writeId = randomUUID();
      await saveHole(caller, card, (count % 18) + 1, { strokes: 3 + (count % 5), writeId }).then(
        () => acknowledged.push(writeId),
        (error) => {
          if (error.status) refusals.push(error);
          return delay(50);
        },
      );
    }
  }
  const phones = cards.map(phone);

  return {
    refusals,
    moveTo: (newUrl) => (caller = httpCaller(newUrl, golfer.token)),
    async untilSaved(more) {
      const target = acknowledged.length + more;
      await eventually(() => assert.ok(acknowledged.length >= target, `Saves have stopped: ${refusals.at(-1)}`));
    },
    async stop() {
      playing = false;
      await Promise.all(phones);
    },
    /** Answers how many writes there were. */
    async assertNoneLost(settings) {
      await this.stop();
      const db = await openDatabase(settings);
      const lost = await db
        .all('select unnest($1::uuid[]) except select write_id from score_writes', [acknowledged])
        .finally(db.close);
      assert.deepEqual(lost, []);
      return acknowledged.length;
    },
  };
}

export function assertOnlyOutages(refusals) {
  assert.ok(refusals.length > 0, 'the fault was felt');
  for (const { message } of refusals) assert.match(message, /503: .*Try again/);
}
