import { test } from 'node:test';
import { button, field, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys();

const choose = (page, name) => page.getByRole('radio', { name }).click();

test('acceptance check 10: a second vote is rejected and the results are shown', async () => {
  const golfer = await server.makeGolfer();
  const [poll] = (await server.guest.get('/news?type=poll')).items;
  const page = await openPhone({ golfer, path: 'news' });
  await see(page, poll.title);
  await snap(page, 'news-list');
  await button(page, poll.title).click();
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
  await button(page, 'Three questions on the Rules').click();
  for (const answer of ['14', '5 minutes', 'Knee']) await choose(page, answer);
  await snap(page, 'news-quiz');
  await button(page, 'See my score').click();
  await see(page, 'You scored 2 of 3');
});

test('a golfer starts a thread, replies and deletes the reply', async () => {
  const page = await openPhone({ golfer: await server.makeGolfer(), path: 'forum' });
  await field(page, 'Start a thread').fill('Best ball for winter?');
  await button(page, 'Post').click();
  await button(page, 'Best ball for winter?').click();
  await field(page, 'Add a reply').fill('A yellow one.');
  await button(page, 'Post').click();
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
