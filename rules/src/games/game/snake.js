import { scoreOn } from '../../round/cardProgress.js';
import { playerChoices } from '../holePoints.js';
import { isAbsent, isPlayedOut } from '../sides.js';

const threePutting = (players, number) => players.filter((player) => scoreOn(player, number)?.putts >= 3);

const holderIn = ({ rows }) => rows.find((row) => row.score < 0)?.playerIds[0];

function takerOn({ players, callsOn }, number) {
  const takers = threePutting(players, number);
  const [call] = callsOn(number, 'holedLast');
  return takers.find(({ id }) => id === call?.holedLast) ?? takers.at(-1);
}

function result(contest) {
  const holes = contest.order.flatMap((number) => {
    const taker = takerOn(contest, number);
    const points = contest.sides.map(([player]) => (player === taker ? -1 : 0));
    return taker ? { number, winnerIds: [], worth: 1, points } : [];
  });
  const rowOf = ([{ id, thru }], i) => ({ playerIds: [id], thru, score: holes.at(-1)?.points[i] ?? 0 });
  return { rows: contest.sides.map(rowOf), holes };
}

function winnings(contest, played) {
  const { stake } = contest;
  const players = contest.players.filter((player) => !isAbsent(player));
  const holderId = holderIn(played);
  if (!holderId || !isPlayedOut(contest)) return [];
  return players.map(({ id }) => [id, id === holderId ? stake * (1 - players.length) : stake]);
}

function offer(hole) {
  const here = threePutting(hole.players, hole.number);
  const choices = playerChoices('holedLast', { ...hole, here });
  return here.length > 1 && { prompt: 'The snake: who holed out last?', choices };
}

const scoreText = (row) => (row.score < 0 ? 'Holds it' : 'Clear');

export default {
  name: 'Snake',
  rule: 'The last to take three putts holds the snake, and pays at the end. Enter putts to play.',
  modes: ['group'],
  alone: true,
  players: [2],
  offLowest: true,
  isGross: () => true,
  readsStats: true,
  calls: { holedLast: { text: (who) => `${who} holed out last`, offer } },
  stakes: () => ({ label: 'Stake', rule: 'Whoever holds it at the end pays it to each of the others.', winnings }),
  columns: [{ heading: 'Snake', text: scoreText, spoken: scoreText }],
  scoreText,
  headline(played, nameOf) {
    if (played.rows.length === 0) return null;
    return `${holderIn(played) ? nameOf(holderIn(played)) : 'Nobody'} holds the snake`;
  },
  result,
};
