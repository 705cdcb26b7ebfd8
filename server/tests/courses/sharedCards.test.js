import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { teeSetSchema } from '@golf-community/rules/schemas/course';
import { startSession } from '../../src/features/accounts/sessions.js';
import { saveTeeSets } from '../../src/features/courses/teeSets.js';
import { runDocsSql } from '../support/docsSql.js';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { overPar, playOut, startTestRound } from '../support/testRounds.js';

const { db, golfer, guest, withToken } = await startApi();
const paste = (heading) => runDocsSql(db, 'golfers-cards.md', heading);
const golfers = (count) => Promise.all(Array.from({ length: count }, () => golfer()));

const UNRATED = { courseRating: null, slope: null };
const holesWith = (change) => ({ holes: plainTee().holes.map((hole, at) => ({ ...hole, ...change(hole, at) })) });
const NO_LENGTHS = holesWith(() => ({ yards: null }));
const SWAPPED = holesWith(({ strokeIndex }, at) => ({ strokeIndex: at < 2 ? 2 - at : strokeIndex }));
const newCourse = (name) => ({ name, country: 'IE', lat: 53.3, lng: -6.4, shared: true, teeSets: [plainTee()] });

/** A listed course, by default with no card, and the ways that golfers act on its first tee. */
async function courseWith(more) {
  const id = await listCourse(db, { teeSets: [], ...more });
  const tees = async (viewer = guest) => (await viewer.get(`/courses/${id}`)).teeSets;
  const tee = async (viewer) => (await tees(viewer))[0];
  const url = (teeId) => `/courses/${id}/tees/${teeId}`;
  return {
    id,
    url,
    tees,
    tee,
    share: (who, changes, teeId = randomUUID()) => who.put(url(teeId), plainTee({ shared: true, ...changes })),
    confirm: async (who, body) => who.post(`${url((await tee()).id)}/confirm`, body),
    async answer(who, agrees) {
      const { id: teeId, proposals } = await tee(who);
      return who.put(`${url(teeId)}/proposals/${proposals[0].id}`, { agrees });
    },
    standing: () => tee().then(({ slope, source, confirmations }) => [slope, source, confirmations]),
  };
}

test('undoing the change that shared a tee gives it back to its author', async () => {
  const [ann, course] = [await golfer(), await courseWith()];
  await course.share(ann);
  await paste('Undo one change');
  assert.deepEqual(await course.tees(), []);
  assert.equal((await course.tee(ann)).private, true);
  await assert.rejects(paste('Undo one change'), /no change 1 that can be undone/);
  for (const rewrite of ['delete from course_changes', `update course_changes set figures = '{}'`])
    await assert.rejects(db.run(rewrite), /never changed/);
});

test('a shared card shows to everyone at once, and each other account confirms it once', async () => {
  const [[ann, ben, cho], course, teeId] = [await golfers(3), await courseWith(), randomUUID()];
  for (let sent = 0; sent < 2; sent++) await course.share(ann, {}, teeId);
  await course.confirm(ann);
  assert.deepEqual(await course.standing(), [113, 'golfer', 0]);
  assert.deepEqual([(await course.tee()).id, (await course.tee(ben)).checked], [teeId, false]);

  for (let sent = 0; sent < 2; sent++) await course.confirm(ben);
  assert.deepEqual([await course.standing(), (await course.tee(ben)).checked], [[113, 'golfer', 1], true]);
  const inMetres = (await course.tee()).holes.map(({ yards, ...hole }) => hole);
  await course.share(cho, { name: 'white', holes: inMetres });
  assert.deepEqual([await course.standing(), (await course.tee(cho)).own], [[113, 'golfer', 2], false]);
  assert.doesNotMatch(JSON.stringify(await ben.get(`/courses/${course.id}`)), new RegExp(ann.id));
  assert.equal(await db.run('select from course_changes where course_id = $1', [course.id]), 3);
});

test('a tee that agrees with a listed one, at once or later, can be played under the id that it was sent with', async () => {
  const [ann, ben, cho] = await golfers(3);
  const course = await courseWith({ teeSets: [plainTee({ name: 'Blue', slope: 140 })] });
  const [bensId, chosId] = [randomUUID(), randomUUID()];
  const slopeOn = async (who, teeSetId) => (await startTestRound(who, course.id, { teeSetId })).players[0].tee.slope;
  await course.share(ann);
  await course.share(ben, {}, bensId);
  assert.equal(await slopeOn(ben, bensId), 113);

  await course.share(cho, { slope: 120 }, chosId);
  await course.share(ann, { slope: 120 });
  await course.share(ben, { slope: 120 });
  const [, listed] = await course.tees(cho);
  assert.deepEqual([listed.formerIds, await slopeOn(cho, chosId), await slopeOn(ben, bensId)], [[chosId], 120, 120]);
  const event = { name: 'Sample Cup', courseId: course.id, teeSetId: bensId, date: '2025-05-01', format: 'stroke' };
  assert.equal((await ben.post('/tournaments', event)).teeSetId, listed.id);
});

