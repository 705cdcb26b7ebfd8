import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { clip } from '../server/tests/support/testMedia.js';
import { holesFrom, teeOff } from './support/cards.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys();

const NARROW = { width: 320, height: 640 };
const choose = (page, name) => page.getByRole('radio', { name }).click();
const confirmWith = (page, label) => button(page.getByRole('dialog'), label).click();

async function twoFriends() {
  const [ana, ben] = await Promise.all([server.makeGolfer('Ana Lind'), server.makeGolfer('Ben Okafor')]);
  await server.makeFriends(ana, ben);
  return [ana, ben];
}

async function playedRound(golfer, overOnEachHole) {
  const round = await teeOff(golfer);
  await round.score(holesFrom(1, 18), [overOnEachHole]);
  return golfer.post(`/rounds/${round.id}/finish`);
}

async function photoUnder(sky) {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800"><rect width="1200" height="800" fill="${sky}"/>
    <ellipse cx="600" cy="900" rx="900" ry="420" fill="#4f9a55"/><path d="M600 600V260l130 45-120 45v250z" fill="#fff"/></svg>`;
  return { name: 'hole.jpg', mimeType: 'image/jpeg', buffer: await sharp(Buffer.from(scene)).jpeg().toBuffer() };
}

async function attach(page, label, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(files);
}

test('a golfer posts photos and a round; the tagged friend likes and comments; both delete their own', async () => {
  const [ana, ben] = await twoFriends();
  await playedRound(ana, 1);
  const anas = await openPhone({ golfer: ana, path: 'circle' });
  await see(anas, 'No posts yet');
  await snap(anas, 'circle-empty');

  await button(anas, 'Write a post').click();
  await button(anas, 'Post').click();
  await see(anas, 'Write something');
  await field(anas, 'Your post').fill('Eighteen bogeys and not a ball lost.');
  await attach(anas, 'Add photos', await Promise.all(['#8fcbe8', '#f2c48d', '#b9c2cc'].map(photoUnder)));
  await button(anas, 'Round: None').click();
  await choose(anas, /Gannet Point/);
  await anas.getByRole('button', { name: /Tag friends/ }).click();
  await anas.getByRole('checkbox', { name: 'Ben Okafor' }).click();
  await button(anas, 'Done').click();
  await snap(anas, 'circle-compose');
  await button(anas, 'Post').click();
  await anas.getByRole('link', { name: 'Ben Okafor', exact: true }).waitFor();

  const bens = await openPhone({ golfer: ben, path: 'inbox', viewport: NARROW });
  await bens.getByText('Ana Lind tagged you in a post').first().click();
  await see(bens, '+18');
  await button(bens, 'Open photo 2 of 3').click();
  await button(bens, 'Next photo').click();
  await bens.waitForFunction(() => document.querySelector('img[alt="Photo 3 of 3"]')?.naturalWidth === 1200);
  await snap(bens, 'circle-viewer');
  await button(bens, 'Close').click();
  await bens.getByRole('checkbox', { name: 'Like, 0 likes' }).click();
  await field(bens, 'Add a comment').fill('Steady as ever.');
  const oneLine = await field(bens, 'Add a comment').boundingBox();
  await field(bens, 'Add a comment').pressSequentially('\nAgain?');
  assert.ok((await field(bens, 'Add a comment').boundingBox()).height > oneLine.height);
  await button(bens, 'Send').click();
  await bens.waitForFunction(() => {
    const bin = document.querySelector('[aria-label="Delete comment"]');
    const { x, y } = bin?.getBoundingClientRect() ?? {};
    return bin?.contains(document.elementFromPoint(x + 24, y + 24));
  });
  assert.equal(await button(bens, 'Delete post').count(), 0);
  await snap(bens, 'circle-post');

  const later = await openPhone({ golfer: ana, path: 'circle' });
  await see(later, '1 like');
  await snap(later, 'circle-feed');
  await button(later, '1 comment').click();
  await see(later, 'Steady as ever.');
  await button(later, "Delete Ben Okafor's comment").scrollIntoViewIfNeeded();
  await snap(later, 'circle-own-post');
  await button(bens, 'Delete comment').click();
  await confirmWith(bens, 'Delete');
  await see(bens, 'No comments yet');
  await button(later, 'Delete post').click();
  await confirmWith(later, 'Delete');
  await see(later, 'No posts yet');
});

test('a video over a minute is turned away before uploading, and a short one plays for a friend', async () => {
  const [ana, ben] = await twoFriends();
  const video = (name) => ({ name, mimeType: 'video/mp4', buffer: clip(name) });
  const anas = await openPhone({ golfer: ana, path: 'new-post' });
  await attach(anas, 'Add video', video('61-seconds.mp4'));
  await see(anas, 'That video is 61 seconds long');
  await attach(anas, 'Add video', video('portrait-with-location.mov'));
  await see(anas, 'Video attached');
  await button(anas, 'Post').click();
  await see(anas, 'Posted');

  const bens = await openPhone({ golfer: ben, path: 'circle' });
  await bens.waitForFunction(() => document.querySelector('[aria-label="Play video"] img')?.naturalWidth > 0);
  await snap(bens, 'circle-video');
  await button(bens, 'Play video').click();
  await bens.waitForFunction(() => document.querySelector('video')?.currentTime > 0);

  const [post] = (await ben.get('/feed')).items;
  for (let n = 0; n < 10; n++) await ana.post(`/posts/${post.id}/comments`, { text: 'Watch the left heel.' });
  const page = await openPhone({ golfer: ben, path: `posts/${post.id}` });
  await button(page, 'Play video').click();
  await page.locator('video').evaluate((playing) => Object.assign(playing, { loop: true }).play());
  await page.getByText('Watch the left heel.').nth(9).scrollIntoViewIfNeeded();
  await page.waitForFunction(() => document.querySelector('video').paused);
});

test('when the answer to a post is lost, the text is kept and Retry posts it once', async () => {
  const ana = await server.makeGolfer('Ana Lind');
  await playedRound(ana, 1);
  const page = await openPhone({ golfer: ana, path: 'new-post?achievement=broke-100' });
  await field(page, 'Your post').fill('At last!');
  await attach(page, 'Add photos', await photoUnder('#8fcbe8'));
  await button(page, 'Remove photo 1').waitFor();
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post').click();
  await button(page, 'Retry').waitFor();
  await snap(page, 'circle-retry');
  await button(page, 'Retry').click();
  await see(page, 'Posted');

  const { items } = await ana.get('/feed');
  assert.deepEqual(
    items.map(({ text, media, achievement }) => [text, media.length, achievement.title]),
    [['At last!', 1, 'Broke 100']],
  );
});

test('a typo fixed after the answer was lost replaces the post, photo and all', async () => {
  const ana = await server.makeGolfer('Ana Lind');
  const page = await openPhone({ golfer: ana, path: 'new-post' });
  await field(page, 'Your post').fill('Birdy');
  await attach(page, 'Add photos', await photoUnder('#8fcbe8'));
  await button(page, 'Remove photo 1').waitFor();
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post').click();
  await button(page, 'Retry').waitFor();
  await field(page, 'Your post').fill('Birdie');
  await button(page, 'Retry').click();
  await see(page, 'Your first try was posted');
  await snap(page, 'circle-replace');
  await confirmWith(page, 'Replace');
  await see(page, /^Posted$/);

  const { items } = await ana.get('/feed');
  assert.deepEqual(
    items.map(({ text, media }) => [text, media.length]),
    [['Birdie', 1]],
  );
});

test('a double tap on Post uploads once and posts once', async () => {
  const ana = await server.makeGolfer('Ana Lind');
  const page = await openPhone({ golfer: ana, path: 'new-post' });
  await attach(page, 'Add photos', await photoUnder('#8fcbe8'));
  await button(page, 'Remove photo 1').waitFor();
  const sent = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(new URL(request.url()).pathname));
  await button(page, 'Post').evaluate((post) => [post.click(), post.click()]);
  await see(page, 'Posted');
  assert.deepEqual(sent, ['/media', '/posts']);
});

test('one golfer starts a group; another finds it, joins, reads its posts and board, and takes it over', async () => {
  const [ana, cho] = await Promise.all([server.makeGolfer('Ana Lind'), server.makeGolfer('Cho Min-seo')]);
  await Promise.all([playedRound(ana, 1), playedRound(cho, 0)]);
  const anas = await openPhone({ golfer: ana, path: 'circle' });
  await button(anas, 'Groups').click();
  await see(anas, 'No groups yet');
  await button(anas, 'Start a group').click();
  await field(anas, 'Group name').fill('Sunday Swindle');
  await button(anas, 'Create group').click();
  await button(anas, 'Post to the group').click();
  await field(anas, 'Your post').fill('First tee at eight.');
  await button(anas, 'Post').click();
  await see(anas, 'Posted');

  const chos = await openPhone({ golfer: cho, path: 'groups', viewport: NARROW });
  await choose(chos, 'Find a group');
  await chos.getByRole('searchbox').fill('swindle');
  await see(chos, '1 member');
  await snap(chos, 'circle-groups');
  await chos.getByRole('button', { name: /Sunday Swindle/ }).click();
  await see(chos, 'Members see totals from your finished rounds');
  await snap(chos, 'circle-join');
  await button(chos, 'Ask to join').click();
  await see(chos, 'Request sent');
  await snap(chos, 'circle-asked');

  await choose(anas, 'Members');
  await button(anas, '1 request to join').click();
  await button(anas, 'Approve Cho Min-seo').waitFor();
  await snap(anas, 'circle-requests');
  await button(anas, 'Approve Cho Min-seo').click();
  await see(anas, 'Nobody is waiting');
  await button(anas, 'Close').click();
  await see(anas, '2 members');
  await snap(anas, 'circle-owner');
  await button(anas, 'Group settings').click();
  await anas.getByRole('switch', { name: 'Open to all' }).click();
  await snap(anas, 'circle-settings');
  await button(anas, 'Save').click();

  await chos.reload();
  await see(chos, 'First tee at eight.');
  await snap(chos, 'circle-group');
  await choose(chos, 'Leaderboard');
  await see(chos, '+18.0');
  assert.match(await chos.locator('body').innerText(), /1\s+Cho Min-seo[^]+2\s+Ana Lind/);
  await snap(chos, 'circle-board');

  await button(anas, 'Leave group').click();
  await confirmWith(anas, 'Leave');
  await see(anas, 'No groups yet');
  await chos.reload();
  await choose(chos, 'Members');
  await see(chos, 'Owner');
  await snap(chos, 'circle-members');
  const [{ ownerId, open }] = (await cho.get('/me/groups')).items;
  assert.deepEqual([ownerId, open], [cho.id, true]);
});

test("a round's Share screen starts a post with that round attached", async () => {
  const ana = await server.makeGolfer('Ana Lind');
  const { id } = await playedRound(ana, 1);
  const page = await openPhone({ golfer: ana, path: `rounds/${id}/share` });
  await button(page, 'Post to your circle').click();
  await page.getByRole('button', { name: /^Round: Gannet Point/ }).waitFor();
  await button(page, 'Post').click();
  await see(page, 'Posted');
  assert.equal((await ana.get('/feed')).items[0].round.result.gross, 90);
});
