import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/tests/support/eventually.js';
import { holesFrom, teeOff } from './support/cards.js';
import { fingerOn } from './support/finger.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys();

const GANNET_POINT = 'courses/5a3b1e00-0000-4000-8000-000000000001';
const BANGKOK = { latitude: 13.75, longitude: 100.5 };
const COURSE_NAMES = /^(Gannet|Juniper|Lotus|Wattlebird) /;

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const figure = (page, name) => page.getByRole('img', { name, exact: true }).first().waitFor();
const listedFirst = (page, name) => page.getByText(COURSE_NAMES).first().filter({ hasText: name }).waitFor();

test('a guest finds a course despite a typo, and reads its card in metres on a small phone', async () => {
  const page = await openPhone({ path: 'courses', viewport: { width: 320, height: 640 } });
  await page.getByRole('searchbox').fill('wattelbird');
  await listedFirst(page, 'Wattlebird');
  await page.getByRole('searchbox').fill('POINT gannet');
  await listedFirst(page, 'Gannet');
  await page.getByText('Gannet Point Links').click();
  await button(page, 'Book').waitFor();
  await snap(page, 'courses-page');

  await button(page, 'Scorecard').click();
  await figure(page, 'Total, 6,696 yd, par 72');
  await radio(page, 'Women').click();
  await see(page, '75.6');
  await radio(page, 'Metres').click();
  await page.reload();
  await figure(page, 'Hole 1, 316 m, par 4, stroke index 11');
  await snap(page, 'courses-scorecard');
});

test('the nearest course comes first, and with location denied they are by name', async () => {
  const located = await openPhone({ path: 'courses', geolocation: BANGKOK });
  await radio(located, 'Nearest').click();
  await listedFirst(located, 'Lotus');
  await snap(located, 'courses-nearest');
  await button(located, 'Country').click();
  await radio(located, 'Australia').click();
  await listedFirst(located, 'Wattlebird');

  const denied = await openPhone({ path: 'courses' });
  await radio(denied, 'Nearest').click();
  await see(denied, 'Location is off, so courses are sorted by name.');
  await listedFirst(denied, 'Gannet');
  await snap(denied, 'courses-denied');
});

test('the map leads to a course and calls no map service', async () => {
  const page = await openPhone({ path: 'courses' });
  const elsewhere = [];
  page.on(
    'request',
    (request) =>
      !request.url().startsWith(server.origin) && /^http/.test(request.url()) && elsewhere.push(request.url()),
  );
  await page.getByRole('searchbox').fill('juniper');
  await listedFirst(page, 'Juniper');
  await button(page, 'Show map').click();
  await page.getByTitle(/^Juniper Bench/).click();
  await snap(page, 'courses-map');
  await page.getByText('Juniper Bench Country Club').click();
  await button(page, 'Call to book').waitFor();
  assert.deepEqual(elsewhere, []);
});

test('the map goes to the golfer when they ask, whatever is searched, and again once it has been dragged', async () => {
  const page = await openPhone({ path: 'courses', geolocation: BANGKOK });
  await page.getByRole('searchbox').fill('juniper');
  await listedFirst(page, 'Juniper');
  await button(page, 'Show map').click();
  await page.getByTitle(/^Juniper Bench/).waitFor();
  const isCentred = async () => {
    const { x, width } = await page.getByRole('img', { name: 'You are here' }).boundingBox();
    return Math.abs(x + width / 2 - page.viewportSize().width / 2) < 5;
  };
  await button(page, 'Show where I am').click();
  await eventually(async () => assert.ok(await isCentred()));

  await page.getByRole('region', { name: 'Map of courses' }).press('ArrowLeft');
  await eventually(async () => assert.ok(!(await isCentred())));
  await button(page, 'Show where I am').click();
  await eventually(async () => assert.ok(await isCentred()));
});

