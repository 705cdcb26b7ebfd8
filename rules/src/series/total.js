import { sum } from '../common/arithmetic.js';
import { GAMES } from '../games/games.js';
import { placeOf, positionText, rankBoard } from '../games/ranking.js';
import { COUNTBACK_STEPS, placeByCountback } from '../tournaments/countback.js';
import { evened, isClosed } from './roundResults.js';

export const CUT = 'CUT';
const STEPS = ['lastRound', ...Object.keys(COUNTBACK_STEPS)];
const NO_CARD = Object.keys(COUNTBACK_STEPS).map(() => Number.MAX_SAFE_INTEGER);

/** A member's round: null before they start it, and with no `toPar` where it gives them no score. */
function cardIn(round, memberId) {
  const { status = 'playing', thru = 0, score, countback } = round.results.get(memberId) ?? {};
  if (status === 'playing' && thru === 0 && !isClosed(round)) return null;
  if (status === 'withdrawn' || status === 'disqualified') return { status };
  const returned = status === 'playing' && thru > 0 ? score : round.missed;
  if (!returned) return { status: 'no_return' };
  const { holeCount } = round.summary;
  const isOver = isClosed(round) || thru === holeCount || status !== 'playing';
  return {
    status: 'playing',
    thru: isOver ? holeCount : thru,
    isOver,
    countback,
    toPar: returned.toPar,
    points: returned.points,
  };
}

const isScore = (card) => card?.status === 'playing';

/** A round in play fills a free place among the best, and pushes none out until it is over. */
const bestOf = (cards, best) => [...cards].sort((a, b) => b.isOver - a.isOver || a.toPar - b.toPar).slice(0, best);

function totalRow(member, rounds, { best, inPoints }) {
  const cards = rounds.map((round) => cardIn(round, member.id));
  const scores = cards.filter(isScore);
  const counted = best ? bestOf(scores, best) : scores;
  const hasPlayed = rounds.some((round) => round.results.get(member.id)?.thru > 0);
  const ending = cards.find((card) => card && !isScore(card) && !best && (hasPlayed || card.status !== 'no_return'));
  const isShort = best && counted.length < Math.min(best, rounds.filter(isClosed).length);
  const hasTotal = hasPlayed && counted.length > 0 && !ending && !isShort;
  const figureOf = (card) => (inPoints ? card.points : card.toPar);
  const latest = scores.at(-1);
  return {
    memberId: member.id,
    name: member.name,
    status: ending?.status ?? 'playing',
    thru: hasPlayed ? sum(scores.map((card) => card.thru)) : 0,
    toPar: hasTotal ? evened(sum(counted.map((card) => card.toPar))) : null,
    total: hasTotal ? evened(sum(counted.map(figureOf))) : null,
    countback: latest && [latest.toPar, ...(latest.countback ?? NO_CARD)],
    rounds: cards.map(
      (card) =>
        card && {
          figure: isScore(card) ? figureOf(card) : null,
          counted: counted.includes(card),
          ...(isScore(card) ? !card.isOver && { thru: card.thru } : { status: card.status }),
        },
    ),
  };
}

/** Answers the cut line, who went `through` and the `rows` that fell outside it, once every round up to the cut is closed. */
function cutAmong(members, rounds, options) {
  const { afterRound, top, within } = options.cut ?? {};
  const before = rounds.slice(0, afterRound);
  if (before.length !== afterRound || !before.every(isClosed)) return null;
  const ranked = rankBoard(members.map((member) => totalRow(member, before, options))).filter((row) => row.position);
  const goesOn = (row) => placeOf(row.position) <= top || row.toPar - ranked[0].toPar <= (within ?? 0);
  const through = ranked.filter(goesOn);
  return { line: through.at(-1)?.total ?? null, through, rows: ranked.slice(through.length) };
}

/** Someone with no total at the cut has `missedCut` too, though they keep their status in place of a position. */
function withCut(ranked, { through, rows }) {
  const throughIds = new Set(through.map((row) => row.memberId));
  const playsOn = (row) => row.position || throughIds.has(row.memberId);
  const missed = [...rows.map((row) => ({ ...row, position: CUT })), ...ranked.filter((row) => !playsOn(row))];
  return [...ranked.filter(playsOn), ...missed.map((row) => ({ ...row, missedCut: true }))];
}

function afterCountback(rows) {
  const placed = placeByCountback(
    rows.filter((row) => row.position),
    STEPS,
  );
  return [...placed, ...rows.filter((row) => !row.position)];
}

/** Level players stand in countback order, which settles their places once the series is finished. */
export function totalStandings({ options, finished, members }, rounds) {
  // Quota's points mean nothing without each player's target.
  const addsPoints = ({ summary }) => GAMES[summary.format].points && !GAMES[summary.format].field.score;
  // Nor can one player's best nine holes be set against another's best eighteen in points.
  const countsUnlikeRounds = options.best && new Set(rounds.map(({ summary }) => summary.holeCount)).size > 1;
  const inPoints = rounds.length > 0 && rounds.every(addsPoints) && !countsUnlikeRounds;
  const terms = { ...options, inPoints };
  const cut = cutAmong(members, rounds, terms);
  const cutIds = new Set(cut?.rows.map((row) => row.memberId));
  const stillIn = members.filter(({ id }) => !cutIds.has(id)).map((member) => totalRow(member, rounds, terms));
  const isBetweenRounds = rounds.every(({ summary }) => summary.status !== 'live');
  const ranked = finished || isBetweenRounds ? afterCountback(rankBoard(stillIn)) : rankBoard(stillIn);
  const rows = cut ? withCut(ranked, cut) : ranked;
  return {
    unit: inPoints ? 'points' : 'toPar',
    cut: cut && { line: cut.line, madeBy: cut.through.length },
    rows: rows.map(({ prize, countback, ...row }) =>
      finished && prize ? { ...row, position: positionText(prize), decidedBy: prize.decidedBy } : row,
    ),
  };
}
