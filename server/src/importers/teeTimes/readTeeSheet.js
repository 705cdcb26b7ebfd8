import { MAX_PARTY } from '@golf-community/rules/booking';
import { invalid, Refusal } from '../../http/refusals.js';
import { wholeNumberIn } from '../../tables/cells.js';
import { clockIn, dateReadings, settleDateOrder } from '../../tables/dates.js';
import { readRecords } from '../../tables/readRecords.js';
import { decimalMarkOf, readPrice } from './readPrice.js';

const FIELDS = {
  date: ['day'],
  time: ['tee time', 'start time'],
  capacity: ['places'],
  listPrice: ['green fee'],
  discountPrice: ['discounted price'],
  currency: [],
  caddieFee: ['caddy fee'],
  cartFee: ['buggy fee'],
};
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
const NAMES_A_ZONE = /[\dm.]\s*(z|[-+]\d\d:?\d\d)$/i;

function dateOrderOf(cells) {
  const { order, question } = settleDateOrder(cells);
  if (order) return order;
  throw invalid(`The date "${question.example}" could be day first or month first. Write dates like 2027-05-01.`);
}

function readDate(cell, order) {
  const date = dateReadings(cell)[order];
  if (!date) throw invalid(`"${cell}" is not a date. Write it like 2027-05-01.`);
  // Two digits for a year to come are read as the last century's, which no tee sheet means.
  return cell.includes(date.slice(0, 4)) ? date : date.replace(/^19/, '20');
}

function readTime(cell) {
  const time = !NAMES_A_ZONE.test(cell) && clockIn(cell.replace(/^([1-9]|[012][1-9]|[12]0)[.h](?=\d\d)/, '$1:'));
  if (!time) throw invalid(`"${cell}" is not a time on the course's own clock. Write it like 07:30.`);
  return time;
}

function readSlot(values, { dateOrder, decimalMark }) {
  const blank = ['date', 'time', 'capacity', 'listPrice', 'currency'].find((field) => !values[field]);
  if (blank) throw invalid(`It has no ${blank}.`);

  const capacity = wholeNumberIn(values.capacity);
  if (!(capacity >= 0 && capacity <= MAX_PARTY)) {
    throw invalid(`The capacity "${values.capacity}" must be from 0 to ${MAX_PARTY}.`);
  }
  const currency = values.currency.toUpperCase();
  if (!CURRENCIES.has(currency)) throw invalid(`"${values.currency}" is not a currency's code, such as GBP.`);

  const priceIn = (cell, label) => readPrice(cell, label, { currency, decimalMark });
  const listPrice = priceIn(values.listPrice, 'list price');
  const discountPrice = priceIn(values.discountPrice ?? values.listPrice, 'discount price');
  if (discountPrice > listPrice) throw invalid('The discount price is above the list price.');
  if (discountPrice === 0 && listPrice > 0) {
    throw invalid('A discount price of 0 would make the round free. Leave it blank for no discount.');
  }
  return {
    local: `${readDate(values.date, dateOrder)} ${readTime(values.time)}`,
    capacity,
    listPrice,
    discountPrice,
    currency,
    caddieFee: priceIn(values.caddieFee ?? '0', 'caddie fee'),
    cartFee: priceIn(values.cartFee ?? '0', 'cart fee'),
  };
}

/** Answers `slots`, each with its `row` and its `local` time ("2027-05-01 07:30"), and the rows `leftOut`. */
export function readTeeSheet(rows) {
  // Every heading is required, since a misspelt one would silently make carts free.
  const records = readRecords(rows, FIELDS, Object.keys(FIELDS));
  const cellsOf = (...fields) => [
    ...new Set(records.flatMap(({ values }) => fields.flatMap((field) => values?.[field] ?? []))),
  ];
  const spelling = {
    dateOrder: dateOrderOf(cellsOf('date')),
    decimalMark: decimalMarkOf(cellsOf('listPrice', 'discountPrice', 'caddieFee', 'cartFee')),
  };
  const slots = new Map();
  const leftOut = [];

  for (const { number, values, problem } of records) {
    try {
      if (problem) throw invalid(problem);
      const slot = readSlot(values, spelling);
      if (slots.has(slot.local)) throw invalid(`Row ${slots.get(slot.local).row} already gives ${slot.local}.`);
      slots.set(slot.local, { ...slot, row: number });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      leftOut.push({ where: `Row ${number}`, reason: error.message });
    }
  }
  if (slots.size === 0) {
    const first = leftOut.length ? ` ${leftOut[0].where}: ${leftOut[0].reason}` : '';
    throw invalid(`That file has no tee time that can be read.${first}`);
  }
  return { slots: [...slots.values()], leftOut };
}
