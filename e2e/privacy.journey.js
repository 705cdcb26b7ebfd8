import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holesFrom, teeOff } from './support/cards.js';
import { button, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys({ DATA_DIR: 'memory' });

/** Ben is a friend of both Ana and Cho, who do not know each other. */
async function threeGolfers() {
  const [ana, ben, cho] = await Promise.all(
    ['Ana Lind', 'Ben Okafor', 'Cho Park'].map((name) => server.makeGolfer(name)),
  );
  await server.makeFriends(ben, ana, cho);
  return { ana, ben, cho };
}

test('a partner’s friend follows their match until they hide their line', async () => {
  const { ana, ben, cho } = await threeGolfers();
  const players = [{ userId: ana.id, declaredIndex: 8 }, 'Dev', { userId: ben.id, declaredIndex: 20 }, 'Eli'];
  const round = await teeOff(ana, { mode: 'fourball', players });
  await round.score(holesFrom(1, 5), [1, 1, 0, 2]);

  const watcher = await openPhone({ golfer: cho, path: 'score' });
  await watcher.getByRole('button', { name: /Ben Okafor/ }).click();
  await see(watcher, 'Live scorecard');
  await watcher.getByRole('radio', { name: /Player\s\(1\)/ }).waitFor();
  await snap(watcher, 'privacy-watcher');
  assert.equal(await watcher.getByText(/Ana|Dev/).count(), 0);

  const player = await openPhone({ golfer: ben, path: `rounds/${round.id}` });
  await player.getByText('Show my scores to friends').click();
  await snap(player, 'privacy-one-round');
  await see(watcher, 'We could not find that round.');
});

test('a golfer turns down a late change, and signing out leaves nothing of theirs in the browser', async () => {
  const { ana, ben } = await threeGolfers();
  const round = await teeOff(ana, { players: [ana, ben], startedAt: '2026-05-01T09:00:00Z' });
  await round.score([1]);
  await ana.post(`/rounds/${round.id}/finish`);
  await round.score([1], [null, 2]);

  const page = await openPhone({ golfer: ben, path: `rounds/${round.id}` });
  await page.getByText(/counts only if you agree/).waitFor();
  await snap(page, 'privacy-agreement');
  const sent = page.waitForResponse((response) => response.request().method() === 'PUT');
  await button(page, `Keep ${round.parOf(1)}`).click();
  await sent;
  const { gross, held } = (await round.live()).players[1];
  assert.deepEqual([gross, held], [round.parOf(1), []]);

  await page.goto(`${server.origin}/app/${(await teeOff(ben)).path}`);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('pencil:')));
  await page.goto(`${server.origin}/app/profile`);
  await see(page, 'Show my rounds to friends');
  await snap(page, 'privacy-profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').waitFor();
  await button(page.getByRole('dialog'), 'Sign out').click();
  const traces = [ben.id, round.id, 'Ana Lind'];
  await page.waitForFunction((marks) => !marks.some((mark) => JSON.stringify(localStorage).includes(mark)), traces);
});
