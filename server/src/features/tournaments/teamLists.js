import { freeTeamNames } from '@golf-community/rules/tournaments/teams';
import { isTitle, MAX_LINE_LENGTH, readChatLine, typedIn } from './chatLine.js';

// Teams as they are typed in a chat: one a line, or each under its title.

const LONGEST_TEAM_LINE = 8 * MAX_LINE_LENGTH;
const LABELLED = /^([^:]+):\s*(\p{L}.*)$/u;
const BETWEEN_PLAYERS = /[&/;\t]|,(?!\d)| (?:and|\+) (?=\p{L})/iu;
// "Lee, Ann 12", or a first name and a surname in two cells.
const ONE_NAME_IN_TWO_PARTS = /^[^\s,\d]+[,\t][^,&/;\t]+([,\t]\s*[+\d].*)?$/;
const NOT_A_TEAM = /^(reserves?|waiting list|total)\b/i;

const isHandicap = (text) => readChatLine({ cells: [`Name ${text}`] }).values?.name === 'Name';

/** "Eagles: Ann Lee 12 & Bob Roy, 8" has a `label` and two `players`. */
function partsOf(typed) {
  const [, before, after] = LABELLED.exec(typed) ?? [];
  const label = before && !isHandicap(after) ? before.trim() : null;
  if (!label && ONE_NAME_IN_TWO_PARTS.test(typed)) return { players: [typed] };
  const players = [];
  for (const part of (label ? after : typed).split(BETWEEN_PLAYERS).map((text) => text.trim())) {
    if (players.length > 0 && isHandicap(part)) players.push(`${players.pop()} ${part}`);
    else if (part) players.push(part);
  }
  return { label, players };
}

/** A record for each player, with the `team` that their line or title gives. A title over too many names is only a title. */
export function readTeamLines(rows, mostOnTeam) {
  const sections = [{ title: null, records: [] }];
  for (const { number, cells } of rows) {
    const isTooLong = cells.join('').length > LONGEST_TEAM_LINE;
    const typed = isTooLong ? '' : typedIn(cells);
    const { label, players } = partsOf(typed);
    if (label || players.length > 1) {
      const records = players.map((text) => readChatLine({ number, cells: [text] }));
      sections.at(-1).records.push(...records.map((record) => ({ ...record, team: label, sharesLine: true })));
    } else if (isTitle(typed)) {
      const title = NOT_A_TEAM.test(typed) ? null : typed.replace(/[\s:]+$/, '');
      sections.push({ title, heading: readChatLine({ number, cells }), records: [] });
    } else {
      sections.at(-1).records.push(readChatLine({ number, cells }));
    }
  }
  return sections.flatMap(({ title, heading = [], records }) =>
    title && records.length > 0 && records.length <= mostOnTeam
      ? records.map((record) => ({ ...record, team: record.team ?? title }))
      : [heading, records].flat(),
  );
}

/** Names each team that has only a number, or only a line to itself. */
export function withTeamNames(records, entries) {
  const named = records.map((record) =>
    /^\d+$/.test(record.team) ? { ...record, team: `Team ${record.team}` } : record,
  );
  const lines = [...new Set(named.filter(({ team, sharesLine }) => sharesLine && !team).map(({ number }) => number))];
  const names = freeTeamNames([...entries, ...named], lines.length);
  return named.map((record) => ({ ...record, team: record.team ?? names[lines.indexOf(record.number)] }));
}
