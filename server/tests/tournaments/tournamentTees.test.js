import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { saveTeeSets } from '../../src/features/courses/teeSets.js';
import { assertRefused, startApi } from '../support/testApi.js';
import { plainTee } from '../support/testCourses.js';
import { overPar, PARS, playOut } from '../support/testRounds.js';
import { columns, startTestEvent } from '../support/testTournaments.js';

const api = await startApi();
const UNRATED = { courseRating: null, slope: null };
const HARD = { courseRating: 74, slope: 140 };

const completeTee = (day, changes) =>
  day.organiser.send('PUT', `${day.url}/tees/${day.event.teeSetId}`, plainTee(changes));

test("saving an event before play takes the course's tees afresh, and keeps a rating that the course lacks", async () => {
  const day = await startTestEvent(api, [{ name: 'Bob', declaredIndex: 18 }], { teeSets: [plainTee(UNRATED)] });
  const card = await day.startFlight(day.entries);
  const onCourse = (tee) => saveTeeSets(api.db, [{ ...plainTee(tee), courseId: day.course.id }]);
  async function afterSaving() {
    const { tees } = await day.organiser.patch(day.url, {});
    return [columns(tees, 'name', 'slope').join(' '), (await day.board())[0].playingHandicap];
  }
  await completeTee(day, HARD);
  assert.deepEqual(await afterSaving(), ['White,140', 24]);

  await onCourse({ id: day.event.teeSetId, courseRating: 70 });
  await onCourse({ name: 'Red', position: 1 });
  assert.deepEqual(await afterSaving(), ['White,113 Red,113', 16]);
  await api.db.run('delete from tee_sets where course_id = $1', [day.course.id]);
  assert.deepEqual(await afterSaving(), ['White,113', 16]);

  await playOut(day.organiser, card, PARS);
  await onCourse({ id: day.event.teeSetId, ...HARD });
  assert.deepEqual(await afterSaving(), ['White,113', 16]);
  await assertRefused(completeTee(day, HARD), 409, /Only a missing rating/);
});

test("a rating that the organiser adds on the course page reaches the event's tee, which is listed once", async () => {
  const day = await startTestEvent(api, [{ name: 'Bob', declaredIndex: 18 }], { teeSets: [plainTee(UNRATED)] });
  await day.startFlight(day.entries);
  await day.organiser.put(`/courses/${day.course.id}/tees/${randomUUID()}`, plainTee(HARD));
  const { tees } = await day.organiser.patch(day.url, {});
  assert.deepEqual(columns(tees, 'id', 'slope'), [[day.event.teeSetId, 140]]);
  assert.equal((await day.board())[0].playingHandicap, 24);
});

test('a rating and stroke indexes added after the finish let cards be submitted, and change no result', async () => {
  const holes = PARS.map((par, at) => ({ number: at + 1, par }));
  const day = await startTestEvent(api, [], { format: 'stroke', teeSets: [plainTee({ ...UNRATED, holes })] });
  const ann = await day.join('Ann', 18);
  const card = await playOut(ann, await ann.post('/rounds', day.flightOf([ann])), overPar(18));
  await day.organiser.post(`${day.url}/finish`);
  const submit = () => ann.send('POST', `/rounds/${card.id}/submit`);
  await assertRefused(submit(), 409, /rating/);

  await completeTee(day, { holes });
  await assertRefused(submit(), 409, /stroke indexes/);
  await assertRefused(completeTee(day, { holes: holes.map((hole) => ({ ...hole, par: 4 })) }), 409);
  await completeTee(day);
  assert.equal((await submit()).body.differential, 18);

  await completeTee(day, HARD);
  assert.equal((await ann.get('/me/handicap')).rounds[0].differential, 12.9);
  assert.deepEqual(columns(await day.board(), 'playingHandicap', 'netToPar'), [[18, 0]]);
});
