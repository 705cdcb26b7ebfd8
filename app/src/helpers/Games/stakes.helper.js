import { currencyDecimals, formatMoney } from '@golf-community/rules/booking/money';
import { MAX_STAKE } from '@golf-community/rules/games/stakes';
import { counted } from '../Common/wording.helper';
import { nameIn } from '../Scoring/cardText.helper';

// An amount is in points where the currency is null.

/** A payment outlasts its game's stake, and is then owed back. */
export const hasStakes = (card) => card.games.some((result) => result.stake) || card.payments.length > 0;

export const amountText = (amount, currency) => (currency ? formatMoney(amount, currency) : counted(amount, 'pt'));

/** "+£5.00", "−2 pts" or "Level". */
export const balanceText = (amount, currency) =>
  amount === 0 ? 'Level' : `${amount > 0 ? '+' : '−'}${amountText(Math.abs(amount), currency)}`;

export const paymentText = (card, { fromId, toId, amount }, verb = 'pays') =>
  `${nameIn(card)(fromId)} ${verb} ${nameIn(card)(toId)} ${amountText(amount, card.currency)}`;

export function amountAsTyped(amount, currency) {
  if (!amount) return '';
  return Number.isInteger(amount) ? String(amount) : amount.toFixed(currencyDecimals(currency));
}

/** Reads "5", "2.50" or "2,5" as `{ amount }`, which is null for a blank or nought, or else gives an `error`. */
export function readAmount(text, currency) {
  const typed = text.trim().replace(',', '.') || '0';
  const decimals = currencyDecimals(currency);
  const [, fraction = ''] = typed.split('.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(typed) || fraction.length > decimals) {
    return { error: decimals > 0 ? 'Type an amount such as 5 or 2.50.' : 'Type a whole number.' };
  }
  const amount = Number(typed);
  return amount > MAX_STAKE ? { error: `The most is ${amountText(MAX_STAKE, currency)}.` } : { amount: amount || null };
}