test('a golfer sees their strokes and record, and with no signal reads the guide and writes a note', async () => {
  const golfer = await server.makeGolfer();
  for (const overPar of [1, 1, 2]) {
    const round = await teeOff(golfer);
    await round.score(holesFrom(1, 18), [overPar]);
    await golfer.post(`/rounds/${round.id}/finish`);
    await golfer.post(`/rounds/${round.id}/submit`);
  }
  const { holes } = await golfer.get(`/${GANNET_POINT}/guide`);
  const [{ lat, lng }] = holes[2].shapes.line;
  const page = await openPhone({
    golfer,
    path: GANNET_POINT,
    geolocation: { latitude: lat, longitude: lng, accuracy: 5 },
  });
  await button(page, 'Scorecard').click();
  await figure(page, 'Hole 3, 148 yd, par 3, stroke index 17, You get 1 stroke');
  await snap(page, 'courses-strokes');
  await page.goBack();
  await button(page, /^Hole 3 Par/).click();
  await figure(page, 'Map of hole 3');

  await page.context().setOffline(true);
  await figure(page, 'Middle 148 yards');
  await snap(page, 'courses-guide');
  await see(page, /^4\.3$/);
  await page.getByText('Add a private note').click();
  await field(page, 'Your note').fill('Eight iron, never long.');
  await button(page, 'Save note').click();
  await radio(page, 'Hole 4').click();
  await see(page, 'Stay short of the bunker');
  await radio(page, 'Hole 3').click();
  await see(page, 'Eight iron, never long.');

  await page.context().setOffline(false);
  await eventually(async () => {
    const { note } = (await golfer.get(`/${GANNET_POINT}/guide`)).holes[2];
    assert.equal(note, 'Eight iron, never long.');
  });
});

test('the lay-up follows a finger, and the page stays on its hole', async () => {
  const page = await openPhone({ path: `${GANNET_POINT}/guide/1` });
  const { x, y } = await page.getByRole('img', { name: 'Target: 219 yards, leaving 153' }).boundingBox();
  await (await fingerOn(page)).swipe({ x: x + 24, y: y + 24 }, { right: -90, down: 60 });
  await page.getByRole('img', { name: /^Target: 1\d\d yards, leaving 2\d\d$/ }).waitFor();
  await figure(page, 'Map of hole 1');
});

test('a course once opened is found, with its card and guide, after a restart with no signal', async () => {
  const page = await openPhone({ golfer: await server.makeGolfer(), path: GANNET_POINT });
  await button(page, /^Hole 3 Par/).waitFor();
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => /^opened-courses:.*guide/.test(key)));
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (request) => request.abort(),
  );

  await page.goto(`${server.origin}/app/courses`);
  await page.getByRole('searchbox').fill('juniper');
  await page.getByText('Gannet Point Links').waitFor({ state: 'hidden' });
  await button(page, 'Add a missing course').waitFor();
  await page.getByRole('searchbox').fill('gannet');
  await listedFirst(page, 'Gannet');
  await snap(page, 'courses-offline');
  await page.getByText('Gannet Point Links').click();
  await button(page, /^Hole 3 Par/).click();
  await figure(page, 'Map of hole 3');

  await page.goto(`${server.origin}/app/new-round`);
  await page.getByText('Where are you playing?').click();
  await page.getByRole('searchbox', { name: 'Course name or place' }).fill('gannet');
  await see(page, 'Gannet Point Links');
  await snap(page, 'courses-offline-chooser');
  await button(page, /^Gannet Point Links/)
    .last()
    .click();
  await see(page, 'Change course');
});

test('a guest signs in to review a course they played, then edits and deletes the review', async () => {
  const [golfer, other] = [await server.makeGolfer('Mei Tanaka'), await server.makeGolfer('Tom Reid')];
  await other.put(`/${GANNET_POINT}/review`, { stars: 2, text: 'Too windy for me.' });
  const round = await teeOff(golfer);
  await round.score(holesFrom(1, 18));
  await golfer.post(`/rounds/${round.id}/finish`);

  const page = await openPhone({ path: `${GANNET_POINT}/reviews` });
  await button(page, 'Write review').click();
  await button(page, 'Sign in to your account').click();
  await field(page, 'Email').fill(golfer.email);
  await field(page, 'Password').fill(golfer.password);
  await field(page, 'Password').press('Enter');
  await button(page, 'Post review').click();
  await see(page, 'Choose from 1 to 5 stars.');
  await radio(page, '5 stars').click();
  await field(page, 'What should others know?').fill('<b>Firm</b> and fast.');
  await button(page, 'Post review').click();
  await see(page, 'Played here');
  await see(page, '<b>Firm</b> and fast.');
  await figure(page, '3.5 out of 5 stars');
  await snap(page, 'courses-reviews');
  await radio(page, 'Lowest').click();
  await page
    .getByText(/Mei Tanaka|Tom Reid/)
    .first()
    .filter({ hasText: 'Tom' })
    .waitFor();

  await button(page, 'Edit your review').click();
  await radio(page, '3 stars').click();
  await button(page, 'Save review').click();
  await figure(page, '2.5 out of 5 stars');
  await button(page, 'Edit your review').click();
  await button(page, 'Delete review').click();
  await button(page, 'Delete').click();
  await see(page, /^1 review$/);
});

