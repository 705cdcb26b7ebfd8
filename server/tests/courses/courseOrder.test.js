import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';

const { db, guest } = await startApi();
const namesAt = async (url) => (await guest.get(url)).items.map((course) => course.name);

test('a name that starts with a digit is last from A to Z, and first when searched for', async () => {
  for (const name of ['3 Lakes', 'Zephyr Lakes 3', 'Alder Links']) await listCourse(db, { name });
  assert.deepEqual(await namesAt('/courses?sort=name'), ['Alder Links', 'Zephyr Lakes 3', '3 Lakes']);
  assert.equal((await namesAt('/courses?q=3+lakes'))[0], '3 Lakes');
});

test('a word that thousands of names share lists those that start with it, then the rest from A to Z', async () => {
  await db.run(
    `insert into courses (name, country)
     select case when n <= 30 then 'Golf Park ' || n + 10 else 'Acre ' || n + 1000 || ' Golf' end, 'FR'
     from generate_series(1, 1600) n`,
  );
  const names = [];
  for (let cursor = ''; names.length < 75;) {
    const page = await guest.get(`/courses?q=golf&cursor=${cursor}`);
    names.push(...page.items.map((course) => course.name));
    cursor = page.nextCursor;
  }
  assert.deepEqual(
    names,
    names.map((_, at) => (at < 30 ? `Golf Park ${at + 11}` : `Acre ${at + 1001} Golf`)),
  );
});
