import { parseHandicap } from '@golf-community/rules/format';
import { declaredIndex, playerName } from '@golf-community/rules/schemas/round';
import { MAX_ENTRIES } from '@golf-community/rules/tournament';
import { invalid } from '../../http/refusals.js';
import { isBlank } from '../../tables/cells.js';
import { columnsOf, readRecords } from '../../tables/readRecords.js';
import { readTable } from '../../tables/readTable.js';

const MAX_ROWS = 2 * MAX_ENTRIES;
const MAX_LINE_LENGTH = 120;

const HEADINGS = {
  name: ['player name', 'full name', 'player', 'golfer', 'member', 'competitor', 'names', 'players'],
  firstName: ['forename', 'given name', 'first'],
  lastName: ['surname', 'family name', 'last'],
  handicap: [
    'handicap index',
    'hcp index',
    'declaredIndex',
    'index',
    'hcp',
    'hcap',
    'hdcp',
    'hc',
    'hi',
    'whs',
    'exact',
  ],
};

const CHAT_STAMP = /^\[[^\]]*\d[:.]\d\d[^\]]*\]\s*([^:]*:)?/;
const BULLET = /^(\d{1,3}\s*[.):,;-]*\s+|\d{1,3}[.),;]|[-–•*·]\s*)/;
const PICTURES = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Cf}|\uFE0F/gu;
// A dash that touches the name, or stands alone, is a separator. One that touches only the figure is a minus sign.
const HANDICAP_AT_END =
  /(?:[\s,;:–—-]*?\b(?:hcp|hcap|handicap|index|off)\b\.?)?(?:[\s,;:([]|(?<=\p{L})[-–—](?!\s)|[-–—](?=\s))+([+\-−–]?\d[\d.,]*|\+ \d[\d.,]*|scr|scratch)[\s)\]]*$/iu;

/** A line as it is typed in a chat: "3. Ann Lee (12.4)", "Ann Lee - 12", "Ann Lee, hcp +1.2", or just a name. */
function fromChat({ number, cells }) {
  const line = cells.filter((cell) => !isBlank(cell)).join('\t');
  if (line.length > MAX_LINE_LENGTH) return { number, problem: 'This line is too long. Give one player a line.' };
  const typed = line.replace(PICTURES, '').trim().replace(CHAT_STAMP, '').trim().replace(BULLET, '');
  const { 1: handicap, index } = HANDICAP_AT_END.exec(typed) ?? {};
  const name = typed.slice(0, index).replace(/[\s,;(–—-]+$/, '');
  const values = { name: name.replace(/^"(.*)"$/, '$1'), handicap };
  if (name.endsWith(':')) return { number, values, problem: 'This looks like a title.' };
  const hasMore = /\d[.,]\d|\d[,;\t]|\s\d+(\s|$)|\w@\w/.test(name);
  return { number, values, problem: hasMore ? 'Give just a name and a handicap, or add a heading row.' : undefined };
}

function readHandicap(text = '') {
  if (/^scr(atch)?$/i.test(text)) return { declaredIndex: 0 };
  if (/^[-−–]\d/.test(text))
    return { problem: `"${text}" could mean either. Write a plus handicap as +${text.slice(1)}.` };
  const figure = parseHandicap(text.replace(/(?<=[.,]\d)0+$/, ''));
  const { error } = declaredIndex.nullable().safeParse(figure);
  return error ? { problem: `"${text}" is not a handicap. ${error.issues[0].message}` } : { declaredIndex: figure };
}

function playerFrom({ number, values = {}, problem }) {
  const fullName =
    values.name && !values.lastName ? values.name : `${values.firstName ?? values.name ?? ''} ${values.lastName ?? ''}`;
  const name = fullName.replace(/\s+/g, ' ').trim();
  const handicap = readHandicap(values.handicap);
  return {
    line: number,
    name: name.slice(0, MAX_LINE_LENGTH),
    declaredIndex: handicap.declaredIndex ?? null,
    problem: problem ?? playerName.safeParse(name).error?.issues[0].message ?? handicap.problem ?? null,
  };
}

const saysSomething = ({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
const namesColumn = (cells) => columnsOf(cells, HEADINGS).some(({ field }) => field !== 'handicap');
const isHeadingRow = (cells) => cells.filter(Boolean).length > 1 && namesColumn(cells);

async function readRows({ text, file }) {
  if (file !== undefined) return readTable(Buffer.from(file, 'base64'));
  const lines = text.normalize().split(/\r\n?|\n/);
  if (lines.some((line) => isHeadingRow(line.split(/[\t,;]/)))) return readTable(Buffer.from(text));
  return lines.map((line, at) => ({ number: at + 1, cells: line.split('\t').map((cell) => cell.trim()) }));
}

/**
 * Reads a pasted `text` or a `file` as `[{ line, name, declaredIndex, problem, repeated }]`, for the organiser to check.
 * A name is `repeated` when it is higher up the list or among `enteredNames`.
 */
export async function readPlayerList(list, enteredNames) {
  const rows = (await readRows(list)).filter(saysSomething);
  if (rows.length > MAX_ROWS)
    throw invalid(`That list has ${rows.length} rows. A tournament takes up to ${MAX_ENTRIES} players.`);
  const records = rows.some(({ cells }) => isHeadingRow(cells))
    ? readRecords(rows, HEADINGS, [])
    : rows.filter(({ cells }) => !namesColumn(cells)).map(fromChat);

  const seen = new Set(enteredNames.map((name) => name.toLowerCase()));
  return records.map(playerFrom).map((player) => {
    const repeated = seen.has(player.name.toLowerCase());
    if (!player.problem) seen.add(player.name.toLowerCase());
    return { ...player, repeated };
  });
}
