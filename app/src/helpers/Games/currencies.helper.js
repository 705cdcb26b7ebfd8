import { countries } from 'countries-list';

export const currencyOf = (country) => countries[country]?.currency[0] ?? null;

/** Points, the golfer's own currency and then the rest, which can be found by a country that uses them. */
export function currencyOptions(country) {
  const places = Object.values(countries).filter(({ currency }) => currency[0]);
  const codes = new Set([currencyOf(country), ...places.map(({ currency }) => currency[0]).sort()]);
  const placesUsing = (code) => places.filter(({ currency }) => currency[0] === code).map(({ name }) => name);
  const option = (code) => ({ value: code, label: code, aliases: placesUsing(code).join(' ') });
  return [{ value: null, label: 'Points' }, ...[...codes].filter(Boolean).map(option)];
}
