import { sum } from '../common/arithmetic.js';
import { dotted } from '../common/format.js';
import { GAMES } from '../games/games.js';
import { onNet, placeOf, positionText, rankBoard } from '../games/ranking.js';
import { againstPar } from '../games/sides.js';
import { scoreOn } from '../round/cardProgress.js';
import { countbackScores, placeByCountback } from './countback.js';
import { isMatchPlay } from './eventFormat.js';

const RECENT_HOLES = 3;

/** The figure that a line's or a side's totals are ranked on. */
export const boardToPar = (totals, format, view = {}) => GAMES[format].field.toPar(totals, view);

/** What the board shows of a line on a Card, or of a side's totals. A pick-up in stroke play is a no-return. */
export function boardScore(status, line, format, options) {
  if (!line || line.thru === 0) return { status, thru: 0, toPar: null, netToPar: null, gross: null, points: 0 };
  const toPar = boardToPar(line, format, { options });
  const isNoReturn = toPar === null;
  const countback = isNoReturn ? null : countbackScores(line, format);
  return {
    status: status === 'playing' && isNoReturn ? 'no_return' : status,
    thru: line.thru,
    toPar,
    netToPar: boardToPar(line, format, { net: true, options }),
    gross: line.gross,
    points: line.points,
    ...(countback && { countback, netCountback: countbackScores(line, format, { net: true }) }),
  };
}

/** The `{ toPar, netToPar }` that a line or a side had before its latest holes, or null until it has played more. */
export function earlierScore(line, order, format, options) {
  if (!(line?.thru > RECENT_HOLES)) return null;
  const holes = order.flatMap((number) => scoreOn(line, number) ?? []).slice(0, -RECENT_HOLES);
  const total = (figures) => (figures.includes(null) ? null : sum(figures));
  const [toPar, netToPar] = [false, true].map((net) => total(holes.map((hole) => againstPar(hole, { net }))));
  const { tee, playingHandicap, ballsCounted, lines } = line;
  const points = total(holes.map((hole) => hole.points));
  const totals = { tee, playingHandicap, ballsCounted, lines, holes, thru: holes.length, toPar, netToPar, points };
  return {
    toPar: boardToPar(totals, format, { options }),
    netToPar: boardToPar(totals, format, { net: true, options }),
  };
}

/** Gives each row the places that it has `moved` up since everyone's `earlier` score. */
function withMoves(ranked, net) {
  const figureThen = (row) => row.earlier?.[net ? 'netToPar' : 'toPar'] ?? row.toPar;
  const placed = ranked.filter((row) => row.position);
  const [then, now] = [figureThen, (row) => row.toPar].map((figureOf) => placed.map(figureOf).sort((a, b) => a - b));
  return ranked.map((row) =>
    Object.assign({}, row, {
      moved: row.position && row.earlier ? then.indexOf(figureThen(row)) - now.indexOf(row.toPar) : 0,
    }),
  );
}

/** Whole cards are placed, each with its `prize`, and the rest follow unplaced. */
function inPrizeOrder(ranked) {
  const isPlaced = (row) => row.position !== null && Boolean(row.countback);
  return [
    ...placeByCountback(ranked.filter(isPlaced)).map((row) => ({ ...row, position: positionText(row.prize) })),
    ...ranked.filter((row) => !isPlaced(row)).map((row) => ({ ...row, position: null, prize: null })),
  ];
}

/** Matches have no countback, so teams that are level on points share a place. */
function onMatchPoints(rows, status) {
  const ranked = rankBoard(rows, (row) => -row.points);
  const prizeOf = ({ position }) =>
    position && { place: placeOf(position), decidedBy: null, shared: position.startsWith('T') };
  return status === 'finished' ? ranked.map((row) => ({ ...row, prize: prizeOf(row) })) : ranked;
}

/**
 * The one ranking behind every view of an event, on gross or net scores and for the field or one division. Once the
 * event is finished it is the prize order.
 */
export function boardView({ rows, status, format }, { net = false, division = null } = {}) {
  if (isMatchPlay({ format })) return onMatchPoints(rows, status);
  const field = rows.filter((row) => division === null || row.division === division);
  const ranked = rankBoard(net ? field.map(onNet) : field);
  return status === 'finished' ? inPrizeOrder(ranked) : withMoves(ranked, net);
}

/** "Net · Division A". A game with only one score needs no word for it. */
export const viewTitle = (format, { net, division }) =>
  dotted([GAMES[format].grossAndNet && (net ? 'Net' : 'Gross'), division ? `Division ${division}` : 'Overall']);
