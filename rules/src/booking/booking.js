import dayjs from 'dayjs';
import { fromCoins, toCoins } from './money.js';

export const MAX_PARTY = 4;
export const CANCEL_NOTICE_HOURS = 24;

export const placesLeft = ({ capacity, booked }) => capacity - booked;

export const hasStarted = ({ startAt }, now) => !dayjs(startAt).isAfter(now);

/** The notice is elapsed time, so a clock change in between makes it neither longer nor shorter. */
export const isInTimeToCancel = ({ startAt }, now) =>
  !dayjs(startAt).subtract(CANCEL_NOTICE_HOURS, 'hour').isBefore(now);

/** What a party pays at a slot's prices, or at those kept on a booking. */
export function billFor({ discountPrice, caddieFee, cartFee, currency }, { players, caddie, carts }) {
  const greenFees = players * toCoins(discountPrice, currency);
  const caddieFees = caddie ? toCoins(caddieFee, currency) : 0;
  const cartFees = carts * toCoins(cartFee, currency);
  return {
    greenFees: fromCoins(greenFees, currency),
    caddieFees: fromCoins(caddieFees, currency),
    cartFees: fromCoins(cartFees, currency),
    total: fromCoins(greenFees + caddieFees + cartFees, currency),
  };
}

/** Rounded down, so that a badge never promises more than the price gives. */
export function percentOff({ listPrice, discountPrice, currency }) {
  const list = toCoins(listPrice, currency);
  return list && Math.floor((100 * (list - toCoins(discountPrice, currency))) / list);
}
