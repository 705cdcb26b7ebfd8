// Hermes has no Intl.DisplayNames, so the names ship with the app.
import NAMES from 'countries-list/minimal/countries.en.min.json';

// What golfers type for a country that is listed under another name.
const ALIASES = {
  AE: 'UAE',
  GB: 'UK Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey Türkiye',
  US: 'USA America',
};

export const countryName = (code) => NAMES[code] ?? code;

export const COUNTRY_OPTIONS = Object.entries(NAMES)
  .map(([value, label]) => ({ value, label, aliases: ALIASES[value] }))
  .sort((a, b) => (a.label < b.label ? -1 : 1));
