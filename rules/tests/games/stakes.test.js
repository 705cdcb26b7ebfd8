import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '../../src/common/arithmetic.js';
import { GAMES } from '../../src/games/games.js';
import { fewestPayments } from '../../src/games/settlement.js';
import { isPlayedNet } from '../../src/games/setup.js';
import { buildCard } from '../../src/round/card.js';
import { applyAction } from '../../src/round/roundActions.js';
import { balancesIn, gameOf } from '../support/games.js';
import { OWNER, PARS, play, scoreHole, teeOf } from '../support/rounds.js';

const act = (round, type, action) => applyAction(round, { type, ...action }, OWNER);
const paymentsFor = (amounts) => fewestPayments(amounts.map((amount, id) => ({ id, amount })));
const BIRDIE = PARS.with(0, 3);

test('one against two collects a stake from each', () => {
  assert.deepEqual(balancesIn(play(gameOf('match', 3, { stake: 5 }), PARS, PARS, BIRDIE)), [-5, -5, 10]);
});

test('a pot is paid after the last hole, with level players pooling their places', () => {
  const pot = (options) => gameOf('stableford', 3, { stake: 101, options });
  assert.deepEqual(balancesIn(play(pot(), BIRDIE, PARS, PARS.slice(0, 17))), [0, 0, 0]);
  assert.deepEqual(balancesIn(play(pot(), PARS, BIRDIE, BIRDIE)), [-101, 51, 50]);
  assert.deepEqual(balancesIn(play(pot({ paidPlaces: 2 }), BIRDIE, PARS, PARS)), [111, -55, -56]);
});

test('a pot goes back when the round ends early or nobody returns a score', () => {
  const pot = gameOf('stroke', 2, { stake: 5 });
  assert.deepEqual(balancesIn(act(play(pot, [3], [4]), 'finish')), [0, 0]);
  assert.deepEqual(balancesIn(play(pot, PARS.with(0, null), PARS.with(1, null))), [0, 0]);
});

test('a stroke-play pot can be paid on net, and a skins pot is shared by skins won', () => {
  const stroke = (netPot) => gameOf('stroke', [{}, { index: 5 }], { stake: 5, options: { netPot } });
  assert.deepEqual(
    [false, true].map((net) => balancesIn(play(stroke(net), BIRDIE, PARS))[0]),
    [5, -5],
  );
  const skins = gameOf('skins', 3, { stake: 10, options: { pot: true, carry: false } });
  assert.deepEqual(balancesIn(play(skins, BIRDIE.with(1, 3), PARS.with(9, 3), PARS)), [10, 0, -10]);
});

test('a late joiner pays for no skin won before they came', () => {
  const player = { id: 'p2', name: 'Sample 2', tee: teeOf(), joinHole: 2 };
  const round = act(play(gameOf('skins', 2, { stake: 1 }), [3], [4]), 'addPlayer', { player });
  assert.deepEqual(balancesIn(scoreHole(round, 2, [3, 4, 4])), [3, -2, -1]);
});

test('a late joiner puts nothing in a pot that they cannot win', () => {
  const player = { id: 'p2', name: 'Sample 2', tee: teeOf(), joinHole: 2 };
  const round = act(gameOf('stroke', 2, { stake: 5 }), 'addPlayer', { player });
  assert.deepEqual(balancesIn(play(round, BIRDIE, PARS, PARS.with(0, undefined))), [5, -5, 0]);
});

const leave = (round, playerId) => act(round, 'changePlayer', { playerId, changes: { retired: true } });

test('someone who never came neither pays nor wins', () => {
  const threePutts = PARS.with(0, { strokes: 4, putts: 3 });
  const played = (game) => play(leave(gameOf(game, 4, { stake: 1 }), 'p3'), BIRDIE, threePutts, PARS);
  for (const game of ['skins', 'dots', 'stableford']) assert.deepEqual(balancesIn(played(game)), [2, -1, -1, 0], game);
  assert.deepEqual(balancesIn(played('snake')), [1, -2, 1, 0]);
  const alone = { gameId: 'round', number: 1, writeId: 'alone', call: { wolf: 'p0' } };
  assert.deepEqual(balancesIn(act(played('wolf'), 'call', alone)), [4, -2, -2, 0]);
});

test('once a player leaves, the others take even turns as the Wolf', () => {
  const card = buildCard(leave(play(gameOf('wolf', 4), ...Array(4).fill(PARS.slice(0, 4))), 'p3'));
  const hole = { result: card.games[0], order: card.order, players: card.players, made: [], nameOf: String };
  const wolfOn = (number) => GAMES.wolf.calls.wolf.offer({ ...hole, number }).choices[0].call.wolf;
  assert.equal(card.order.slice(0, 11).map(wolfOn).join(' '), 'p0 p1 p2 p3 p0 p1 p2 p0 p1 p2 p0');
});

test('handicaps decide a quota and a net pot, but not plain stroke play', () => {
  const isNet = (game, terms) => isPlayedNet(buildCard(gameOf(game, 2, terms)).games[0]);
  const netPot = { stake: 5, options: { netPot: true } };
  assert.deepEqual([isNet('quota'), isNet('stroke', netPot), isNet('stroke')], [true, true, false]);
});

test('a pot of money is shared to the penny', () => {
  const pot = gameOf('stableford', 4, { stake: 2.5, currency: 'GBP' });
  assert.deepEqual(balancesIn(play(pot, BIRDIE, BIRDIE, BIRDIE, PARS)), [0.84, 0.83, 0.83, -2.5]);
});

test('a correction after payment leaves a new balance', () => {
  const round = play(gameOf('skins', 2, { stake: 5 }), [3], [4]);
  const paid = act(round, 'pay', { payment: { id: 'cash', ...buildCard(round).settlement[0] } });
  assert.deepEqual(buildCard(paid).settlement, []);
  assert.deepEqual(buildCard(scoreHole(paid, 1, [5])).settlement, [{ fromId: 'p0', toId: 'p1', amount: 10 }]);
});

test('+5, +4, −4, −3, −2 takes three payments', () => {
  assert.equal(paymentsFor([5, 4, -4, -3, -2]).length, 3);
});

test('no way of settling takes fewer payments', () => {
  function fewestByTrying([first, ...rest]) {
    if (first === undefined) return 0;
    if (first === 0) return fewestByTrying(rest);
    const ways = rest.flatMap((amount, i) => (amount * first < 0 ? fewestByTrying(rest.with(i, amount + first)) : []));
    return 1 + Math.min(...ways);
  }
  const property = fc.property(fc.array(fc.integer({ min: -9, max: 9 }), { maxLength: 7 }), (some) => {
    const amounts = [...some, 0 - sum(some)];
    assert.equal(paymentsFor(amounts).length, fewestByTrying(amounts));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
