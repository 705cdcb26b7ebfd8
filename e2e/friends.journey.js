import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys();

const search = (page, name) => page.getByRole('searchbox', { name: 'Find golfers by name' }).fill(name);

test('one golfer asks and is declined; the other asks back, is accepted from the inbox, and later removes them', async () => {
  const [zoe, ben] = await Promise.all([server.makeGolfer('Sample Zoë'), server.makeGolfer('Sample Ben')]);
  const zoes = await openPhone({ golfer: zoe, path: 'friends' });
  await see(zoes, 'No friends yet');
  await snap(zoes, 'friends-empty');
  await search(zoes, ben.email);
  await see(zoes, 'Nobody by that name');
  await search(zoes, 'ben');
  await button(zoes, 'Add Sample Ben').click();
  await button(zoes, 'Cancel request to Sample Ben').waitFor();

  const bens = await openPhone({ golfer: ben, path: 'friends', viewport: { width: 320, height: 640 } });
  await see(bens, 'Waiting for your answer');
  await snap(bens, 'friends-request');
  await button(bens, 'Decline Sample Zoë').click();
  await see(bens, 'No friends yet');
  await search(bens, 'zoe');
  await button(bens, 'Add Sample Zoë').click();
  await button(bens, 'Cancel request to Sample Zoë').waitFor();

  await zoes.goto(`${server.origin}/app/inbox`);
  await zoes.getByText('Sample Ben wants to be friends').first().click();
  await button(zoes, 'Accept Sample Ben').click();
  await see(zoes, 'Your friends');

  await bens.goto(`${server.origin}/app/inbox`);
  await see(bens, 'Sample Zoë accepted your friend request');
  await snap(bens, 'friends-inbox');
  await bens.getByText('Sample Zoë accepted your friend request').first().click();
  await button(bens, 'Remove Sample Zoë').click();
  await button(bens.getByRole('dialog'), 'Remove').click();
  await see(bens, 'No friends yet');
  assert.deepEqual((await zoe.get('/friendships')).items, []);
});

test('a browser has no contacts, so Invite explains that and copies the invitation', async () => {
  const page = await openPhone({
    golfer: await server.makeGolfer('Sample Ann'),
    path: 'friends',
    viewport: { width: 320, height: 640 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Invite from contacts').click();
  await see(page, 'A browser cannot open your contacts');
  await snap(page, 'friends-invite');
  await button(page, 'Copy invitation').click();
  await see(page, 'Copied');
  assert.match(
    await page.evaluate(() => navigator.clipboard.readText()),
    /Sample Ann as a friend: http.*\/app\/golfers\/[\w-]{36}$/,
  );
});
