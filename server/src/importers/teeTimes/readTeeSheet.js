import { MAX_PARTY } from '@golf-community/rules/booking/booking';
import { invalid, Refusal } from '../../http/refusals.js';
import { headingKey, isBlank, wholeNumberIn } from '../../tables/cells.js';
import { dateReadings, settleDateOrder } from '../../tables/dates.js';
import { columnsOf, findHeadings, readRecords } from '../../tables/readRecords.js';
import { decimalMarkOf, readPrice } from './readPrice.js';
import { readTime, refuseUnmarkedAfternoons } from './readTime.js';

const FIELDS = {
  date: ['day'],
  time: ['tee time', 'start time'],
  startHole: ['side', 'starting hole', 'starting tee', 'start tee'],
  capacity: ['places', 'places available', 'spots', 'spots available', 'available spots', 'spaces'],
  listPrice: ['green fee', 'price', 'rate'],
  discountPrice: ['discounted price'],
  currency: [],
  caddieFee: ['caddy fee'],
  cartFee: ['buggy fee'],
};
const REQUIRED = ['date', 'time', 'capacity', 'listPrice'];
const OPTIONAL_PRICES = ['discountPrice', 'caddieFee', 'cartFee'];
const SIDES = { front: 1, out: 1, first: 1, back: 10, in: 10, tenth: 10 };
const LAST_HOLE = 36;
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

/** Reads "Back", "Front 9", "10", "10th tee" or "Hole 10". */
function readStartHole(cell) {
  const text = headingKey(cell.normalize('NFKC'));
  const side = text.replace(/(9|nine|tee)$/, '');
  const hole = SIDES[side] ?? wholeNumberIn(text.replace(/tee|hole|(?<=\d)(st|nd|rd|th)/g, '').trim());
  if (hole >= 1 && hole <= LAST_HOLE) return hole;
  throw invalid(`"${cell}" is not a starting hole. Write Front, Back or the hole's number.`);
}

/** The optional prices with no column. Figures under an unknown heading may be one misspelt, so they refuse the file. */
function absentPrices(rows) {
  const [{ cells: headings }, ...body] = rows.slice(findHeadings(rows, FIELDS, REQUIRED));
  const columns = columnsOf(headings, FIELDS);
  const absent = OPTIONAL_PRICES.filter((name) => !columns.some(({ field }) => field === name));
  const hasFigures = (at) => body.some(({ cells }) => /^\D{0,4}\d[\d.,\s]*\D{0,3}$/.test(cells[at]));
  const unknown = headings.find(
    (heading, at) => heading && !columns.some(({ column }) => column === at) && hasFigures(at),
  );
  if (absent.length && unknown) {
    throw invalid(
      `The figures under "${unknown}" may be prices. Remove that column, or give a heading row with: ${absent.join(', ')}.`,
    );
  }
  return absent;
}

function readSlot(values, { dateOrder, decimalMark }) {
  const failed = Object.keys(values).find((field) => FORMULA_ERROR.test(values[field]));
  if (failed) throw invalid(`Its ${failed} is "${values[failed]}", a spreadsheet's error.`);
  const blank = REQUIRED.find((field) => !values[field]);
  if (blank) throw invalid(`It has no ${blank}.`);
  if (!values.currency) throw invalid('It has no currency. Give one in a column, or with --currency.');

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
    startHole: values.startHole ? readStartHole(values.startHole) : null,
    capacity,
    listPrice,
    discountPrice,
    currency,
    caddieFee: feeIn(values.caddieFee, 'caddie fee'),
    cartFee: feeIn(values.cartFee, 'cart fee'),
  };
}

export const startOf = ({ local, startHole }) => `${local} from hole ${startHole ?? 1}`;

/**
 * Answers `slots`, each with its `row` and its `local` time ("2027-05-01 07:30"), the rows `leftOut`, and the prices
 * that are `absent` from the whole sheet.
 */
export function readTeeSheet(rows, { currency }) {
  const absent = absentPrices(rows);
  const records = readRecords(rows, FIELDS, REQUIRED, isLeftBlank);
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
      const slot = readSlot({ currency, ...values }, spelling);
      const start = startOf(slot);
      if (slots.has(start)) {
        throw invalid(`Row ${slots.get(start).row} already gives ${start}. Another starting hole goes under "side".`);
      }
      slots.set(start, { ...slot, row: number });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      leftOut.push({ where: `Row ${number}`, reason: error.message });
    }
  }
  if (slots.size === 0) {
    const first = leftOut.length ? ` ${leftOut[0].where}: ${leftOut[0].reason}` : '';
    throw invalid(`That file has no tee time that can be read.${first}`);
  }
  return { slots: [...slots.values()], leftOut, absent };
}
