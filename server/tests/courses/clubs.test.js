import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { saveTeeSets } from '../../src/features/courses/teeSets.js';
import { runDocsSql } from '../support/docsSql.js';
import { startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';

const { db, golfer, guest } = await startApi();
const figures = ({ holes }, field) => holes.map((hole) => hole[field]).join(' ');
const nineOf = (pars, courseRating, slope) =>
  plainTee({
    courseRating,
    slope,
    holes: [...pars].map((par, at) => ({ par: +par, strokeIndex: 9 - at, yards: 90 * par })),
  });

/** Answers the ids of a new club's courses by their nines, such as `A` and `CA`. */
async function clubOfNines(name, teeSets = []) {
  const id = await listCourse(db, { name, teeSets, lat: 52, lng: 0 });
  await db.run(`select set_up_nines($1, '{A, B, C}')`, [id]);
  const { courses } = (await guest.get(`/courses/${id}`)).club;
  return Object.fromEntries(courses.map((course) => [course.name.replace(/.* – | \/ /g, ''), course.id]));
}
const teesOf = async (id) => (await guest.get(`/courses/${id}`)).teeSets;

test('C then A is played in that order, off the two ratings added up, with odd stroke indexes first', async () => {
  const { A, C, CA, AB } = await clubOfNines('Three Loops');
  await saveTeeSets(db, [
    { ...nineOf('443544354', 35.9, 120), courseId: A },
    { ...nineOf('534434534', 34.2, 125), courseId: C },
  ]);
  const [tee] = await teesOf(CA);
  assert.deepEqual([tee.courseRating, tee.slope, tee.par, tee.holes[9].yards], [70.1, 123, 71, 360]);
  assert.deepEqual([tee.frontRating, tee.frontSlope, tee.backRating], [34.2, 125, 35.9]);
  assert.equal(figures(tee, 'par'), '5 3 4 4 3 4 5 3 4 4 4 3 5 4 4 3 5 4');
  assert.equal(figures(tee, 'strokeIndex'), '17 15 13 11 9 7 5 3 1 18 16 14 12 10 8 6 4 2');
  assert.deepEqual(await teesOf(AB), []);

  const ann = await golfer();
  const players = [{ userId: ann.id, declaredIndex: 20 }];
  const card = await ann.post('/rounds', {
    courseId: CA,
    teeSetId: tee.id,
    mode: 'individual',
    allowance: 100,
    players,
  });
  assert.deepEqual([card.courseName, card.players[0].playingHandicap], ['Three Loops – C / A', 21]);
});

test("a pairing's own card stands, rates its reverse, and gives each nine its holes but no rating", async () => {
  const { B, AB, BA } = await clubOfNines('Old Loops', [plainTee({ courseRating: 71.3, slope: 129 })]);
  const [[own], [reverse], [nine]] = await Promise.all([AB, BA, B].map(teesOf));
  assert.deepEqual([own.holes[1].strokeIndex, own.fromNines], [2, undefined]);
  assert.deepEqual([reverse.courseRating, reverse.slope, reverse.holes[0].yards], [71.3, 129, own.holes[9].yards]);
  assert.deepEqual([nine.courseRating, figures(nine, 'strokeIndex')], [null, '1 2 3 4 5 6 7 8 9']);
});

test("golfers' cards for two pairings make the third's, which a golfer then rates for everyone", async () => {
  const { AB, BC, CA } = await clubOfNines('Shared Loops');
  const [ann, bob] = [await golfer(), await golfer()];
  for (const id of [AB, BC]) await ann.put(`/courses/${id}/tees/${randomUUID()}`, plainTee({ shared: true }));
  const [made] = await teesOf(CA);
  assert.deepEqual([made.source, made.par, made.courseRating], ['golfer', 72, null]);
  await bob.put(`/courses/${CA}/tees/${made.id}`, { ...made, courseRating: 70.4, slope: 118, shared: true });
  assert.deepEqual(
    (await teesOf(CA)).map(({ courseRating }) => courseRating),
    [70.4],
  );
});

test("one golfer cannot change a tee that is made from the editor's cards, but can fill its blanks", async () => {
  const { B, BA } = await clubOfNines('Sure Loops', [plainTee({ courseRating: 71.3, slope: 129 })]);
  const [ann, [reverse], [nine]] = [await golfer(), await teesOf(BA), await teesOf(B)];
  const share = (id, tee, changes) => ann.put(`/courses/${id}/tees/${tee.id}`, { ...tee, ...changes, shared: true });
  const allFives = ({ holes }) => holes.map((hole) => ({ ...hole, par: 5 }));
  const brief = (tees) => tees.map(({ par, courseRating, slope }) => [par, courseRating, slope]);

  const own = await share(BA, reverse, { holes: allFives(reverse), courseRating: 80, slope: 155 });
  assert.deepEqual([brief(await teesOf(BA)), brief(own.teeSets)], [[[72, 71.3, 129]], [[90, 80, 155]]]);
  assert.equal(await db.run(`select from proposed_corrections where golfer_id = $1 and needs_editor`, [ann.id]), 2);

  await share(B, nine, { courseRating: 35.5, slope: 120 });
  await share(B, nine, { courseRating: 35.5, slope: 120, holes: allFives(nine) });
  assert.deepEqual(brief(await teesOf(B)), [[36, 35.5, 120]]);
  await db.run('select undo_course_changes_by($1)', [ann.id]);
  assert.deepEqual(brief(await teesOf(B)), [[36, null, null]]);
  await (await golfer()).put(`/courses/${B}/tees/${nine.id}`, { ...nine, courseRating: 36, slope: 125, shared: true });
  assert.deepEqual(brief(await teesOf(B)), [[36, 36, 125]]);
});

test("one golfer cannot change a tee made from cards with a golfer's figure, and an undo reaches that figure", async () => {
  const { AB, BA } = await clubOfNines('Mixed Loops', [plainTee({ courseRating: null, slope: null })]);
  const [ann, bob, cho, dev] = [await golfer(), await golfer(), await golfer(), await golfer()];
  const shown = async () => (await teesOf(BA)).map(({ name, par, courseRating }) => [name, par, courseRating]);
  async function share(who, id, at, changes) {
    const tee = (await teesOf(id))[at];
    await who.put(`/courses/${id}/tees/${tee.id}`, { ...tee, ...changes, shared: true });
  }
  const holes = plainTee().holes.map((hole, at) => ({ ...hole, par: at === 0 ? 5 : 4 }));
  const { name } = plainTee();

  await share(ann, AB, 0, { courseRating: 71.3, slope: 129 });
  await ann.put(`/courses/${AB}/tees/${randomUUID()}`, plainTee({ name: 'Gold', courseRating: 70, shared: true }));
  const before = [
    [name, 72, 71.3],
    ['Gold', 72, 70],
  ];
  for (const at of [0, 1]) await share(bob, BA, at, { holes, courseRating: 76, slope: 155 });
  assert.deepEqual(await shown(), before);
  await db.run('select undo_course_changes_by($1)', [bob.id]);
  assert.deepEqual(await shown(), before);

  for (const who of [cho, dev]) for (const at of [0, 1]) await share(who, BA, at, { holes });
  assert.deepEqual(await shown(), [before[0], ['Gold', 73, 70]]);
  await db.run('select undo_course_changes_by($1)', [ann.id]);
  assert.deepEqual(await shown(), [[name, 72, null]]);
});

test("one golfer's card for another pairing does not change a nine that others already see", async () => {
  const { AB, BC, B, CB } = await clubOfNines('Later Loops');
  const holes = plainTee().holes.map((hole) => ({ ...hole, par: 5 }));
  const unrated = { courseRating: null, slope: null, shared: true };
  await (await golfer()).put(`/courses/${BC}/tees/${randomUUID()}`, plainTee(unrated));
  await (await golfer()).put(`/courses/${AB}/tees/${randomUUID()}`, plainTee({ ...unrated, holes }));
  assert.deepEqual([(await teesOf(B))[0].par, (await teesOf(CB))[0].par], [36, 72]);
});

test("a golfer's tee cannot take the id of one that is made from the nines", async () => {
  const { BA } = await clubOfNines('Named Loops', [plainTee()]);
  const [ann, [made]] = [await golfer(), await teesOf(BA)];
  await ann.put(`/courses/${BA}/tees/${made.id}`, { ...made, name: 'Gold', shared: true });
  assert.deepEqual(
    (await teesOf(BA)).map(({ id, name }) => [name, id === made.id]),
    [
      [made.name, true],
      ['Gold', false],
    ],
  );
});

test("the editor's correction to a hole reaches every pairing's card, and leaves their stroke indexes", async () => {
  const { AB, CA } = await clubOfNines('New Loops', [plainTee()]);
  await saveTeeSets(db, [{ ...plainTee(), courseId: CA }]);
  await db.run('update tee_sets set pars[2] = 5, lengths[2] = 480 where course_id = $1', [AB]);
  const [{ holes }] = await teesOf(CA);
  assert.deepEqual([holes[10].par, holes[10].yards, holes[10].strokeIndex, holes[1].par], [5, 480, 11, 4]);
});

test("a hole's guide and a golfer's note follow it into every pairing", async () => {
  const { A, AB, CA } = await clubOfNines('Noted Loops');
  const ann = await golfer();
  await db.run(`insert into holes (course_id, number, guide_notes) values ($1, 3, 'Stay short')`, [A]);
  await ann.put(`/courses/${AB}/holes/3/note`, { text: 'Seven iron' });
  const { guideNotes, note } = (await ann.get(`/courses/${CA}/guide`)).holes[11];
  assert.deepEqual([guideNotes, note], ['Stay short', 'Seven iron']);
  await ann.put(`/courses/${CA}/holes/12/note`, { text: '' });
  assert.equal((await ann.get(`/courses/${AB}/guide`)).holes[2].note, null);
});

test('search shows three pairings of a club, and not its nine courses', async () => {
  await clubOfNines('Zephyr');
  const { items } = await guest.get('/courses?q=zephyr');
  assert.deepEqual(items.map(({ name }) => name).sort(), ['Zephyr – A / B', 'Zephyr – B / C', 'Zephyr – C / A']);
});

test('two nines, or one named twice, are refused', async () => {
  const id = await listCourse(db);
  for (const names of ['{A, B}', '{A, B, a}']) {
    await assert.rejects(db.run('select set_up_nines($1, $2)', [id, names]), /three to six different nines/);
  }
  assert.equal((await guest.get(`/courses/${id}`)).club, null);
});

test("the manual's SQL does what it says", async () => {
  const id = await listCourse(db, { name: 'Example Lakes' });
  const west = await listCourse(db, { name: 'Example Downs West' });
  await listCourse(db, { name: 'Example Downs East' });
  await runDocsSql(db, 'clubs.md');

  const namesAt = async (courseId) => (await guest.get(`/courses/${courseId}`)).club.courses.map(({ name }) => name);
  assert.deepEqual(await namesAt(west), ['Example Downs East', 'Example Downs West', 'Example Downs – Academy']);
  const { club } = await guest.get(`/courses/${id}`);
  assert.deepEqual(
    club.nines.map(({ name }) => name),
    ['Lakes', 'Oaks', 'Heath'],
  );
  const teeAt = async (title) => (await teesOf(club.courses.find(({ name }) => name.endsWith(title)).id))[0];
  assert.equal((await teeAt('Oaks / Heath')).holes[9].yards, 372);
  assert.equal((await teeAt('Heath / Lakes')).courseRating, 70.8);
});