test('nothing is shared unless asked, not even a listed tee that is sent back changed', async () => {
  const [[ann, ben, cho], course] = [await golfers(3), await courseWith()];
  await course.share(ann, UNRATED);
  for (const who of [ben, cho]) await who.put(course.url(randomUUID()), { ...(await course.tee(who)), ...plainTee() });
  assert.deepEqual([await course.standing(), (await course.tee(ben)).private], [[null, 'golfer', 0], true]);

  const own = await ann.post('/courses', { ...newCourse('Back Field'), shared: undefined });
  await ann.put(`/courses/${own.id}/tees/${own.teeSets[0].id}`, plainTee({ slope: 120, shared: true }));
  await assertRefused(guest.send('GET', `/courses/${own.id}`), 404);
  assert.equal(await db.run('select from course_changes where course_id = $1', [own.id]), 0);
});

test('an author mends, hides or removes their tee only until it is confirmed', async () => {
  const [[ann, ben, cho], course, teeId] = [await golfers(3), await courseWith(), randomUUID()];
  await course.share(ann, { name: 'Whte' }, teeId);
  await ann.put(course.url(teeId), plainTee());
  assert.deepEqual(await course.tees(), []);
  await course.share(ann, { name: 'Whte' }, teeId);
  await course.share(ann, { slope: 120, ...NO_LENGTHS }, teeId);
  await course.share(cho, { slope: 155, ...NO_LENGTHS });
  await course.share(ann, { slope: 121, ...NO_LENGTHS }, teeId);
  const { name, holes } = await course.tee();
  assert.deepEqual([name, holes[0].yards, await course.standing()], ['White', null, [121, 'golfer', 0]]);

  await course.confirm(ben);
  await course.share(ann, { slope: 122, ...NO_LENGTHS }, teeId);
  assert.deepEqual([(await course.tee()).slope, (await course.tee(ann)).slope], [121, 122]);
  await assertRefused(ann.send('DELETE', course.url(teeId)), 403);
});

test('one account cannot change a card, however often it tries, and the next golfers are asked', async () => {
  const [[ann, ben, cho, dev, spoiler], course] = [await golfers(5), await courseWith()];
  await course.share(ann);
  for (const teeId of [randomUUID(), randomUUID(), (await course.tee()).id])
    await course.share(spoiler, { slope: 155 }, teeId);
  assert.deepEqual(await course.standing(), [113, 'golfer', 0]);
  assert.deepEqual(
    (await course.tees(spoiler)).map(({ slope, own, proposedFor }) => [slope, own, proposedFor]),
    [[155, true, (await course.tee()).id]],
  );
  const [{ differences }] = (await course.tee(ben)).proposals;
  assert.deepEqual(differences, [{ figure: 'slope', number: null, listed: 113, proposed: 155 }]);

  await course.answer(ben, false);
  assert.deepEqual((await course.tee(ben)).proposals, []);
  await course.answer(cho, false);
  assert.deepEqual([(await course.tee(dev)).proposals, (await course.tee()).slope], [[], 113]);
});

test('a longer tee changes a course’s holes and par only once it is confirmed', async () => {
  const nine = plainTee({ ...UNRATED, holes: plainTee().holes.slice(0, 9) });
  const [[ann, ben], course, teeId] = [await golfers(2), await courseWith({ teeSets: [nine] }), randomUUID()];
  const shared = await course.share(ann, { name: 'Blue' }, teeId);
  const confirmed = await ben.post(`${course.url(teeId)}/confirm`);
  assert.deepEqual([shared.holes, shared.par, confirmed.holes, confirmed.par], [9, 36, 18, 72]);
});

