import { counted } from '../../common/format.js';
import { scoreOn } from '../../round/cardProgress.js';
import { CONCEDE, decidedHoles, doubtsOf, playMatch, sideChoice, sideIndexOf, sideText } from '../matchPlay.js';
import { idsOf, owesScore, SIDES } from '../sides.js';
import { hasStake, SIDE_BET } from '../stakes.js';

const PRESSING_AT = 2;

/** The bets agreed on the first tee. Each names the `call` that presses it, if it can be pressed. */
function agreedBets({ order, stake, options }) {
  if (order.length <= 9) return [{ name: 'Match', numbers: order, stake, call: 'press' }];
  const stakeOr = (own) => stake && (own ?? stake);
  return [
    { name: 'Front 9', numbers: order.slice(0, 9), stake, call: 'press' },
    { name: 'Back 9', numbers: order.slice(9), stake: stakeOr(options.backStake), call: 'press' },
    { name: 'All 18', numbers: order, stake: stakeOr(options.overallStake), call: options.pressAll && 'pressAll' },
  ];
}

/** The places in a bet's holes at which a press starts. A call by a side that is behind in nothing starts none. */
function pressStarts(contest, decided, { numbers, call }) {
  const { sides, players, order, options } = contest;
  const running = [{ from: 0, lead: 0, hasFired: false }];
  for (const [at, number] of numbers.entries()) {
    const firing = running.filter((bet) => options.autoPress && !bet.hasFired && Math.abs(bet.lead) >= PRESSING_AT);
    for (const bet of firing) bet.hasFired = true;
    const isBehind = (id) => running.some(({ lead }) => (idsOf(sides[0]).includes(id) ? lead < 0 : lead > 0));
    const isCalled = contest.callsOn(number, call).some((made) => isBehind(made[call]));
    if (isCalled || firing.length > 0) running.push({ from: at, lead: 0, hasFired: false });

    const hole = decided.find((played) => played.number === number);
    if (!hole && players.some((player) => owesScore(player, number, order))) break;
    for (const bet of running) bet.lead += { A: 1, B: -1 }[hole?.winner] ?? 0;
  }
  return running.slice(1).map((bet) => bet.from);
}

function withPresses(contest, decided, bet) {
  const starts = bet.call ? pressStarts(contest, decided, bet) : [];
  const name = bet.call === 'press' ? 'Press' : 'Press of the 18';
  const press = (at) => ({ ...bet, name: `${name} from ${bet.numbers[at]}`, numbers: bet.numbers.slice(at) });
  return [bet, ...starts.map((at) => ({ ...press(at), pressOf: bet.name }))];
}

function result(contest) {
  const decided = decidedHoles(contest);
  const agreed = agreedBets(contest).flatMap((bet) => withPresses(contest, decided.holes, bet));
  const matches = agreed.map((bet) => playMatch(contest, bet, decided));
  const bets = matches.map(({ bet }, i) => Object.assign(bet, { pressOf: agreed[i].pressOf ?? null }));
  const wonBy = (side) => bets.filter((bet) => bet.settled && bet.leader === side).length;
  const thru = decided.holes.length;
  return {
    rows: contest.sides.map((side, i) => ({ playerIds: idsOf(side), thru, score: wonBy(SIDES[i]) })),
    holes: decided.holes.map((hole) => hole.shown),
    bets,
    ...doubtsOf(matches),
  };
}

/** A side is asked once it is two down in the newest bet, and may press whenever it is behind in any. */
const pressCall = (kind, question) => ({
  meaning: (call, { sides }) => sideIndexOf(sides, call[kind]),
  text: (who) => `${who} pressed${kind === 'press' ? '' : ' the 18'}`,
  offer(hole) {
    const { result: nassau, number, order, players, made } = hole;
    const parent = agreedBets({ ...nassau, order }).find((bet) => bet.call === kind && bet.numbers.includes(number));
    if (!parent) return null;
    const before = ({ numbers }) => numbers.slice(0, Math.max(0, numbers.indexOf(number)));
    const winnersOn = (played) => nassau.holes.find((decided) => decided.number === played)?.winnerIds;
    const family = nassau.bets.filter((bet) => [bet.name, bet.pressOf].includes(parent.name));
    const isOnTee = before(parent).every(winnersOn) && !players.some((player) => scoreOn(player, number));
    if (made.length === 0 && (!isOnTee || family.some((bet) => bet.numbers[0] === number))) return null;

    const wonBy = (ids, bet) => before(bet).filter((played) => winnersOn(played)?.includes(ids[0])).length;
    const downIn = (bet, i) => wonBy(nassau.sides[1 - i], bet) - wonBy(nassau.sides[i], bet);
    const hasCalled = (i) => made.some((call) => nassau.sides[i].includes(call[kind]));
    const newest = family.findLast((bet) => before(bet).length > 0) ?? parent;
    const trailing = [0, 1].find((i) => downIn(newest, i) >= PRESSING_AT);
    const behind = [0, 1].filter((i) => hasCalled(i) || family.some((bet) => downIn(bet, i) > 0));
    const standing = (i) => `${sideText(nassau.sides[i], hole)} ${downIn(newest, i)} down. `;
    return {
      prompt: `${trailing === undefined ? '' : standing(trailing)}${question}`,
      asked: trailing !== undefined,
      choices: behind.flatMap((i) => sideChoice(kind, nassau.sides[i], hole)),
    };
  },
});

const scoreText = (row) => counted(row.score, 'bet');

export default {
  name: 'Nassau',
  rule: 'Three matches in one: the front nine, the back nine and all 18. A side that is behind can press.',
  modes: ['fourball', 'group'],
  twoSides: true,
  players: [2],
  isUsual: ({ playerCount }) => playerCount === 2 || playerCount === 4,
  allowance: ({ playerCount }) => (playerCount > 2 ? 90 : 100),
  offLowest: true,
  options: {
    autoPress: { kind: 'switch', label: 'Press automatically at 2 down', usual: false },
    pressAll: { kind: 'switch', label: 'The 18 can be pressed too', usual: false },
    backStake: { kind: 'stake', label: 'Stake on the back nine', usual: null, when: hasStake },
    overallStake: { kind: 'stake', label: 'Stake on all 18', usual: null, when: hasStake },
  },
  calls: { press: pressCall('press', 'Press?'), pressAll: pressCall('pressAll', 'Press the 18?'), concede: CONCEDE },
  stakes: () => SIDE_BET,
  columns: [{ heading: 'Bets', text: (row) => String(row.score), spoken: scoreText }],
  scoreText,
  result,
};
