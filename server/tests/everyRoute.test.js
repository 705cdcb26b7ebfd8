import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CALLERS, routeTable, sendRow, STATIC_ROUTES } from './support/routeTable.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const table = routeTable(world);

const allBut = (...left) => CALLERS.filter((caller) => !left.includes(caller));
const IN_CIRCLE = ['friend', 'owner'];
const IN_FIELD = ['disqualified', ...IN_CIRCLE];
const WITH_A_PASS = ['watchingPass', 'scoringPass', 'otherFlightsPass'];
const WITHOUT_ACCOUNTS = ['guest', 'endedPass', ...WITH_A_PASS];

/** What is searched for in every answer, exactly who finds it, and any route whose purpose is to show it. */
const SECRETS = [
  ["the owner's email", world.email, ['owner']],
  ["the owner's hole note", 'Hidden note', ['owner']],
  ["the owner's own tee", 'Hidden tee', ['owner'], 'GET /tournaments/:id'],
  ["the owner's own course", 'Hidden course', ['owner']],
  ["the name of the owner's file", 'Hidden file', ['owner']],
  ['a booking', world.booking.id, ['owner']],
  ['a private round', world.privateRound.id, ['owner']],
  ["the owner's index", '":31.7', [...IN_FIELD, ...WITH_A_PASS]],
  ['a round in play', 'Partner in play', IN_CIRCLE],
  ['a post to friends', 'For friends', IN_CIRCLE],
  ["that post's photo", world.photo, IN_CIRCLE],
  ['a post to a group', 'For members', IN_CIRCLE],
  ["a tournament's code", world.event.joinCode, IN_FIELD],
  ["a tournament's players", 'Entrant A', [...IN_FIELD, ...WITH_A_PASS]],
  ['who claims a name in it', 'Sample Claimer', ['owner'], 'GET /golfers'],
  ["the owner's avatar", world.avatar, allBut(...WITHOUT_ACCOUNTS, 'blocked', 'formerPartner')],
  ["the owner's id", world.owner.id, allBut('blocked')],
  ["the owner's name", 'Sample Owner', allBut('blocked', 'formerPartner')],
  ["a blocked partner's name", 'Sample Former Partner', allBut(...WITHOUT_ACCOUNTS, 'owner'), 'GET /blocks'],
  ['a guest whom a blocked partner added', 'Unwanted message', ['formerPartner', 'friend']],
  ["the blocked golfer's id", world.blocked.id, allBut('owner'), 'GET /blocks'],
  ["the blocked golfer's name", 'Sample Blocked', allBut('owner'), 'GET /blocks'],
  ["a quiz's answers", '"answer"', []],
  ['unpublished news', 'Embargoed', []],
  ["the owner's identity at their provider", 'owner-at-provider', []],
  ['a password hash', '$argon2', []],
];

const answers = [];
for (const row of table) {
  for (const caller of Object.keys(row.statuses)) {
    const { status, body } = await sendRow(world[caller], row);
    answers.push({ row, caller, status, text: Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body) });
    if (row.method !== 'GET' && status === 200) await world.reset();
  }
}

test('every route has a row in support/routeTable.js', () => {
  assert.deepEqual(new Set([...table.map(({ route }) => route), ...STATIC_ROUTES]), new Set(world.routes));
});

test('every route gives each kind of caller the status in its row', () => {
  const wrong = answers
    .filter(({ row, caller, status }) => status !== row.statuses[caller])
    .map(({ row, caller, status, text }) => `${row.route} gave ${caller} ${status}: ${text.slice(0, 150)}`);
  assert.deepEqual(wrong, []);
});

for (const [secret, mark, audience, excused] of SECRETS) {
  test(`across every route, ${secret} reaches ${audience.join(', ') || 'nobody'}`, () => {
    const showing = answers.filter(({ row, text }) => text.includes(mark) && row.route !== excused);
    const leaks = showing.filter(({ caller }) => !audience.includes(caller));
    assert.deepEqual(
      leaks.map(({ row, caller }) => `${row.route} showed it to ${caller}`),
      [],
    );
    assert.deepEqual(new Set(showing.map(({ caller }) => caller)), new Set(audience));
  });
}
