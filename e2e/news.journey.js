import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { button, field, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys();

const choose = (page, name) => page.getByRole('radio', { name }).click();

const picturesLoaded = (page, count) =>
  page.waitForFunction(
    (wanted) => [...document.images].filter((image) => image.checkVisibility() && image.naturalWidth).length >= wanted,
    count,
  );

test('a guest reads an article, and pages through an album', async () => {
  const page = await openPhone({ path: 'news' });
  await button(page, /Why a bad hole cannot wreck your handicap/).click();
  await see(page, 'Write down the 9, and the app does the rest.');
  await snap(page, 'news-article');
  await button(page, 'Back').click();

  await choose(page, /^Events/);
  await button(page, /From first light to last putt/).click();
  await picturesLoaded(page, 3);
  await snap(page, 'news-album');
  await button(page, 'Open photo 3 of 3').click();
  await see(page, 'Photo 3 of 3');
  await snap(page, 'news-album-last');
  await button(page, 'Next photo').click();
  await see(page, 'Photo 1 of 3');
  await page.getByRole('img', { name: 'Photo 1 of 3' }).hover();
  await page.mouse.wheel(390, 0);
  await see(page, 'Photo 2 of 3');
  await snap(page, 'news-album-viewer');
});

test("the editor's video shows its picture, plays when pressed, and stops on going back", async () => {
  const files = ['../server/tests/clips/60-seconds.mp4', '../app/assets/icon.png'];
  const added = await server.run('media', 'add', ...files.map((file) => fileURLToPath(new URL(file, import.meta.url))));
  await server.sql(
    `insert into news_items (type, category, title, media_urls) values ('video', 'pro_events', 'The winning putt', $1)`,
    [added.match(/^\S+/gm)],
  );
  const page = await openPhone({ path: 'news', viewport: { width: 320, height: 640 } });
  await picturesLoaded(page, 2);
  await snap(page, 'news-list-narrow');
  await button(page, /The winning putt/).click();
  await button(page, 'Play video').locator('img').waitFor();
  await snap(page, 'news-video');
  await button(page, 'Play video').click();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await snap(page, 'news-video-playing');
  await button(page, 'Back').click();
  await button(page, /The winning putt/).waitFor();
  assert.equal(await page.locator('video').count(), 0);
});

test('acceptance check 10: a second vote is rejected and the results are shown', async () => {
  const golfer = await server.makeGolfer();
  const [poll] = (await server.guest.get('/news?type=poll')).items;
  const page = await openPhone({ golfer, path: 'news' });
  await see(page, poll.title);
  await snap(page, 'news-list');
  await page.getByRole('button', { name: poll.title }).click();
  await choose(page, 'Driving');
  await golfer.post(`/polls/${poll.id}/vote`, { choice: 3 });
  await button(page, 'Vote').click();
  await see(page, 'You have already voted in this poll.');
  await see(page, 'Results: 1 vote');
  await see(page, 'Your vote');
  await snap(page, 'news-poll');
});

test('a quiz ends with its score', async () => {
  const page = await openPhone({ golfer: await server.makeGolfer(), path: 'news' });
  await button(page, /Three questions on the Rules/).click();
  for (const answer of ['14', '5 minutes', 'Knee']) await choose(page, answer);
  await snap(page, 'news-quiz');
  await button(page, 'See my score').click();
  await see(page, 'You scored 2 of 3');
});

test('a golfer starts a thread, replies and deletes the reply', async () => {
  const page = await openPhone({ golfer: await server.makeGolfer(), path: 'forum' });
  await field(page, 'Start a thread').fill('Best ball for winter?');
  await button(page, 'Send').click();
  await button(page, /Best ball for winter/).click();
  await field(page, 'Add a reply').fill('A yellow one.');
  await button(page, 'Send').click();
  await button(page, 'Delete reply').waitFor();
  await snap(page, 'news-thread');
  await button(page, 'Delete reply').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await see(page, 'No replies yet');
});

test('a guest reads a poll, and is asked to sign in to vote', async () => {
  const [poll] = (await server.guest.get('/news?type=poll')).items;
  const page = await openPhone({ path: `news/${poll.id}` });
  await choose(page, 'Putting');
  await button(page, 'Vote').click();
  await field(page, 'Email').waitFor();
});