test('a private course is typed in with no signal, rated in two fields, found again, renamed and removed', async () => {
  const golfer = await server.makeGolfer();
  const page = await openPhone({ golfer, path: 'courses' });
  await page.getByRole('searchbox').fill('Quarry Field');
  await button(page, 'Add a course').click();
  await page.getByRole('switch', { name: 'Share with other golfers' }).click();
  await field(page, 'Tee name').fill('Blue');
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (request) => request.abort(),
  );

  await radio(page, '9 holes').click();
  await field(page, 'Hole 1 par').click();
  await page.keyboard.type('443545344');
  await page.keyboard.type(['7', '3', '17', '01', '11', '5', '15', '9', '13'].join(''));
  await snap(page, 'courses-typing');
  await button(page, 'Save course').click();
  await see(page, 'Added by you');
  await button(page, 'Scorecard').click();
  await figure(page, 'Hole 5, par 4, stroke index 11');

  await button(page, 'Add rating and slope').click();
  await field(page, 'Course rating').fill('71.2');
  await field(page, 'Slope').fill('121');
  await button(page, 'Save rating').click();
  await see(page, 'A rating of 71.2 does not fit 9 holes of par 36.');
  await field(page, 'Course rating').fill('35,6');
  await snap(page, 'courses-rating');
  await button(page, 'Save rating').click();
  await see(page, /^35\.6$/);

  await page.unrouteAll();
  await eventually(async () => {
    const [{ id }] = (await golfer.get('/me/courses')).items;
    const [tee] = (await golfer.get(`/courses/${id}`)).teeSets;
    assert.deepEqual([tee.name, tee.par, tee.courseRating, tee.slope], ['Blue', 36, 35.6, 121]);
  });
  await page.goto(`${server.origin}/app/courses`);
  await page.getByText('Courses you added').click();
  await see(page, 'Quarry Field');

  await page.reload();
  await page.getByRole('searchbox').fill('quarry');
  await see(page, 'Quarry Field');
  await snap(page, 'courses-own-found');
  await page.getByText('Quarry Field').click();
  await page.getByText('Change name or place').click();
  await field(page, 'Course name').fill('Quarry Hill');
  await snap(page, 'courses-rename');
  await button(page, 'Save course').click();
  await see(page, 'Quarry Hill');
  await snap(page, 'courses-own');
  await page.getByText('Remove this course').click();
  await button(page, 'Remove').click();
  await see(page, 'No courses found');
  await page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.startsWith('opened-courses:')));
});

test('a missing course is pinned in the country being searched, after its likely duplicates, and can be reported', async () => {
  const page = await openPhone({ golfer: await server.makeGolfer(), path: 'courses' });
  const isInView = async (text) => {
    const { y } = await page.getByText(text).boundingBox();
    assert.ok(y > 0 && y < page.viewportSize().height - 100);
  };
  await button(page, 'Country').click();
  await radio(page, 'Thailand').click();
  await button(page, 'Add a missing course').click();
  await button(page, 'Country: Thailand').waitFor();
  await field(page, 'Course name').fill('Lotus');
  await see(page, 'Is it one of these?');
  await snap(page, 'courses-add');
  await field(page, 'Course name').fill('Teak Hollow');
  await field(page, 'Tee name').fill('Blue');
  await field(page, 'Hole 1 par').fill('4'.repeat(18));
  await field(page, 'Hole 1 yards').fill('045');
  await field(page, 'Hole 18 yards').fill('400');
  await button(page, 'Save course').click();
  await eventually(() => isInView('Show where the course is'));

  await button(page, 'Pin it on the map').click();
  const map = page.getByRole('region', { name: 'Map of courses' });
  await map.click();
  await see(page, 'Tap where the course is.');
  await map.click({ position: { x: 100, y: 200 } });
  await snap(page, 'courses-pin');
  await button(page, 'Use this place').click();
  await field(page, 'Hole 18 yards').fill('401');
  await button(page, 'Save course').click();
  await eventually(() => isInView('That is too short for a par 4.'));
  await field(page, 'Hole 1 yards').fill('345');
  await button(page, 'Save course').click();
  await see(page, 'Shared by you');

  const [added] = (await server.guest.get('/courses?q=teak+hollow')).items;
  assert.deepEqual([added.country, added.timeZone], ['TH', 'Asia/Bangkok']);
  const other = await openPhone({ golfer: await server.makeGolfer(), path: `courses/${added.id}` });
  await button(other, 'Report this course').click();
  await radio(other, 'It is listed twice').click();
  await button(other, 'Send report').click();
  await see(other, 'Reported.');
});
