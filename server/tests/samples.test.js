import assert from 'node:assert/strict';
import { test } from 'node:test';
import { projectionAround } from '@golf-community/rules/geometry/projection';
import { teeSetSchema } from '@golf-community/rules/schemas/course';
import { addSamples, addSamplesOnFirstStart, removeSamples } from '../src/samples/index.js';
import { startApi } from './support/testApi.js';

const { db, guest } = await startApi();
const listed = async () => (await guest.get('/courses')).items;

test('samples never enter a PostgreSQL server unasked', async () => {
  await addSamplesOnFirstStart(db, { DATABASE_URL: 'postgres://set' });
  assert.deepEqual(await listed(), []);
});

test('a first start gets marked sample courses, and no accounts', async () => {
  await addSamplesOnFirstStart(db, {});
  assert.deepEqual(
    (await listed()).map((course) => course.sample),
    [true, true, true, true],
  );
  assert.deepEqual(await db.all('select id from users'), []);
});

test('each sample hole has a sound card, a note and a drawing as long as the card says', async () => {
  for (const { id } of await listed()) {
    const course = await guest.get(`/courses/${id}`);
    course.teeSets.forEach((tee) => teeSetSchema.parse(tee));
    for (const { number, guideNotes, shapes } of (await guest.get(`/courses/${id}/guide`)).holes) {
      const line = shapes.line.map(projectionAround(course).toPoint);
      const drawn = line.slice(1).reduce((sum, to, at) => sum + Math.hypot(to.x - line[at].x, to.y - line[at].y), 0);
      assert.equal(Math.round(drawn), course.teeSets[0].holes[number - 1].metres);
      assert.ok(guideNotes && shapes.green && shapes.bunkers.length);
    }
  }
});

test('there is sample news of each type, and a guest can play its video', async () => {
  const { items } = await guest.get('/news');
  assert.deepEqual(new Set(items.map(({ type }) => type)), new Set(['article', 'album', 'video', 'poll', 'quiz']));
  const [clip] = items.find(({ type }) => type === 'video').mediaUrls;
  const { status, headers } = await guest.send('GET', clip, undefined, { range: 'bytes=0-1' });
  assert.deepEqual([status, headers['content-type']], [206, 'video/mp4']);
});

test('removed samples stay away until they are asked for', async () => {
  await removeSamples(db);
  await addSamplesOnFirstStart(db, {});
  assert.deepEqual(await listed(), []);
  await addSamples(db);
  await addSamples(db);
  assert.equal((await listed()).length, 4);
});
