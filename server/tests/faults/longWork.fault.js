import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { httpCaller, signUp } from '../../../scripts/support/httpCaller.js';
import { environmentWith, PROGRAM, startServerProcess } from '../../../scripts/support/serverProcess.js';
import { readArchive } from '../../src/backup/archive.js';
import { openDatabase } from '../../src/db/database.js';
import { eventually } from '../support/eventually.js';
import '../support/quickEngine.js';
import { OWN_CARD, roundsCsv } from '../support/roundFiles.js';
import { scratchFolder } from '../support/scratchFolder.js';
import { listCourse } from '../support/testCourses.js';
import { PARS, saveHole, startTestRound } from '../support/testRounds.js';

let server;
after(() => server.stop());
const settings = { DATA_DIR: scratchFolder() };
server = await startServerProcess(settings);

async function withDatabase(work) {
  const db = await openDatabase(settings);
  return work(db).finally(db.close);
}

test('a backup made while holes are saved is of one instant', async () => {
  const golfer = await signUp(server.url);
  const courseId = await withDatabase(listCourse);
  const acknowledged = [];
  async function playThreeHoles() {
    const card = await startTestRound(golfer, courseId);
    acknowledged.push(card.id);
    for (const number of [1, 2, 3]) {
      const writeId = crypto.randomUUID();
      await saveHole(golfer, card, number, { strokes: 4, writeId });
      acknowledged.push(writeId);
    }
  }
  await playThreeHoles();

  const path = join(scratchFolder(), 'club.backup');
  let isRunning = true;
  const backingUp = promisify(execFile)(process.execPath, [PROGRAM, 'backup', path], {
    env: environmentWith(settings),
  }).finally(() => (isRunning = false));
  while (isRunning) await playThreeHoles();
  await backingUp;

  const kept = new Set();
  for await (const { table, columns, rows } of readArchive(path)) {
    const column = columns?.indexOf({ rounds: 'id', score_writes: 'write_id' }[table]);
    if (column >= 0) for (const row of rows) kept.add(row[column]);
  }
  assert.ok(kept.size >= 4 && kept.size < acknowledged.length, 'play went on before and after its instant');
  assert.deepEqual(kept, new Set(acknowledged.slice(0, kept.size)));
  assert.equal(existsSync(join(settings.DATA_DIR, 'copy', 'database')), false);
});

test('golfers are answered during a long read, which sees nothing that they write', () =>
  withDatabase((db) =>
    db.readAside(async (tx) => {
      assert.deepEqual(await tx.one('show full_page_writes'), { fullPageWrites: 'on' });
      const { id } = await signUp(server.url);
      assert.equal(await tx.run('select from users where id = $1', [id]), 0);
    }),
  ));

test("a deleted account's erasure finishes after a kill -9 midway", async () => {
  const golfer = await signUp(server.url);
  const days = Array.from({ length: 300 }, (_, at) => new Date(Date.UTC(2024, 0, at + 1)).toISOString().slice(0, 10));
  const file = btoa(roundsCsv(days.map((day) => [day, 'Sample Heath', 'White', 72, 113, PARS, OWN_CARD])));
  await golfer.put(`/me/imports/${crypto.randomUUID()}`, { file });
  const roundsLeft = (db) => db.run(`select from rounds where course_name = 'Sample Heath'`);

  await withDatabase(async (db) => {
    await golfer.delete('/me');
    // The open transaction keeps the erasure where it is until the kill.
    const killing = db.transaction(async (tx) => {
      assert.ok((await roundsLeft(tx)) > 0);
      await server.stop('SIGKILL');
    });
    await assert.rejects(killing, /not available/);
  });

  server = await startServerProcess(settings);
  await assert.rejects(httpCaller(server.url, golfer.token).get('/me'), { status: 401 });
  await withDatabase(async (db) => {
    await eventually(async () => assert.equal(await db.run('select from users where id = $1', [golfer.id]), 0));
    assert.equal(await roundsLeft(db), 0);
  });
});
