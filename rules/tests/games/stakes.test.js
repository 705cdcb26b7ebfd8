import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '../../src/common/arithmetic.js';
import { fewestPayments } from '../../src/games/settlement.js';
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