test('a change takes as many accounts as stand behind the figure, and moves no round', async () => {
  const [[ann, ben, cho, dev, eve, fay], course] = [await golfers(6), await courseWith()];
  await course.share(ann);
  for (const who of [ben, cho]) await course.confirm(who);
  const round = await startTestRound(ben, course.id);
  await course.share(dev, { slope: 125 });
  await course.share(eve, { slope: 125 });
  assert.deepEqual(await course.standing(), [113, 'golfer', 2]);
  await course.answer(fay, true);
  assert.deepEqual(await course.standing(), [125, 'golfer', 2]);
  assert.equal((await course.tee(dev)).own, false);
  await course.share(ann, { slope: 113 });
  await course.share(dev, { slope: 140 });
  assert.equal((await course.tee()).slope, 125);
  assert.equal((await ben.get(`/rounds/${round.id}/live`)).players[0].tee.slope, 113);
});

test("a nine's rating fills a blank like any other figure", async () => {
  const [[ann, ben], course] = [await golfers(2), await courseWith()];
  await course.share(ann);
  await course.share(ben, { frontRating: 35.8, frontSlope: 115 });
  const { frontRating, frontSlope, backRating } = await course.tee();
  assert.deepEqual([frontRating, frontSlope, backRating], [35.8, 115, null]);
});

test('removing or hiding a proposal withdraws it', async () => {
  const [[ann, ben, cho], course, copyId] = [await golfers(3), await courseWith(), randomUUID()];
  await course.share(ann);
  for (const takeBack of [() => ben.delete(course.url(copyId)), () => ben.put(course.url(copyId), plainTee(SWAPPED))]) {
    await course.share(ben, SWAPPED, copyId);
    assert.equal((await course.tee(cho)).proposals.length, 1);
    await takeBack();
    assert.deepEqual((await course.tee(cho)).proposals, []);
  }
});

test('a confirmation that arrives late vouches only for what the golfer saw', async () => {
  const [[ann, ben], course] = [await golfers(2), await courseWith()];
  await course.share(ann);
  const seen = await course.tee(ben);
  await course.share(ann, { slope: 150 }, seen.id);
  await course.confirm(ben, { seen });
  assert.deepEqual(await course.standing(), [150, 'golfer', 0]);
  await course.confirm(ben, { seen: await course.tee(ben) });
  assert.deepEqual(await course.standing(), [150, 'golfer', 1]);
});

test('a part-typed column is completed at once, and figures from different hands always make a playable tee', async () => {
  const [[ann, ben, cho, dev], course] = [await golfers(4), await courseWith()];
  await course.share(ann, { ...UNRATED, ...holesWith(({ yards }, at) => ({ yards: at < 9 ? yards : null })) });
  await course.share(ben, UNRATED);
  await course.share(ben, { ...UNRATED, ...holesWith(() => ({ yards: 300 })) }, (await course.tee()).id);
  assert.equal((await course.tee()).holes[17].yards, 377);

  const nine = { courseRating: 35, holes: plainTee().holes.slice(0, 9) };
  await course.share(cho, nine);
  assert.equal(teeSetSchema.parse(await course.tee()).courseRating, null);
  await course.share(dev, nine);
  const { holes, courseRating } = teeSetSchema.parse(await course.tee());
  assert.deepEqual([holes.length, holes[8].strokeIndex, courseRating], [9, 9, 35]);
});

test("the directory's tee takes a golfer's rating, and an import then leaves it, as it does the editor's", async () => {
  const [ann, course, id] = [await golfer(), await courseWith(), randomUUID()];
  const load = (changes) =>
    saveTeeSets(db, [{ ...plainTee({ ...UNRATED, ...changes }), id, courseId: course.id, source: 'directory' }]);
  await load();
  await course.share(ann);
  await load(SWAPPED);
  assert.deepEqual([await course.standing(), (await course.tee()).holes[0].strokeIndex], [[113, 'golfer', 0], 1]);

  await db.run('select undo_course_changes_by($1)', [ann.id]);
  await load(SWAPPED);
  await course.confirm(ann);
  assert.deepEqual([await course.standing(), (await course.tee()).holes[0].strokeIndex], [[null, 'directory', 1], 2]);
  await db.run('update tee_sets set pars[1] = 5 where id = $1', [id]);
  await load();
  assert.deepEqual([(await course.tee()).source, (await course.tee()).par], ['editor', 73]);
});

test("the editor's figures stand against any number, and the manual's SQL settles what golfers propose", async () => {
  const [[ann, ben, cho], course] = [await golfers(3), await courseWith({ name: 'Example Park' })];
  await course.share(ann, NO_LENGTHS);
  await paste('Make a card yours');
  for (const who of [ann, ben]) await course.share(who, { slope: 130, ...NO_LENGTHS });
  assert.deepEqual([await course.standing(), (await course.tee(cho)).proposals], [[113, 'editor', 0], []]);

  const [{ rows }] = await paste('Read the proposed corrections');
  const { course: name, proposed, needs_editor: waits, backers } = rows[0];
  assert.deepEqual([name, proposed.slope, waits, backers], ['Example Park', 130, true, 2]);
  await paste('Accept or refuse one');
  assert.deepEqual([(await course.tee()).slope, (await course.tee(ben)).own], [130, false]);

  await course.share(cho, { slope: 140 });
  const { slope, source, holes } = await course.tee();
  assert.deepEqual([slope, source, holes[0].yards], [130, 'golfer', 360]);
});

