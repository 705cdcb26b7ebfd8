import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, field, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys();

const NARROW = { width: 320, height: 640 };

async function report(page, kind, reason) {
  await button(page, `More about Ben Sample's ${kind}`).click();
  await button(page, `Report this ${kind}`).click();
  await page.getByRole('radio', { name: reason }).click();
  await snap(page, `moderation-report-${kind}`);
  await button(page, 'Send report').click();
  await see(page, 'Reported.');
}

test('a golfer reports each kind of thing, and the editor removes the post', async () => {
  const [ana, ben] = await Promise.all([server.makeGolfer('Ana Sample'), server.makeGolfer('Ben Sample')]);
  await server.makeFriends(ana, ben);
  const [course] = (await server.guest.get('/courses')).items;
  const post = await ben.post('/posts', { text: 'Cheap clubs, message me' });
  await ben.post(`/posts/${post.id}/comments`, { text: 'Today only' });
  await ben.put(`/courses/${course.id}/review`, { stars: 1, text: 'Buy my clubs instead' });
  const thread = await ben.post('/forum/threads', { title: 'Clubs for sale' });
  await ben.post(`/forum/threads/${thread.id}/replies`, { text: 'Still for sale' });

  const page = await openPhone({ golfer: ana, viewport: NARROW });
  const places = {
    [`posts/${post.id}`]: ['post', 'comment'],
    [`courses/${course.id}/reviews`]: ['review'],
    [`forum/${thread.id}`]: ['thread', 'reply'],
    friends: ['profile'],
  };
  for (const [path, kinds] of Object.entries(places)) {
    await page.goto(`${server.origin}/app/${path}`);
    for (const kind of kinds) await report(page, kind, 'Spam or a scam');
    await snap(page, `moderation-reported-${kinds[0]}`);
  }

  const reports = await server.sql('select report, kind from open_reports order by report');
  assert.deepEqual(
    reports.map(({ kind }) => kind),
    Object.values(places).flat(),
  );
  await server.sql('select close_report($1, remove => true)', [reports[0].report]);
  await see(await openPhone({ golfer: ben, path: 'circle' }), 'No posts yet');
});

test('a block hides two golfers from each other until it is lifted', async () => {
  const [cho, dev] = await Promise.all([server.makeGolfer('Cho Sample'), server.makeGolfer('Dev Sample')]);
  await server.makeFriends(cho, dev);
  await dev.post('/posts', { text: 'You call that a swing?', taggedUserIds: [cho.id] });

  const chos = await openPhone({ golfer: cho, path: 'circle' });
  await button(chos, 'Comment').click();
  await field(chos, 'Add a comment').waitFor();
  await button(chos, "More about Dev Sample's post").click();
  await snap(chos, 'moderation-menu');
  await button(chos, 'Block Dev Sample').click();
  await snap(chos, 'moderation-block');
  await button(chos, 'Block').click();
  await see(chos, 'No posts yet');

  const devs = await openPhone({ golfer: dev, path: 'friends', viewport: NARROW });
  await devs.getByRole('searchbox').fill('Cho');
  await see(devs, 'Nobody by that name');

  await chos.goto(`${server.origin}/app/profile`);
  await button(chos, 'Blocked golfers').click();
  await see(chos, 'Dev Sample');
  await snap(chos, 'moderation-blocked');
  await button(chos, 'Unblock Dev Sample').click();
  await see(chos, 'Nobody is blocked');
  await snap(chos, 'moderation-nobody');

  await devs.getByRole('searchbox').fill('Cho Sam');
  await button(devs, 'Add Cho Sample').waitFor();
  await snap(devs, 'moderation-found');
  await button(devs, 'Add Cho Sample').click();
  await button(devs, 'Cancel request to Cho Sample').waitFor();
  await snap(devs, 'moderation-asked');
});
