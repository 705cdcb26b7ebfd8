import { randomUUID } from 'node:crypto';

const asCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const WRONG_TYPES = [undefined, null, true, 0, 'text', [], {}, [null], { toString: 1 }];
const TEXTS = [
  '',
  ' \n',
  'a\0b',
  'cut \ud83c',
  "'\\%_:*&|!(",
  '\u200d',
  '\ufdfa'.repeat(60),
  '__proto__',
  'constructor',
];
const NUMBERS = [-1, 0.5, 5e-324, 1e308, -1e308, 2 ** 31, 2 ** 53 - 1, '1e999', 'NaN'];
const DATES = ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30', '1582-10-10', 'infinity'];
const INSTANTS = DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59.9999999-23:59`]);
const TIMES = ['00:00', '23:59', '24:00', '9:5', '12:60'];
const ZONES = ['Mars/Olympus', '../UTC', 'UTC+999', 'utc', 'Pacific/Kiritimati'];
const CURSOR_KEYS = [null, '', 'a\0b', 'cut \ud83c', -1, 0.5, 1e308, '2027-02-30', '-infinity', randomUUID()];
const CURSORS = [
  ...[{}, [[]], Array(5).fill(1)],
  ...CURSOR_KEYS.flatMap((key) => [[key], [key, randomUUID()], Array(4).fill(key)]),
].map(asCursor);

function badTexts({ format, pattern = '', minLength = 0, maxLength = 5000, enum: choices }, name, realIds) {
  if (choices) return [...choices, 'constructor'];
  if (format === 'uuid' || /Id$/.test(name)) return [...realIds, randomUUID(), '0'.repeat(36), 'a\0b'];
  if (format === 'date') return DATES;
  if (format === 'date-time') return INSTANTS;
  if (format === 'time' || pattern.includes(':[0-5]')) return TIMES;
  if (name === 'cursor') return CURSORS;
  const lengths = [minLength, maxLength, maxLength + 1].flatMap((length) =>
    ['x', '⛳'].map((one) => one.repeat(length)),
  );
  return [...TEXTS, ...lengths, ...(name === 'timeZone' ? ZONES : [])];
}

const badNumbers = ({ minimum = 0, maximum = 1000 }) => [...NUMBERS, minimum, minimum - 1, maximum, maximum + 1];

/** Repeats of the first item, also under one new id where an item may bring its own. */
function badLists({ maxItems = 100, items }, [first = randomUUID()] = []) {
  const ownIds = Object.keys(items?.properties ?? {}).filter((name) => /^(id|writeId)$/.test(name));
  const twins = ownIds.map((name) => Array(2).fill({ ...first, [name]: randomUUID() }));
  return [...[2, maxItems, maxItems + 1].map((count) => Array(count).fill(first)), ...twins];
}

/**
 * What might be sent for a field in place of `valid`: `telling` ones fit its type, and so are likely to reach a handler.
 * `realIds` are of things that exist, most of them of the wrong kind or someone else's.
 */
export function badValues(schema, name, valid, realIds) {
  const byType = {
    string: () => badTexts(schema, name, realIds),
    integer: () => badNumbers(schema),
    number: () => badNumbers(schema),
    boolean: () => [true, false],
    array: () => badLists(schema, valid),
    object: () => [],
  };
  const [type] = [schema.type].flat();
  return { telling: byType[type]?.() ?? [...TEXTS, ...NUMBERS], mistyped: WRONG_TYPES };
}
