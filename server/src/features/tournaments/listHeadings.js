import { invalid } from '../../http/refusals.js';
import { columnsOf } from '../../tables/readRecords.js';

const PEOPLE = ['player', 'golfer', 'member', 'competitor', 'entrant', 'participant'];
const NAME_HEADINGS = {
  name: [...PEOPLE.map((word) => `${word} name`), 'full name', ...PEOPLE, 'names', ...PEOPLE.map((word) => `${word}s`)],
  firstName: ['forename', 'given name', 'first'],
  lastName: ['surname', 'family name', 'last'],
};

const ABOUT_HANDICAP = /handicap|index|hcp|hcap|hdcp|\b(hc|hi|whs|exact|ph|ch)\b/;
const NOT_THE_FIGURE = /\b(id|no|number|date|updated|status|category|allowance|low|lowest|previous|old|stroke)\b|#/;
const FOR_ONE_COURSE = /playing|course|\b(ph|ch)\b/;
const SURELY_THE_INDEX = /.index|exact|whs|\bhi\b/;

const wordsOf = (heading) =>
  heading
    .replace(/(?<=[a-z])(?=[A-Z])|_/g, ' ')
    .replace(/[./'’]/g, '')
    .toLowerCase();

export const notAnIndex = (label) =>
  `"${label}" already allows for the course, and strokes here are worked out from the handicap index.`;

export const namesColumn = (cells) => columnsOf(cells, NAME_HEADINGS).length > 0;

export const isHeadingRow = (cells) => cells.filter(Boolean).length > 1 && namesColumn(cells);

function indexHeading(cells) {
  const says = (pattern) => (cell) => pattern.test(wordsOf(cell));
  const lacks = (pattern) => (cell) => !pattern.test(wordsOf(cell));
  const figures = cells.filter(says(ABOUT_HANDICAP)).filter(lacks(NOT_THE_FIGURE));
  const indexes = figures.filter(lacks(FOR_ONE_COURSE));
  if (figures.length === 0) return [];
  if (indexes.length === 0) {
    throw invalid(`${notAnIndex(figures[0])} Give each index in a column headed "Index", or remove the column.`);
  }
  // Beside another handicap column, a bare "Index" may only number the rows.
  const likeliest = [indexes.filter(says(SURELY_THE_INDEX)), indexes.filter(lacks(/^index$/)), indexes].find(
    (headings) => headings.length > 0,
  );
  if (likeliest.length > 1) {
    throw invalid(`Either "${likeliest[0]}" or "${likeliest[1]}" could be the handicap index. Remove one of them.`);
  }
  return likeliest;
}

/** The fields for `readRecords` under this heading row. Handicaps that cannot be used refuse the list, not go unread. */
export const fieldsUnder = (cells) => ({ ...NAME_HEADINGS, declaredIndex: indexHeading(cells) });
