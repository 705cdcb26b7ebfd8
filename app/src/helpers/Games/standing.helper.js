import { formatToPar } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { matchStanding } from '@golf-community/rules/games/matchPlay';
import { playName } from '@golf-community/rules/games/offers';
import { onNet } from '@golf-community/rules/games/ranking';
import { rankRows } from '@golf-community/rules/games/results';
import { SIDES, withIds } from '@golf-community/rules/games/sides';
import { cardNumbersOf, scoreOn } from '@golf-community/rules/round/cardProgress';
import { counted, dotted, namesText } from '../Common/wording.helper';
import { holesText, nameIn, shortName } from '../Scoring/cardText.helper';

// Wording for any of a Card's `games`. It goes by what a result holds, never by which game it is.

const isOver = (card) => card.status !== 'in_progress';

export const isHeadToHead = ({ play, sides }) => play !== null && sides.length <= 2;

/** A team of more than two goes by its own name. */
export function sideName(card, playerIds) {
  const players = withIds(playerIds, card.players);
  if (players.length > 2 && players[0].team) return players[0].team;
  const playing = players.filter((player) => !player.retired);
  return (playing.length > 0 ? playing : players).map((player) => shortName(player, card)).join(' & ');
}

/** Points over different numbers of holes do not explain an order, so each gets the figure that it is ranked on. */
function withPace(rows) {
  const ranked = rows.filter((row) => row.position !== null && row.points !== null);
  if (new Set(ranked.map((row) => row.points + row.toPar)).size <= 1) return rows;
  return rows.map((row) => (row.position ? { ...row, figure: `${row.figure} (${formatToPar(row.toPar)})` } : row));
}

/** A result's rows, best first, each with its `players`, a `name` and its score as a `figure`. */
export function boardRows(card, { result = card.games[0], net = false } = {}) {
  const rows = (net ? result.rows.map(onNet) : result.rows).map((row) => {
    const players = withIds(row.playerIds, card.players);
    const name = result.play ? sideName(card, row.playerIds) : players[0].name;
    return { ...row, players, name, figure: GAMES[result.game].scoreText(row) };
  });
  const ranked = rankRows(result.game, rows);
  return isHeadToHead(result) || GAMES[result.game].field?.score ? ranked : withPace(ranked);
}

/** A call, one or two golfers by name, or more by their cards. */
function awaitedText(card, { playerIds, call }) {
  if (call) return call;
  const awaited = withIds(playerIds, card.players);
  if (awaited.length <= 2) return namesText(awaited.map((player) => shortName(player, card)));
  if (cardNumbersOf(card.players).length === 1) return counted(awaited.length, 'player');
  const cards = cardNumbersOf(awaited);
  return cards.length === 1 ? `card ${cards[0]}` : counted(cards.length, 'card');
}

/** Why a bet was not won or halved by holing out on every hole, or null. */
function shortfallText(card, result, { sides, numbers, up, thru }) {
  const played = numbers.filter((number) => result.holes.some((hole) => hole.number === number));
  const gaps = sides.map((ids) => {
    const blanks = played.filter((number) => !withIds(ids, card.players).some((player) => scoreOn(player, number)));
    return blanks.length > 0 && `No score for ${sideName(card, ids)} on ${holesText(blanks)}`;
  });
  const holesLeft = numbers.length - thru;
  return dotted([...gaps, holesLeft > 0 && up <= holesLeft && `Ended after ${counted(thru, 'hole')}`]) || null;
}

/** "Ana 2 up", "Ana won 3&2" or "Match halved". */
export function betText(card, bet, { named = true } = {}) {
  const leader = bet.leader && sideName(card, bet.sides[SIDES.indexOf(bet.leader)]);
  const halved = named ? `${bet.name} halved` : 'Halved';
  if (bet.result) return leader ? `${leader} won ${bet.result}` : halved;
  if (isOver(card)) return 'No result';
  const standing = matchStanding(bet, bet.numbers.length);
  return leader ? `${leader} ${standing}` : standing;
}

function betDetail(card, result, bet) {
  const { waitingFor, openHoles } = result;
  const sides = bet.sides.map((ids) => sideName(card, ids)).join(' v ');
  if (bet.result) return shortfallText(card, result, bet) ?? sides;
  if (isOver(card)) return sides;
  if (waitingFor) return `Hole ${waitingFor.number} waits for ${awaitedText(card, waitingFor)}`;
  if (!result.play) return sides;
  const toPlay = bet.numbers.length - bet.thru - openHoles.filter((hole) => bet.numbers.includes(hole.number)).length;
  return toPlay > 0 && `${toPlay} to play`;
}

/** Of several bets, the first that is under way. Null once they are all over, when the rows tell the result. */
function betSummary(card, result) {
  const { bets } = result;
  const open = isOver(card) ? [] : bets.filter((each) => !each.result);
  const bet = bets.length === 1 ? bets[0] : (open.find(({ thru }) => thru > 0) ?? open[0]);
  if (!bet) return null;
  const headline = bets.length === 1 ? betText(card, bet) : `${bet.name}: ${betText(card, bet)}`;
  return { headline, detail: betDetail(card, result, bet) };
}

