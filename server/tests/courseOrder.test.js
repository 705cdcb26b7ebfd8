import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/testApi.js';
import { listCourse } from './support/testCourses.js';

const { db, guest } = await startApi();
const namesAt = async (url) => (await guest.get(url)).items.map((course) => course.name);

test('a name that starts with a digit is last from A to Z, and first when searched for', async () => {
  for (const name of ['3 Lakes', 'Zephyr Lakes 3', 'Alder Links']) await listCourse(db, { name });
  assert.deepEqual(await namesAt('/courses?sort=name'), ['Alder Links', 'Zephyr Lakes 3', '3 Lakes']);
  assert.equal((await namesAt('/courses?q=3+lakes'))[0], '3 Lakes');
});
