import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { PARS, playOut, startTestRound } from '../support/testRounds.js';

const { db, golfer, guest } = await startApi();
const guideOf = async (viewer, courseId) => (await viewer.get(`/courses/${courseId}/guide`)).holes;

test('the guide has a page for each hole, and invents nothing', async () => {
  const id = await listCourse(db);
  await db.run(`insert into holes (course_id, number, guide_notes) values ($1, 2, 'Stay left.')`, [id]);
  const holes = await guideOf(guest, id);
  assert.deepEqual([holes.length, holes[1].guideNotes], [18, 'Stay left.']);
  assert.deepEqual(holes[0], {
    number: 1,
    name: null,
    guideImageUrl: null,
    guideNotes: null,
    shapes: null,
    teeCentre: null,
    teeMarks: 0,
    greenCentre: null,
    greenMarks: 0,
    ownMarks: [],
    note: null,
    record: null,
  });
  assert.deepEqual(await guideOf(guest, await listCourse(db, { teeSets: [] })), []);
});

test('a hole note is private, and empty text clears it', async () => {
  const nine = plainTee({ courseRating: 36, holes: plainTee().holes.slice(0, 9) });
  const [id, ann, ben] = [await listCourse(db, { teeSets: [nine] }), await golfer(), await golfer()];
  await ann.put(`/courses/${id}/holes/3/note`, { text: 'One more club.' });
  const notesSeen = () => Promise.all([ann, ben, guest].map(async (viewer) => (await guideOf(viewer, id))[2].note));
  assert.deepEqual(await notesSeen(), ['One more club.', null, null]);
  await ann.put(`/courses/${id}/holes/3/note`, { text: ' ' });
  assert.deepEqual(await notesSeen(), [null, null, null]);
  await assertRefused(ann.send('PUT', `/courses/${id}/holes/10/note`, { text: 'Lost' }), 400, /no hole 10/);
});

test("a golfer's average and best count both loops of a nine, and no pick-up", async () => {
  const nine = plainTee({ courseRating: 36, holes: plainTee().holes.slice(0, 9) });
  const [id, ann] = [await listCourse(db, { teeSets: [nine] }), await golfer()];
  const loop = (first) => [first, ...PARS.slice(1, 9)];
  await playOut(ann, await startTestRound(ann, id, { layout: 'twice' }), [...loop(6), ...loop(3)]);
  await playOut(ann, await startTestRound(ann, id), loop({ strokes: null, pickedUp: true }));

  const [first, second] = await guideOf(ann, id);
  assert.deepEqual(
    [first.record, second.record],
    [
      { played: 2, average: 4.5, best: 3 },
      { played: 3, average: 4, best: 4 },
    ],
  );
  assert.equal((await guideOf(await golfer(), id))[0].record, null);
});
