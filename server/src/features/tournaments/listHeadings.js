import { invalid } from '../../http/refusals.js';
import { columnsOf, readRecords } from '../../tables/readRecords.js';

const PEOPLE = ['player', 'golfer', 'member', 'competitor', 'entrant', 'participant'];
const NAME_HEADINGS = {
  name: [...PEOPLE.map((word) => `${word} name`), 'full name', ...PEOPLE, 'names', ...PEOPLE.map((word) => `${word}s`)],
  firstName: ['forename', 'given name', 'first'],
  lastName: ['surname', 'family name', 'last'],
};

const TEAM_HEADINGS = ['team', 'pair', 'side'].flatMap((word) =>
  [' name', '', ' label', ' no', ' number'].map((ending) => `${word}${ending}`),
);
const PLACE_IN_TEAM = /(?<!\d)[1-4](?!\d)/;
const PLAYER_BEFORE_DETAIL = new RegExp(`^(${PEOPLE.join('|')})[\\s_]*(?=first|last|sur|fore|given|family)`, 'i');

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

const teamColumnIn = (cells) => columnsOf(cells, { teamName: TEAM_HEADINGS })[0]?.column;

/** Where a row holds several players, as under "Player 1, Hcp 1, Player 2": each one's headings, the rest left blank. */
function headingsByPlayer(cells) {
  const unnumbered = (cell) =>
    cell
      .replace(PLACE_IN_TEAM, '')
      .replace(PLAYER_BEFORE_DETAIL, '')
      .replace(/[\s_#]+$/, '');
  const players = [...'1234']
    .map((place) => cells.map((cell) => (PLACE_IN_TEAM.exec(cell)?.[0] === place ? unnumbered(cell) : '')))
    .filter(namesColumn);
  return players.length > 1 || teamColumnIn(cells) !== undefined ? players : [];
}

export const isHeadingRow = (cells) =>
  cells.filter(Boolean).length > 1 && (namesColumn(cells) || headingsByPlayer(cells).length > 0);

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

/** Handicaps that cannot be used refuse the list, not go unread. */
const fieldsUnder = (cells) => ({ ...NAME_HEADINGS, declaredIndex: indexHeading(cells), teamName: TEAM_HEADINGS });

/** A column with no number, such as each "Hcp" in "Player 1, Hcp, Player 2, Hcp", is of the player before it. */
function withUnnumbered(players, cells) {
  const teamColumn = teamColumnIn(cells);
  const owners = [];
  for (const at of cells.keys()) owners.push(players.find((own) => own[at]) ?? owners.at(-1));
  const whole = players.map((own) =>
    cells.map((cell, at) => own[at] || (at === teamColumn || owners[at] === own ? cell : '')),
  );
  const indexes = whole.flatMap(indexHeading);
  if (indexes.length > 0 && indexes.length < whole.length) {
    throw invalid('Give each player a handicap column of their own, such as "Handicap 1" and "Handicap 2".');
  }
  return whole;
}

/** A record for each player in the rows under these `headings`, with their `team` and whether a partner `sharesLine`. */
export function playerRecordsUnder(headings, rows) {
  const players = headingsByPlayer(headings.cells);
  const sharesLine = players.length > 0;
  function read(cells, place) {
    const isHeadings = (row) => row.cells.join() === headings.cells.join();
    const records = readRecords(
      rows.map((row) => (isHeadings(row) ? { ...row, cells } : row)),
      fieldsUnder(cells),
      [],
    );
    const isSomebody = ({ values: { teamName, ...own } = {} }) => Object.keys(own).length > 0;
    return place === 0 ? records : records.filter(isSomebody);
  }
  return (sharesLine ? withUnnumbered(players, headings.cells) : [headings.cells])
    .flatMap(read)
    .map((record) => ({ ...record, team: record.values?.teamName, sharesLine }))
    .sort((a, b) => a.number - b.number);
}