test("one statement from the manual undoes all that an account did, and keeps everyone else's", async () => {
  const { id } = await db.one(
    `insert into users (id, email, display_name, country)
     values ('0a1b2c3d-0000-4000-8000-000000000000', 'spoiler@example.com', 'Sample Spoiler', 'GB') returning id`,
  );
  const spoiler = withToken(await startSession(db, id));
  const [[ann, ben, helper], course] = [await golfers(3), await courseWith()];
  await course.share(ann, { ...UNRATED, ...NO_LENGTHS });
  await course.share(ben, UNRATED);
  const before = await course.tees();

  await course.share(spoiler, { slope: 155, ...SWAPPED });
  await course.share(helper, { slope: 155, ...SWAPPED });
  await course.share(spoiler, { name: 'Rude' });
  const invented = await spoiler.post('/courses', newCourse('Nowhere Links'));
  assert.deepEqual([(await course.tee()).slope, (await course.tee()).holes[0].strokeIndex], [155, 2]);
  const [{ rows }] = await paste('Read the history');
  assert.deepEqual([rows[0].golfer, rows[0].course, rows[0].tee], ['Sample Spoiler', 'Nowhere Links', 'White']);

  await paste('Undo all that an account did');
  assert.deepEqual(await course.tees(), before);
  await assertRefused(guest.send('GET', `/courses/${invented.id}`), 404);
  assert.equal((await spoiler.get(`/courses/${invented.id}`)).teeSets.length, 1);
});

test("figures outlive their author's account, unnamed, and still count", async () => {
  const [[ann, ben, cho], course] = [await golfers(3), await courseWith()];
  await course.share(ann);
  const shared = await ann.post('/courses', newCourse('Leaver Links'));
  await course.confirm(ben);
  await course.share(cho, { slope: 140 });
  for (const who of [ann, ben]) await who.delete('/me');
  await db.run('select undo_course_changes_by($1)', [cho.id]);
  assert.deepEqual(await course.standing(), [113, 'golfer', 1]);
  assert.equal((await guest.get(`/courses/${shared.id}`)).unconfirmed, true);
  assert.equal(await db.run('select from course_changes where user_id = any ($1)', [[ann.id, ben.id]]), 0);
});

test('a shared course needs a place, is found at once, and is its author’s to mend until confirmed', async () => {
  const [ann, ben] = await golfers(2);
  const unplaced = { ...newCourse('Kilmoor Dunes'), lat: null, lng: null };
  await assertRefused(ann.send('POST', '/courses', unplaced), 400, /where the course is/);
  const { id, teeSets } = await ann.post('/courses', { ...unplaced, shared: false });
  await assertRefused(ann.send('PATCH', `/courses/${id}`, { shared: true }), 400, /where the course is/);
  await ann.patch(`/courses/${id}`, { shared: true, lat: 53.3, lng: -6.4 });
  await ann.patch(`/courses/${id}`, { name: 'Kilmoor Sands' });
  const [found] = (await guest.get('/courses?q=kilmoor+sands')).items;
  assert.deepEqual([found.id, found.unconfirmed, found.timeZone], [id, true, 'Europe/Dublin']);
  assert.ok(found.town);
  await assertRefused(ben.send('PATCH', `/courses/${id}`, { name: 'Mine' }), 403);

  await startTestRound(ben, id);
  await assertRefused(ann.send('DELETE', `/courses/${id}`), 409, /Others use/);
  assert.equal((await ben.post(`/courses/${id}/tees/${teeSets[0].id}/confirm`)).unconfirmed, false);
  await assertRefused(ann.send('PATCH', `/courses/${id}`, { name: 'Other' }), 403);
  assert.equal((await ann.get('/me/courses')).items[0].name, 'Kilmoor Sands');
});

test('a town that came from the pin follows it, and one that was typed stays', async () => {
  const ann = await golfer();
  async function townAfterMove(typed) {
    const { id, town } = await ann.post('/courses', { ...newCourse('Stray Pin'), town: typed });
    return (await ann.patch(`/courses/${id}`, { town, lat: 51.898, lng: -8.471 })).town;
  }
  assert.deepEqual([await townAfterMove(''), await townAfterMove('Ballyfern')], ['Cork', 'Ballyfern']);
});

