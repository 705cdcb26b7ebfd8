import { sum } from '../../common/arithmetic.js';
import { hasReached, hasStopped, isDueOn, scoreOn } from '../../round/cardProgress.js';
import { holePointsGame, pointsRows } from '../holePoints.js';
import { awaitedOn, clashesAmong, hasJoined, idsOf, isBegun, netOn, openHolesOf, teamOf, waitFor } from '../sides.js';

/**
 * Whose turn it is, passing over anyone who is not on the hole. After the last full rotation it falls to whoever is last
 * over the `holes` before this one.
 */
function wolfOn(number, rotation, order, holes) {
  const at = order.indexOf(number);
  const firstOn = (hole, inLine) =>
    inLine.find((player) => scoreOn(player, hole) || isDueOn({ order }, player, hole)) ?? inLine[0];
  if (at < order.length - (order.length % teamOf(rotation).length)) {
    const after = (wolf) => rotation.map((_, i) => rotation[(rotation.indexOf(wolf) + 1 + i) % rotation.length]);
    return order.slice(0, at + 1).reduce((wolf, hole) => firstOn(hole, after(wolf)), rotation.at(-1));
  }
  const earlier = holes.filter((hole) => order.indexOf(hole.number) < at);
  const pointsOf = (player) => sum(earlier.map((hole) => hole.points[rotation.indexOf(player)]));
  return firstOn(
    number,
    [...rotation].sort((a, b) => pointsOf(a) - pointsOf(b)),
  );
}

/** Every loser pays every winner what the hole is worth. */
function playHole(contest, number, { wolf, partner, blind }, carried) {
  const rotation = contest.sides.flat();
  const playing = teamOf(rotation).filter((player) => hasJoined([player], number, contest.order));
  const pack = playing.filter(({ id }) => id === wolf || id === partner);
  const hunters = playing.filter((player) => !pack.includes(player));
  const [packNet, huntersNet] = [pack, hunters].map((side) => netOn(contest, side, number));
  const [winners, losers] =
    packNet === huntersNet ? [[], []] : packNet < huntersNet ? [pack, hunters] : [hunters, pack];
  const worth = carried + (partner ? 1 : blind ? 3 : 2);
  const payers = (player) =>
    winners.includes(player) ? losers.length : losers.includes(player) ? 0 - winners.length : 0;
  return { number, winnerIds: idsOf(winners), worth, points: rotation.map((player) => worth * payers(player)) };
}

function result(contest) {
  const { players, order, options } = contest;
  const [holes, waits] = [[], []];
  for (const number of order) {
    const [call] = contest.callsOn(number, 'wolf');
    const scores = waitFor(awaitedOn(contest, number), number);
    const isHeldUp = options.carry && waits.length > 0 && !players.every(hasStopped);
    if (scores) waits.push(scores);
    if (scores || !isBegun(contest, number)) continue;
    if (!call) {
      const wolf = wolfOn(number, contest.sides.flat(), order, holes);
      waits.push({ ...waitFor([wolf], number), call: 'the Wolf’s pick' });
    } else if (!isHeldUp) {
      const last = holes.at(-1);
      holes.push(playHole(contest, number, call, options.carry && last?.winnerIds.length === 0 ? last.worth : 0));
    }
  }
  const open = [...openHolesOf(contest), ...waits.filter((wait) => wait.call)];
  const played = holes.map((hole) => hole.number);
  return {
    rows: pointsRows(contest, holes),
    holes,
    waitingFor: waits.find(({ number }) => players.some((player) => hasReached(order, player, number))) ?? null,
    openHoles: open.sort((a, b) => order.indexOf(a.number) - order.indexOf(b.number)),
    disputedHoles: clashesAmong(players, played),
  };
}

function offer({ result: { sides, holes }, number, order, players, made, nameOf }) {
  const rotation = sides.map(([id]) => players.find((player) => player.id === id));
  const wolf = made[0]?.wolf ?? wolfOn(number, rotation, order, holes).id;
  const partners = rotation.filter((player) => player.id !== wolf && isDueOn({ order }, player, number));
  return {
    prompt: `${nameOf(wolf)} is the Wolf`,
    choices: [
      ...partners.map(({ id }) => ({ label: `With ${nameOf(id)}`, call: { wolf, partner: id } })),
      { label: 'Alone', call: { wolf } },
      { label: 'Blind', call: { wolf, blind: true } },
    ],
  };
}

function problem({ wolf, partner, blind }) {
  if (partner === wolf) return 'The Wolf’s partner is another player, or nobody.';
  return blind && partner ? 'A blind Wolf plays alone.' : null;
}

export default holePointsGame({
  name: 'Wolf',
  rule: 'Each in turn is the Wolf, who picks a partner off the tee or takes on the rest for double.',
  alone: true,
  takesTurns: true,
  players: [3, 5],
  isUsual: ({ playerCount }) => playerCount <= 4,
  options: { carry: { kind: 'switch', label: 'A tied hole carries over', usual: false } },
  calls: {
    wolf: {
      details: { partner: 'player', blind: 'switch' },
      problem,
      text: (who, { partner, blind }, nameOf) =>
        partner ? `${who} took ${nameOf(partner)}` : `${who} went ${blind ? 'blind' : 'alone'}`,
      offer,
    },
  },
  stakes: () => ({
    label: 'Stake a point',
    rule: 'Every loser of a hole pays it to every winner: twice for a lone Wolf, three times for a blind one.',
    winnings: ({ stake }, { rows }) => rows.map(({ playerIds: [id], score }) => [id, stake * score]),
  }),
  result,
});
