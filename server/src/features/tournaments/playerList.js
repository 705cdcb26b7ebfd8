import { parseHandicap } from '@golf-community/rules/common/format';
import { declaredIndex, playerName } from '@golf-community/rules/schemas/round';
import { teamLabel } from '@golf-community/rules/schemas/tournament';
import { hasTeams, mostOnTeam } from '@golf-community/rules/tournaments/eventFormat';
import { MAX_ENTRIES } from '@golf-community/rules/tournaments/tournament';
import { invalid } from '../../http/refusals.js';
import { readTable } from '../../tables/readTable.js';
import { isTitle, MAX_LINE_LENGTH, readChatLine } from './chatLine.js';
import { isHeadingRow, namesColumn, playerRecordsUnder } from './listHeadings.js';
import { readTeamLines, withTeamNames } from './teamLists.js';

const MAX_ROWS = 2 * MAX_ENTRIES;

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
  const handicap = readHandicap(values.declaredIndex);
  const nameProblem = isTitle(name) ? 'This looks like a title.' : playerName.safeParse(name).error?.issues[0].message;
  return {
    line: number,
    name: name.slice(0, MAX_LINE_LENGTH),
    declaredIndex: handicap.declaredIndex ?? null,
    problem: problem ?? nameProblem ?? handicap.problem ?? null,
  };
}

function teamPlayerFrom(record) {
  const { problem, ...player } = playerFrom(record);
  const { data: team = null, error } = teamLabel.optional().safeParse(record.team?.replace(/\s+/g, ' '));
  return { ...player, team, problem: problem ?? error?.issues[0].message ?? null };
}

const wordCells = ({ cells }) => cells.filter((cell) => /\p{L}/u.test(cell)).length;
const saysSomething = ({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));

async function readRows({ text, file }) {
  if (file !== undefined) return readTable(Buffer.from(file, 'base64'));
  const lines = text.normalize().split(/\r\n?|\n/);
  if (lines.some((line) => isHeadingRow(line.split(/[\t,;]/)))) return readTable(Buffer.from(text));
  return lines.map((line, at) => ({ number: at + 1, cells: line.split('\t').map((cell) => cell.trim()) }));
}

/** Under headings, a line may still be typed as in a chat, with its handicap beside the name. */
function withTypedHandicap(record) {
  const { name, declaredIndex: given, firstName, lastName } = record.values ?? {};
  if (!name || given || firstName || lastName) return record;
  const { values, problem } = readChatLine({ cells: [name] });
  return values?.declaredIndex ? { ...record, values, problem } : record;
}

/** The one player of this name, if the list has it once and gives it another handicap. */
function correctedBy(player, listed, entries) {
  const isNamesake = ({ name }) => name.toLowerCase() === player.name.toLowerCase();
  const [entry, twin] = entries.filter(isNamesake);
  const isSure = entry && !twin && !player.problem && listed.filter(isNamesake).length === 1;
  return isSure && ![null, entry.index].includes(player.declaredIndex) ? { id: entry.id, index: entry.index } : null;
}

/**
 * Reads a pasted `text` or a `file` as `[{ line, name, declaredIndex, problem, repeated }]`, for the organiser to check.
 * A name is `repeated` when it is higher up the list or among `entries`. For an `event` with teams, each has a `team`.
 */
export async function readPlayerList(list, entries, event = {}) {
  const rows = (await readRows(list)).filter(saysSomething);
  if (rows.length > MAX_ROWS)
    throw invalid(`That list has ${rows.length} rows. A tournament takes up to ${MAX_ENTRIES} players.`);
  // A title such as "Players, 24" can pass for headings, but the real ones are wider.
  const [headings] = rows.filter(({ cells }) => isHeadingRow(cells)).sort((a, b) => wordCells(b) - wordCells(a));
  const readLines = (lines) => (hasTeams(event) ? readTeamLines(lines, mostOnTeam(event)) : lines.map(readChatLine));
  const isOneCell = ({ number }) => rows.find((row) => row.number === number).cells.length === 1;
  const underHeadings = () =>
    playerRecordsUnder(headings, rows).map((record) => (isOneCell(record) ? withTypedHandicap(record) : record));
  const records = headings ? underHeadings() : readLines(rows.filter(({ cells }) => !namesColumn(cells)));
  const players = hasTeams(event) ? withTeamNames(records, entries).map(teamPlayerFrom) : records.map(playerFrom);

  const seen = new Set(entries.map(({ name }) => name.toLowerCase()));
  return players.map((player) => {
    const repeated = seen.has(player.name.toLowerCase());
    if (!player.problem) seen.add(player.name.toLowerCase());
    const corrects = event.id && repeated && correctedBy(player, players, entries);
    return { ...player, repeated, ...(corrects && { corrects }) };
  });
}