test('a shared course that the editor hides leaves its author’s list', async () => {
  const ann = await golfer();
  const { id } = await ann.post('/courses', newCourse('Closed Meadows'));
  await db.run('update courses set listed = false where id = $1', [id]);
  assert.deepEqual((await ann.get('/me/courses')).items, []);
});

test('a shared course stays for a partner on its author’s card, and for the editor’s card on it', async () => {
  const [ann, ben] = await golfers(2);
  await befriend(ann, ben);
  const { id } = await ann.post('/courses', newCourse('Ardmoor'));
  await startTestRound(ann, id, { players: [{ userId: ann.id }, { userId: ben.id }] });
  await assertRefused(ann.send('DELETE', `/courses/${id}`), 409, /Others use/);

  await saveTeeSets(db, [plainTee({ name: 'Blue', courseId: id })]);
  await db.run('select undo_course_changes_by($1)', [ann.id]);
  const { teeSets } = await guest.get(`/courses/${id}`);
  assert.deepEqual([teeSets.length, teeSets[0].name], [1, 'Blue']);
});

test('a reported tee or course reaches the editor, who takes out what golfers gave', async () => {
  const [[ann, ben], course] = [await golfers(2), await courseWith({ teeSets: [plainTee()] })];
  const rude = (await course.share(ann, { name: 'Rude' })).teeSets[1];
  const invented = await ann.post('/courses', newCourse('Invented Links'));
  await ben.post('/reports', { kind: 'tee', subjectId: rude.id, reason: 'abuse' });
  await ben.post('/reports', { kind: 'course', subjectId: invented.id, reason: 'gone' });
  const reports = await db.all('select text, author_id from open_reports order by report');
  assert.deepEqual(reports[0], { text: 'Sample Links: Rude tee', authorId: ann.id });

  await db.run('select close_report(report, remove => true) from open_reports');
  assert.equal((await course.tees()).length, 1);
  await assertRefused(guest.send('GET', `/courses/${invented.id}`), 404);
  await assertRefused(ben.send('POST', '/reports', { kind: 'tee', subjectId: rude.id, reason: 'abuse' }), 404);
});

test('an account shares five courses a day and twelve tees a course, and can still keep its own', async () => {
  const [ann, course] = [await golfer(), await courseWith()];
  for (let made = 0; made < 5; made++)
    await ann.delete(`/courses/${(await ann.post('/courses', newCourse('Brief'))).id}`);
  await assertRefused(ann.send('POST', '/courses', newCourse('Sixth')), 409, /5 new courses in a day/);
  await ann.post('/courses', { ...newCourse('Sixth'), shared: false });

  for (let made = 0; made < 12; made++) await course.share(ann, { name: `Tee ${made}` });
  await assertRefused(ann.send('PUT', course.url(randomUUID()), plainTee({ shared: true })), 409, /12 tees/);
  assert.equal((await course.tees()).length, 12);
});

test('suggestions are my courses, those that friends show me, and those around', async () => {
  const [ann, friend, stranger] = await golfers(3);
  await befriend(ann, friend);
  const inJapan = (name, lng) => listCourse(db, { name, country: 'JP', lat: 35, lng, timeZone: 'Asia/Tokyo' });
  const [home, shown, hidden] = [
    await inJapan('Home', 135),
    await inJapan('Shown', 137),
    await inJapan('Zelkova', 136),
  ];
  await playOut(friend, await startTestRound(friend, shown), overPar(9));
  await playOut(friend, await startTestRound(friend, hidden, { visibility: 'private' }), overPar(9));
  await stranger.put(`/courses/${hidden}/review`, { stars: 5 });
  await ann.patch('/me', { homeCourseId: home });
  const namesFor = async (viewer) => {
    const { mine, friends, around, aroundCourse, country } = await viewer.get(
      '/courses/suggestions?timeZone=Asia/Tokyo',
    );
    return [...[mine, friends, around.slice(0, 1)].map((list) => list.map(({ name }) => name)), aroundCourse, country];
  };
  assert.deepEqual(await namesFor(ann), [['Home'], ['Shown'], ['Zelkova'], 'Home', 'JP']);
  assert.deepEqual(await namesFor(guest), [[], [], ['Zelkova'], null, 'JP']);
  assert.equal((await namesFor(stranger)).at(-1), 'GB');
});
