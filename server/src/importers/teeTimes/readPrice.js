import { currencyDecimals, fromCoins, toCoins } from '@golf-community/rules/booking/money';
import { invalid } from '../../http/refusals.js';
import { decimalIn } from '../../tables/cells.js';

const MAX_PRICE = 100_000_000;
const THOUSANDS = /^([1-9]\d{0,2}([,.'’\s])\d{3}(?:\2\d{3})*)(?!\2)([.,]\d+)?$/;
const ONE_MARK_THEN_THREE_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/;

const signs = new Map();

/** Matches a currency's code and signs, so that a price in another currency is not taken for this one. */
function signsOf(currency) {
  if (!signs.has(currency)) {
    const written = ['code', 'symbol', 'narrowSymbol'].map((currencyDisplay) => {
      const parts = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).formatToParts(1);
      return parts.find(({ type }) => type === 'currency').value.replace(/[$.]/g, '\\$&');
    });
    signs.set(currency, new RegExp([`${currency.slice(0, 2)}\\$`, ...written].join('|'), 'i'));
  }
  return signs.get(currency);
}

/** The point or comma that a file's prices put before their cents, if they show one and agree. */
export function decimalMarkOf(cells) {
  const marks = new Set(cells.flatMap((cell) => /([.,])\d\d?\D*$/.exec(cell)?.[1] ?? []));
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** Reads "49.50", "49,50", "£49.50" or "2,400.00". What "2,400" means must follow from the currency or `decimalMark`. */
export function readPrice(cell, label, { currency, decimalMark }) {
  const decimals = currencyDecimals(currency);
  const text = cell.normalize('NFKC').replace(signsOf(currency), '').trim();
  const loneMark = (decimals > 0 && ONE_MARK_THEN_THREE_DIGITS.exec(text)?.[1]) || null;
  const knownMark = decimalMark ?? (decimals === 3 && loneMark === '.' ? '.' : undefined);
  if (loneMark && !knownMark) {
    throw invalid(`The ${label} "${cell}" could be thousands or decimals. Write it like 1500 or 1.50.`);
  }

  const [, whole, , fraction = ''] = (loneMark !== knownMark && THOUSANDS.exec(text)) || [];
  const price = decimalIn(whole ? whole.replace(/\D/g, '') + fraction : text);
  if (price === null || !(price >= 0 && price <= MAX_PRICE)) {
    throw invalid(`The ${label} "${cell}" is not a price in ${currency}.`);
  }
  if (fromCoins(toCoins(price, currency), currency) !== price) {
    throw invalid(`The ${label} "${cell}" has more decimals than ${currency}, which has ${decimals}.`);
  }
  return price;
}
