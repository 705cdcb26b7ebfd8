import { metresIn } from '../courses/lengths.js';

const METRES = { name: 'metres', short: 'm', metres: 1 };

/** Those who count a drive in yards count a putt in feet. */
const UNITS = {
  long: { metres: METRES, yards: { name: 'yards', short: 'yd', metres: metresIn('yards') } },
  short: { metres: METRES, yards: { name: 'feet', short: 'ft', metres: metresIn('yards') / 3 } },
};

export const measuringUnit = (measure, unit) => UNITS[measure][unit];

export const distanceIn = (metres, measure, unit) =>
  Number((metres / UNITS[measure][unit].metres).toFixed(unit === 'metres' ? 2 : 1));

export const distanceText = (metres, measure, unit) =>
  `${distanceIn(metres, measure, unit)} ${UNITS[measure][unit].short}`;
