import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { runDocsSql } from '../support/docsSql.js';
import { startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';

const { db, golfer, guest } = await startApi();
const paste = (heading) => runDocsSql(db, 'editing-courses.md', heading);

test("the manual's SQL does what it says", async () => {
  const ann = await golfer();
  for (const heading of ['Add a course', 'Edit a course', 'Add or edit a card', 'Edit the guide']) await paste(heading);
  const [{ id }] = (await guest.get('/courses?q=exampleton')).items;
  const own = await ann.post('/courses', { name: 'Example Fields', country: 'IE', teeSets: [plainTee()] });
  await ann.put(`/courses/${id}/tees/${randomUUID()}`, plainTee({ name: 'Blue' }));
  await ann.put(`/courses/${id}/review`, { stars: 1, text: 'Cheap watches!' });
  for (const heading of ["Publish a golfer's course", "Publish a golfer's tee", 'Remove a review or a course'])
    await paste(heading);

  const { phone, teeSets, reviewCount } = await guest.get(`/courses/${id}`);
  assert.deepEqual([phone, teeSets.map((tee) => tee.name), reviewCount], ['+44 1632 960001', ['White', 'Blue'], 0]);
  assert.deepEqual(teeSets[0].holes[1], { number: 2, par: 5, strokeIndex: 3, yards: 476, metres: 435 });
  assert.match((await guest.get(`/courses/${id}/guide`)).holes[0].guideNotes, /left half/);
  assert.equal((await guest.get('/courses?q=exmaple+fields')).items[0].id, own.id);
});

test('the database refuses an edit that cannot be right', async () => {
  const id = await listCourse(db);
  const teeEdits = [
    'pars[1] = 6',
    'pars[1] = null',
    'pars[19] = 4',
    `pars = '{}'`,
    'stroke_indexes[1] = 2',
    'slope = 156',
    'slope = null',
    'lengths[1] = 0',
  ];
  for (const edit of teeEdits)
    await assert.rejects(db.run(`update tee_sets set ${edit} where course_id = $1`, [id]), /check constraint/, edit);
  for (const edit of [
    `time_zone = 'Europe/Lundon'`,
    `time_zone = 'BST'`,
    `time_zone = 'GMT+1'`,
    'lat = 52',
    `website = 'javascript:alert(1)'`,
    `country = 'Wales'`,
  ]) {
    await assert.rejects(db.run(`update courses set ${edit} where id = $1`, [id]), /check constraint|time zone/, edit);
  }
});
