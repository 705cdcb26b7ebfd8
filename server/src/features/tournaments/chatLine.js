import { isBlank } from '../../tables/cells.js';
import { notAnIndex } from './listHeadings.js';

export const MAX_LINE_LENGTH = 120;

const CHAT_STAMP = /^\[[^\]]*\d[:.]\d\d[^\]]*\]\s*([^:]*:)?/;
const BULLET = /^(\d{1,3}\s*[.):,;-]*\s+|\d{1,3}[.),;]|[-–•*·]\s*)/;
const PICTURES = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Cf}|\uFE0F/gu;

const HANDICAP_WORD = /handicap|hdcp|h['’/]?cap|hcp|h\/?c/.source;
const COURSE_LABEL = String.raw`(?:playing|course) (?:${HANDICAP_WORD})|[pc]h`;
const ONLY_COURSE_LABEL = new RegExp(`^(?:${COURSE_LABEL})$`, 'i');
const LABEL = String.raw`${COURSE_LABEL}|(?:(?:${HANDICAP_WORD}|whs) )?index|${HANDICAP_WORD}|whs|(?<!-)h\.?i|(?:play(?:s|ing) )?off`;
// A dash that touches the name, or stands alone, is a separator. One that touches only the figure is a minus sign.
const SEPARATOR = /[\s,;:([/=|@]|(?<=\p{L})[-–—](?!\s)|[-–—](?=\s)/u.source;
const FIGURE = /(?:[-−–]|(?:\+|plus|minus) ?)?\d[\d.,]*|scr|scratch/.source;
const HANDICAP_AT_END = new RegExp(
  String.raw`(?:(?<!\p{L})(?<before>${LABEL})\.?|${SEPARATOR})(?:${SEPARATOR})*(?<figure>${FIGURE})(?: ?(?<after>${LABEL})\.?)?[\s)\]]*$`,
  'iu',
);
const MORE_THAN_A_NAME = new RegExp(
  String.raw`\p{L}.*\d|\d.*\p{L}|\d[.,;\s]|\w@\w|[/&]|[\s,;(](?:and|${HANDICAP_WORD}|index)(?!\p{L})`,
  'iu',
);

const GROUPING =
  /(?:group|flight|team|match|game|pair(?:ing)?|(?:three|four|[34])[- ]?ball|division|hole|tee(?: time)?)/.source;
const TITLE = new RegExp(
  [
    String.raw`^${GROUPING}(?:[\s#:]*\d+|\s(?:[a-z]|one|two|three|four|five|six|seven|eight|nine|ten))(?![\p{L}'’])`,
    String.raw`^(?:\d+(?:st|nd|rd|th)|first|second|third|last) ${GROUPING}\b`,
    String.raw`^(?:reserves?|waiting list|total)[\s:\d]*$`,
    ':$',
  ].join('|'),
  'iu',
);

/** "Saturday:", "Group 1" or "1st tee": what a list is divided by. */
export const isTitle = (text) => TITLE.test(text);

const WORDS_IN_THREE_NAMES = 6;

/** "Lee, Ann" and "Lee, Ann, Jr" are one player. "Ann Lee, Bob Roy" and "Ann, Bob, Cat" are not. */
function isSeveralNames(text) {
  const wordsIn = (part) => part.match(/(?<![\p{L}'’-])\p{Lu}\p{L}/gu)?.length ?? 0;
  const parts = text
    .replace(/,\s*([js]n?r|i{2,3}|iv)\.?$/i, '')
    .split(/[,;|+\t、，]/)
    .filter((part) => /\p{L}/u.test(part));
  const wholeNames = parts.filter((part) => wordsIn(part) > 1);
  return parts.length > 2 || wholeNames.length > 1 || wordsIn(text) >= WORDS_IN_THREE_NAMES;
}

function doubtAbout(name, label = '') {
  if (ONLY_COURSE_LABEL.test(label)) return notAnIndex(label);
  if (label === 'Hi') return '"Hi" could be part of the name. Write "hcp" before the figure.';
  if (MORE_THAN_A_NAME.test(name)) return 'Give just a name and a handicap, or add a heading row.';
  return isSeveralNames(name) ? 'This looks like several players. Give one a line, or add a heading row.' : undefined;
}

const lineOf = (cells) => cells.filter((cell) => !isBlank(cell)).join('\t');

/** What somebody typed, without the chat's own marks. */
export const typedIn = (cells) =>
  lineOf(cells).replace(PICTURES, '').trim().replace(CHAT_STAMP, '').trim().replace(BULLET, '');

/** A line as it is typed in a chat: "3. Ann Lee (12.4)", "Ann Lee - 12", "Ann Lee, hcp +1.2", or just a name. */
export function readChatLine({ number, cells }) {
  if (lineOf(cells).length > MAX_LINE_LENGTH)
    return { number, problem: 'This line is too long. Give one player a line.' };
  const typed = typedIn(cells);
  if (isTitle(typed)) return { number, values: { name: typed } };

  const { groups: { before, figure, after } = {}, index } = HANDICAP_AT_END.exec(typed) ?? {};
  const name = typed.slice(0, index).replace(/[\s,;:([/=|–—-]+$/, '');
  const declaredIndex = figure?.replace(/^plus ?/i, '+').replace(/^minus ?/i, '-');
  const values = { name: name.replace(/^"(.*)"$/, '$1'), declaredIndex };
  return { number, values, problem: doubtAbout(name, before ?? after) };
}
