import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { startMailServer } from '../server/tests/support/mailServer.js';
import { startOpenIdProvider } from '../server/tests/support/openIdProvider.js';
import { teeOff } from './support/cards.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';

const [mail, provider] = await Promise.all([startMailServer(), startOpenIdProvider()]);
after(provider.stop);
const { server, openPhone } = await startJourneys({
  ...mail.settings,
  OPENID_PROVIDERS: JSON.stringify([provider.setting]),
});

const NEW_PASSWORD = 'a better long walk';

const ageSessions = () => server.sql(`update sessions set created_at = now() - interval '2 days'`);

async function askToDelete(page) {
  await button(page, 'Delete account').click();
  await button(page.getByRole('dialog'), 'Delete for good').click();
}

/** The mock approves at once, so this gives it a page of its own, as every real provider has. */
async function signInAtProvider(page, label = 'Continue with Sample ID') {
  const approval = (route) =>
    route.fulfill({ contentType: 'text/html', body: `<a href="${route.request().url()}">Allow</a>` });
  await page.context().route(`${provider.setting.issuer}/authorize?*`, approval, { times: 1 });
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, label).click()]);
  await popup.getByRole('link', { name: 'Allow' }).click();
}

test('a golfer joins through a provider, finds the account from another phone, and signs in again to delete it', async () => {
  const page = await openPhone({ path: 'sign-in' });
  await button(page, 'Continue with Sample ID').waitFor();
  await snap(page, 'account-sign-in');
  await signInAtProvider(page);
  await field(page, 'Name').fill('Sample Mei');
  await button(page, 'Home country: Choose a country').click();
  await page.getByRole('radio', { name: 'Albania' }).click();
  await button(page, 'Continue').click();
  await button(page, 'Profile').waitFor();

  const other = await openPhone({ path: 'sign-in' });
  await signInAtProvider(other);
  await button(other, 'Profile').click();
  await see(other, 'Sample Mei');
  assert.equal(await button(other, 'Change password').count(), 0);

  await ageSessions();
  await askToDelete(other);
  await signInAtProvider(other, 'Sign in with Sample ID and delete');
  await button(other, 'Sign in').waitFor();
  assert.deepEqual(await server.sql('select from identities'), []);
});

test('a golfer is asked about their address on opening the app, corrects it and confirms it', async () => {
  const [ann, email] = [await server.makeGolfer('Sample Ann'), 'sample.ann@example.com'];
  const page = await openPhone({ golfer: ann, viewport: { width: 320, height: 640 } });
  await see(page, `Is ${ann.email} right?`);
  await snap(page, 'account-asked');
  await button(page, 'Confirm address').click();
  await button(page, 'Change address').click();
  await field(page, 'New address').fill(email);
  await field(page, 'Password').fill(ann.password);
  await snap(page, 'account-new-address');
  await button(page, 'Save address').click();
  await see(page, 'Address saved');
  await button(page, 'Email me a code').click();
  await field(page, 'Code').fill(await mail.codeSentTo(email));
  await snap(page, 'account-confirm');
  await button(page, 'Confirm').click();
  await see(page, 'Address confirmed');
  assert.equal((await ann.get('/me')).emailConfirmed, true);
});

test('a forgotten password is reset with a mailed code', async () => {
  const ann = await server.makeGolfer('Sample Ann');
  await mail.confirmAddressOf(ann);
  const page = await openPhone({ path: 'sign-in', viewport: { width: 320, height: 640 } });
  await field(page, 'Email').fill(ann.email);
  await button(page, 'Forgot your password?').click();
  await see(page, 'We will email you a code');
  await snap(page, 'account-forgotten');
  await button(page, 'Email me a code').click();

  await field(page, 'Code').fill('AAAAAAAA');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save and sign in').click();
  await see(page, 'That code is wrong');
  await snap(page, 'account-wrong-code');
  await field(page, 'Code').fill(await mail.codeSentTo(ann.email));
  await button(page, 'Save and sign in').click();
  await button(page, 'Profile').waitFor();
  await assert.rejects(ann.get('/me'), { status: 401 });
});

test('changing the password signs the other phone out', async () => {
  const ann = await server.makeGolfer('Sample Ann');
  const session = await server.guest.post('/auth/email', { email: ann.email, password: ann.password });
  const page = await openPhone({ golfer: ann, path: 'profile' });
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await see(page, 'That is not your current password');
  await snap(page, 'account-change-password');
  await field(page, 'Current password').fill(ann.password);
  await button(page, 'Save password').click();
  await see(page, 'Password changed');

  await see(await openPhone({ golfer: session, path: 'profile' }), 'Sign in to continue');
  assert.equal((await ann.get('/me')).id, ann.id);
});

test('a new photo and name show to a friend, and the photo can be removed', async () => {
  const [ann, ben] = await Promise.all([server.makeGolfer('Sample Ann'), server.makeGolfer('Sample Ben')]);
  await server.makeFriends(ann, ben);
  await teeOff(ann);
  const photoOn = (page) => page.locator('img[src*="/media/"]');
  const face = sharp({ create: { width: 400, height: 300, channels: 3, background: '#4f9a55' } });

  const anns = await openPhone({ golfer: ann, path: 'profile' });
  const [chooser] = await Promise.all([anns.waitForEvent('filechooser'), button(anns, 'Add a photo').click()]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await face.jpeg().toBuffer() });
  await button(anns, 'Change photo').waitFor();
  await button(anns, 'Edit profile').click();
  await field(anns, 'Name').fill('Sample Annika');
  await button(anns, 'Save').click();
  await see(anns, 'Profile saved');
  await snap(anns, 'account-profile');

  const bens = await openPhone({ golfer: ben, path: 'score' });
  await see(bens, 'Playing now');
  await photoOn(bens).evaluate((image) => image.decode());
  await bens.goto(`${server.origin}/app/friends`);
  await see(bens, 'Sample Annika');

  await button(anns, 'Remove photo').click();
  await button(anns, 'Add a photo').waitFor();
  assert.equal((await ben.get('/friendships')).items[0].golfer.avatarUrl, null);
});

test('with Friends turned off, a request waits in Friends and never reaches the inbox', async () => {
  const [ann, ben] = await Promise.all([server.makeGolfer('Sample Ann'), server.makeGolfer('Sample Ben')]);
  const page = await openPhone({ golfer: ann, path: 'profile' });
  await button(page, 'Notifications').click();
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PUT'),
    page.getByRole('switch', { name: 'Friends' }).click(),
  ]);
  await snap(page, 'account-notifications');

  await ben.post('/friendships', { toId: ann.id });
  await page.goto(`${server.origin}/app/inbox`);
  await see(page, 'Nothing new');
  assert.equal((await ann.get('/friendships')).items.length, 1);
});

test('an account deleted with its password is gone from a friend’s list, and cannot sign in', async () => {
  const [ann, ben] = await Promise.all([server.makeGolfer('Sample Ann'), server.makeGolfer('Sample Ben')]);
  await server.makeFriends(ann, ben);
  const page = await openPhone({ golfer: ann, path: 'profile' });
  await ageSessions();
  await askToDelete(page);
  await field(page, 'Password').fill('a guess');
  await button(page, 'Delete for good').click();
  await see(page, 'That is not your current password');
  await snap(page, 'account-delete');
  await field(page, 'Password').fill(ann.password);
  await button(page, 'Delete for good').click();
  await button(page, 'Sign in').waitFor();

  await see(await openPhone({ golfer: ben, path: 'friends' }), 'No friends yet');
  await assert.rejects(server.guest.post('/auth/email', { email: ann.email, password: ann.password }), { status: 401 });
});
