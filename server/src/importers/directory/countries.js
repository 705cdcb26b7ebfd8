import { headingKey } from '../../tables/cells.js';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const EVERYDAY_NAMES = {
  usa: 'US',
  unitedstatesofamerica: 'US',
  england: 'GB',
  scotland: 'GB',
  wales: 'GB',
  northernireland: 'GB',
};

// Retired codes such as UK still have names, so each is replaced by the code in use.
const codesByKey = new Map([
  ...LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    .filter((code) => code !== 'ZZ' && names.of(code))
    .flatMap((code) => [code, names.of(code)].map((key) => [headingKey(key), new Intl.Locale(`und-${code}`).region])),
  ...Object.entries(EVERYDAY_NAMES),
]);

/** The two-letter code for a code or an English name, or undefined. */
export const countryCode = (text) => codesByKey.get(headingKey(text));
