import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMigrations } from '../../src/db/migrate.js';
import { startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { saveHole, startTestRound } from '../support/testRounds.js';

const { db, golfer } = await startApi();
const [courseId, ana] = [await listCourse(db), await golfer('Ana')];

/** Ana, off scratch, against Ben, off 20. */
async function singles(setup) {
  const players = [{ userId: ana.id }, { guestName: 'Ben', declaredIndex: 20 }];
  const card = await startTestRound(ana, courseId, { mode: 'fourball', players, ...setup });
  const url = `/rounds/${card.id}`;
  return {
    addCho: (more) => ana.post(`${url}/players`, { guestName: 'Cho', side: 'A', ...more }),
    retire: (line) => ana.patch(`${url}/players/${line.id}`, { retired: true }),
    finish: () => ana.post(`${url}/finish`),
  };
}

const bensStrokes = (card) => card.players[1].playingHandicap;

test('a singles match that gains a player before play goes to 90%, unless its allowance was chosen', async () => {
  assert.equal(bensStrokes(await (await singles()).addCho()), 18);
  assert.equal(bensStrokes(await (await singles({ allowance: 100 })).addCho()), 20);
});

test('a match is singles again when the third player leaves without a score', async () => {
  const { addCho, retire } = await singles();
  assert.equal(bensStrokes(await retire((await addCho()).players[2])), 20);
});

test('nobody who joins or leaves during play moves the allowance', async () => {
  assert.equal(bensStrokes(await (await singles()).addCho({ joinHole: 2 })), 20);
  const { addCho, retire } = await singles();
  const three = await addCho();
  await saveHole(ana, three, 1, 4, 4, 4);
  assert.equal(bensStrokes(await retire(three.players[2])), 18);
});

test('an upgrade takes a usual allowance as unchosen, and moves no strokes', async () => {
  const [usual, grown, chosen] = [
    await singles({ allowance: 100 }),
    await singles({ allowance: 100 }),
    await singles({ allowance: 75 }),
  ];
  await grown.addCho();
  await db.script(readMigrations().find(({ name }) => name.endsWith('usual_allowances')).sql);
  const cards = [await usual.finish(), await grown.finish(), await chosen.finish()];
  assert.deepEqual(cards.map(bensStrokes), [20, 20, 15]);
  assert.deepEqual(
    cards.map((card) => card.allowanceFollows),
    [true, false, false],
  );
});
