import { MAX_PARTY } from '@golf-community/rules/booking/booking';
import { invalid, Refusal } from '../../http/refusals.js';
import { isBlank, wholeNumberIn } from '../../tables/cells.js';
import { dateReadings, settleDateOrder } from '../../tables/dates.js';
import { readRecords } from '../../tables/readRecords.js';
import { decimalMarkOf, readPrice } from './readPrice.js';
import { readTime, refuseUnmarkedAfternoons } from './readTime.js';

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
const CURRENCY_SIGNS = { '£': 'GBP', '€': 'EUR' };
const INCLUDED = /^(free|incl\.?|included)$/i;
const FORMULA_ERROR = /^#/;

/** A lookup that failed says nothing of the price, whereas a blank means no discount or no carts. */
const isLeftBlank = (cell) => isBlank(cell) && !FORMULA_ERROR.test(cell);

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

function readSlot(values, { dateOrder, decimalMark }) {
  const failed = Object.keys(values).find((field) => FORMULA_ERROR.test(values[field]));
  if (failed) throw invalid(`Its ${failed} is "${values[failed]}", a spreadsheet's error.`);
  const blank = ['date', 'time', 'capacity', 'listPrice', 'currency'].find((field) => !values[field]);
  if (blank) throw invalid(`It has no ${blank}.`);

  const capacity = wholeNumberIn(values.capacity);
  if (!(capacity >= 0 && capacity <= MAX_PARTY)) {
    throw invalid(`The capacity "${values.capacity}" must be from 0 to ${MAX_PARTY}.`);
  }
  const currency = values.currency.toUpperCase().replace(/^[£€]$/, (sign) => CURRENCY_SIGNS[sign]);
  if (!CURRENCIES.has(currency)) throw invalid(`"${values.currency}" is not a currency's code, such as GBP.`);

  const priceIn = (cell, label) => readPrice(cell, label, { currency, decimalMark });
  const feeIn = (cell, label) => (cell ? priceIn(cell.replace(INCLUDED, '0'), label) : null);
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
    caddieFee: feeIn(values.caddieFee, 'caddie fee'),
    cartFee: feeIn(values.cartFee, 'cart fee'),
  };
}

/** Answers `slots`, each with its `row` and its `local` time ("2027-05-01 07:30"), and the rows `leftOut`. */
export function readTeeSheet(rows) {
  // Every heading is required, since a misspelt one would silently take carts off sale.
  const records = readRecords(rows, FIELDS, Object.keys(FIELDS), isLeftBlank);
  const cellsOf = (...fields) => [
    ...new Set(records.flatMap(({ values }) => fields.flatMap((field) => values?.[field] ?? []))),
  ];
  refuseUnmarkedAfternoons(records.flatMap(({ values }) => values ?? []));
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
