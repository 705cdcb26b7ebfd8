export { capitalised, counted, dotted } from '@golf-community/rules/common/format';

export const grouped = (number) => number.toLocaleString('en');

/** "Ana", "Ana and Ben", "Ana, Ben and Cho", or "Ana, Ben and 5 others". */
export function namesText(names, count = names.length) {
  if (count > 4) return `${names.slice(0, 2).join(', ')} and ${count - 2} others`;
  return count === 1 ? names[0] : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}