function headToHeadSummary(card, result) {
  const ranked = boardRows(card, { result });
  if (ranked.length === 0) return null;
  const name = playName(result) ?? GAMES[result.game].name;
  const format = GAMES[result.game].grossAndNet ? `Net ${name.toLowerCase()}` : name;
  const rows = result.sides.flatMap(([id]) => ranked.find((row) => row.playerIds.includes(id)) ?? []);
  const sideText = (row) => `${row.name} ${row.figure}`;
  const [first, second] = isOver(card) ? ranked : [];
  if (!second || first.position === null) {
    const thru = Math.min(...rows.map((row) => row.thru));
    return { headline: dotted(rows.map(sideText)), detail: nextText(card, result) ?? `${format}, thru ${thru}` };
  }
  if (first.position === second.position) {
    return { headline: `Tied, ${first.figure}`, detail: dotted([format, `${rows[0].name} v ${rows[1].name}`]) };
  }
  const runnerUp = second.thru < first.thru ? `${sideText(second)} thru ${second.thru}` : sideText(second);
  return { headline: `${first.name} won, ${first.figure}`, detail: dotted([format, runnerUp]) };
}

function leadersText(card, rows) {
  const leaders = rows.filter((row) => row.position === rows[0].position);
  if (leaders.length > 2) return `${leaders.length} ${isOver(card) ? 'tied' : 'share the lead'}`;
  const names = leaders.map((row) => sideName(card, row.playerIds)).join(' & ');
  const [alone, together] = isOver(card) ? ['won', 'tied'] : ['leads', 'lead'];
  return `${names} ${leaders.length === 1 ? alone : together}`;
}

function carryText(card, { game, holes, nextHoleWorth, waitingFor }) {
  if (holes.at(-1)?.number === card.order.at(-1)) {
    return nextHoleWorth > 1
      ? `${GAMES[game].scoreText({ score: nextHoleWorth - 1 })} not won`
      : 'Every hole is played';
  }
  const worth = `worth ${GAMES[game].scoreText({ score: nextHoleWorth })}`;
  if (!waitingFor) return `Next hole is ${worth}`;
  return `Hole ${waitingFor.number}, ${worth}, waits for ${awaitedText(card, waitingFor)}`;
}

/** What the next hole is worth, or what a hole waits for, or null. */
function nextText(card, result) {
  const { nextHoleWorth, waitingFor, openHoles } = result;
  if (isOver(card)) return null;
  if (nextHoleWorth !== null) return carryText(card, result);
  if (!waitingFor || openHoles.some(({ number, call }) => number === waitingFor.number && !call)) return null;
  return `Hole ${waitingFor.number} waits for ${awaitedText(card, waitingFor)}`;
}

function boardSummary(card, result, net) {
  // A watcher is not given the rows that would show a stranger's handicap, and so cannot be told who leads.
  if (result.rows.length < result.sides.length) return null;
  const rows = boardRows(card, { result, net });
  const isUnderWay = GAMES[result.game].field || rows.some((row) => row.score !== 0);
  const hasLeader = isUnderWay && rows[0].position !== null;
  const nobody = isOver(card) ? 'No winner' : 'No leader yet';
  const leaders = hasLeader ? `${leadersText(card, rows)}, ${rows[0].figure}${net ? ' net' : ''}` : nobody;
  return {
    headline: GAMES[result.game].headline?.(result, nameIn(card)) ?? leaders,
    detail: nextText(card, result) ?? counted(result.sides.flat().length, 'player'),
  };
}

function gameSummary(card, result, net) {
  const ofBet = betSummary(card, result);
  if (ofBet) return ofBet;
  if (isHeadToHead(result)) return headToHeadSummary(card, result);
  const isOwnBallOnly = result.id === card.id && card.mode !== 'group' && GAMES[result.game].field && !result.stake;
  return isOwnBallOnly ? null : boardSummary(card, result, net);
}

/** A game that carries over, or that waits for a call, already says which hole it waits at. */
function doubtsText(card, { openHoles, disputedHoles, nextHoleWorth, waitingFor }) {
  const isSaid = nextHoleWorth !== null || (waitingFor?.call && !isOver(card));
  const open = isSaid ? [] : openHoles.map((hole) => hole.number);
  return dotted([
    open.length > 0 && (open.length === 1 ? `Hole ${open[0]} is open` : `${open.length} holes are open`),
    disputedHoles.length > 0 && `Scores differ on ${holesText(disputedHoles)}`,
  ]);
}

/** A result in a line, as `{ headline, detail }`, or null where each golfer plays only their own ball. */
export function standingSummary(card, { result = card.games[0], net = false } = {}) {
  const summary = gameSummary(card, result, net);
  if (!summary || !result.provisional) return summary;
  const isDecided = isOver(card) || (result.bets.length > 0 && result.bets.every((bet) => bet.result));
  return {
    headline: isDecided ? `${summary.headline} (provisional)` : summary.headline,
    detail: dotted([doubtsText(card, result), summary.detail]),
  };
}
