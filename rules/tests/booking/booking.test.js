import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billFor, isInTimeToCancel, percentOff } from '../../src/booking/booking.js';
import { formatMoney } from '../../src/booking/money.js';

test('two players at 50 with a caddie at 20 and a cart at 15 pay 135', () => {
  const slot = { discountPrice: 50, caddieFee: 20, cartFee: 15, currency: 'GBP' };
  assert.deepEqual(billFor(slot, { players: 2, caddie: true, carts: 1 }), {
    greenFees: 100,
    caddieFees: 20,
    cartFees: 15,
    total: 135,
  });
});

test('a total is exact to the cent and to the fils', () => {
  const party = { players: 3, caddie: false, carts: 1 };
  assert.equal(billFor({ discountPrice: 19.99, caddieFee: 5, cartFee: 0.1, currency: 'EUR' }, party).total, 60.07);
  assert.equal(billFor({ discountPrice: 32.125, caddieFee: 5, cartFee: 1.1, currency: 'BHD' }, party).total, 97.475);
});

test('each currency is written with its own decimals', () => {
  const written = [
    [12000, 'JPY'],
    [2400, 'THB'],
    [49.5, 'EUR'],
    [32.125, 'BHD'],
  ].map((price) => formatMoney(...price).replace(/\s/, ' '));
  assert.deepEqual(written, ['¥12,000', 'THB 2,400.00', '€49.50', 'BHD 32.125']);
});

test('a discount is rounded down, and a free round has none', () => {
  assert.equal(percentOff({ listPrice: 30, discountPrice: 20.1, currency: 'EUR' }), 33);
  assert.equal(percentOff({ listPrice: 30, discountPrice: 10, currency: 'EUR' }), 66);
  assert.equal(percentOff({ listPrice: 0, discountPrice: 0, currency: 'EUR' }), 0);
});

test('a booking can be cancelled exactly 24 hours before, and not a second later', () => {
  const booking = { startAt: '2027-03-28T07:00:00Z' };
  assert.equal(isInTimeToCancel(booking, '2027-03-27T07:00:00Z'), true);
  assert.equal(isInTimeToCancel(booking, '2027-03-27T07:00:01Z'), false);
});
