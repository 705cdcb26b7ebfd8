import { placesLeft } from '@golf-community/rules/booking/booking';
import { formatDay } from '../Common/calendar.helper';
import { counted, dotted } from '../Common/wording.helper';

export const whenText = ({ date, time, startHole }) =>
  `${formatDay(date)} at ${time}${startHole ? ` from hole ${startHole}` : ''}`;

export const deadlineText = ({ cancelByDate, cancelByTime }) => whenText({ date: cancelByDate, time: cancelByTime });

export const placesText = (slot) => (placesLeft(slot) > 0 ? `${counted(placesLeft(slot), 'place')} left` : 'Full');

export const partyText = ({ players, caddie, carts }) =>
  dotted([counted(players, 'player'), caddie && 'caddie', carts && counted(carts, 'cart')]);
