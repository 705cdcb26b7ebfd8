import { formatToPar, withMinus } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { matchStanding } from '@golf-community/rules/games/matchPlay';
import { SIDES } from '@golf-community/rules/games/sides';
import { SCORINGS } from '@golf-community/rules/series/series';
import { halvesText } from '@golf-community/rules/tournaments/matches';
import { prizeReason } from '@golf-community/rules/tournaments/prizes';
import { ENTRY_STATUSES } from '@golf-community/rules/tournaments/tournament';
import { capitalised, counted, dotted } from '../Common/wording.helper';

/** "round", "session" or "event". */
export const roundWord = ({ scoring }) => SCORINGS[scoring].round;

/** A total, or one round's part of it. */
export function figureText({ scoring, unit }, figure) {
  if (figure == null) return '–';
  if (scoring === 'cup') return halvesText(figure);
  return unit === 'toPar' ? formatToPar(figure, figure % 1 ? 1 : 0) : withMinus(Math.round(figure * 100) / 100);
}

export const cellText = (board, cell) =>
  cell?.status ? ENTRY_STATUSES[cell.status].short : figureText(board, cell?.figure);

/** A score that is not among the player's best. */
export const isDropped = (cell) => cell?.figure != null && !cell.counted;

export const placeText = ({ position, status }) => position ?? ENTRY_STATUSES[status].short ?? '–';

/** What goes under a player's name. Points in play are ranked against par, so that is given too. */
export function rowNote(board, { team, record, decidedBy, rounds, toPar }) {
  if (record) return dotted([team, `${record.won}–${record.lost}–${record.halved}`]);
  if (decidedBy) return decidedBy === 'lastRound' ? 'Better last round' : prizeReason({ decidedBy });
  const inPlay = rounds.find((cell) => cell?.thru);
  return inPlay && dotted([`Thru ${inPlay.thru}`, board.unit === 'points' && toPar !== null && formatToPar(toPar)]);
}

/** The columns between a name and its total, each `{ heading, text(row), isDropped(row)? }`. The latest `most` rounds have one. */
export function middleColumns(board, most) {
  if (board.scoring === 'eclectic') {
    const holes = (board.rows[0]?.holes ?? []).map(({ number }, at) => ({
      heading: String(number),
      text: (row) => String(row.holes[at].score ?? '–'),
      isUnderPar: (row) => row.holes[at].toPar < 0,
    }));
    const filled = { heading: 'Holes', text: ({ thru }) => String(thru || '–') };
    const strokes = { heading: 'Score', text: (row) => String(row.strokes ?? '–') };
    // A hole's column is half as wide as a round's.
    return holes.length > 0 && holes.length < 2 * most ? [...holes, strokes] : [filled, strokes].slice(0, most);
  }
  const letter = capitalised(roundWord(board))[0];
  const columns = board.rounds.map((_, at) => ({
    heading: `${letter}${at + 1}`,
    text: (row) => cellText(board, row.rounds[at]),
    isDropped: (row) => isDropped(row.rounds[at]),
  }));
  const end = Math.max(most, board.rounds.map(({ status }) => status !== 'open').lastIndexOf(true) + 1);
  return columns.slice(end - most, end);
}

export const totalColumn = (board) => ({
  heading: board.unit === 'points' ? 'Pts' : 'Total',
  text: (row) => figureText(board, row.total),
});

export const longestIn = (rows, { heading, text }) =>
  Math.max(0.8 * heading.length, ...rows.map((row) => text(row).length));

/** How the board is added up, in a line. */
export function boardRule({ scoring, options: { net, best, award, cut }, rounds, plannedPoints }) {
  if (plannedPoints) return `Played for ${counted(plannedPoints, 'point')}`;
  const isOnStrokes = scoring === 'eclectic' || rounds.some(({ format }) => GAMES[format].grossAndNet);
  return dotted([
    SCORINGS[scoring].name,
    scoring === 'merit' && (award === 'place' ? 'Points by place' : 'Points as scored'),
    isOnStrokes && award === 'place' && (net ? 'Net' : 'Gross'),
    best && `Best ${counted(best, roundWord({ scoring }))}`,
    cut && `Top ${cut.top} and ties after round ${cut.afterRound}`,
  ]);
}

/** A cup's sessions in play, or else the next one that has its pairings, or else the last that was played. */
export function currentSessions({ rounds, matches }) {
  const paired = rounds.filter(({ id }) => matches.some(({ roundId }) => roundId === id));
  const isOut = (match) => [match, ...match.nines].some(({ status }) => status !== 'finished');
  const isUnderWay = ({ id, status }) =>
    status === 'live' && matches.some((match) => match.roundId === id && isOut(match));
  if (paired.some(isUnderWay)) return paired.filter(isUnderWay);
  const next = paired.find(({ status }) => status === 'open');
  return next ? [next] : paired.slice(-1);
}

/** "Front 9: Blue 2&1 · Back 9: All square", for the nines that have begun. */
export function ninesText({ teams }, { nines }) {
  const leaderOf = ({ leader }) => (leader ? `${teams[SIDES.indexOf(leader)].name} ` : '');
  return dotted(
    nines.map((nine) => nine.status !== 'waiting' && `${nine.name}: ${leaderOf(nine)}${matchStanding(nine, 9)}`),
  );
}

/** Who has won, or null until that is known. */
export function outcomeText({ winners, teams, finished, plannedPoints }) {
  if (!teams) return winners.length > 0 ? `${winners.length > 1 ? 'Shared by' : 'Won by'} ${winners.join(', ')}` : null;
  const winner = teams.find(({ name }) => name === winners[0]);
  if (winner) return `${winner.points * 2 > plannedPoints ? 'Won' : 'Retained'} by ${winner.name}`;
  return finished && plannedPoints > 0 ? 'The cup is shared' : null;
}
