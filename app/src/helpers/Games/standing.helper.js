import { formatToPar } from '@golf-community/rules/common/format';
import { matchStanding, SIDES } from '@golf-community/rules/games/games';
import { playersOn, rankInRound } from '@golf-community/rules/games/standings';
import { cardNumbersOf, scoreOn } from '@golf-community/rules/round/cardProgress';
import { boardToPar, rankBoard } from '@golf-community/rules/tournaments/leaderboard';
import { counted, dotted, namesText } from '../Common/wording.helper';
import { holesText, shortName, sideName } from '../Scoring/cardText.helper';

const isOver = (card) => card.status !== 'in_progress';

/** A line's or a side's totals as a row of a board. */
function scoreRow(card, totals, net) {
  const toPar = boardToPar(totals, card.game, { net });
  const figure = card.game === 'stableford' ? counted(totals.points ?? 0, 'pt') : formatToPar(toPar);
  return { thru: totals.thru, toPar, figure };
}

function skinsRow(card, { id, thru }) {
  const won = card.skins.won[id] ?? 0;
  return { thru, toPar: -won, figure: counted(won, 'skin') };
}

/** Points over different numbers of holes do not explain an order, so each gets its score against two a hole. */
function withPace(rows) {
  const ranked = rows.filter((row) => row.position !== null);
  if (new Set(ranked.map((row) => row.players[0].points + row.toPar)).size <= 1) return rows;
  return rows.map((row) => (row.position ? { ...row, figure: `${row.figure} (${formatToPar(row.toPar)})` } : row));
}

/** Everyone in the round, on every card, best first. `figure` is what they are ranked on. */
export function boardRows(card, { net = false } = {}) {
  const rows = card.players.map((player) => ({
    id: player.id,
    name: player.name,
    players: [player],
    ...(card.skins ? skinsRow(card, player) : scoreRow(card, player, net)),
  }));
  if (card.skins) return rankBoard(rows);
  const ranked = rankInRound(card, rows);
  return card.game === 'stableford' ? withPace(ranked) : ranked;
}

/** One or two golfers by name, and more by their cards. */
function awaitedText(card) {
  const awaited = card.players.filter((player) => card.waitingFor.playerIds.includes(player.id));
  if (awaited.length <= 2) return namesText(awaited.map((player) => shortName(player, card)));
  if (cardNumbersOf(card.players).length === 1) return counted(awaited.length, 'player');
  const cardNumbers = cardNumbersOf(awaited);
  return cardNumbers.length === 1 ? `card ${cardNumbers[0]}` : counted(cardNumbers.length, 'card');
}

/** Why a match was not won or halved by holing out on every hole, or null. */
function shortfallText(card) {
  const gaps = SIDES.map((side) => {
    const isBlank = (number) => !playersOn(side, card.players).some((player) => scoreOn(player, number));
    const blanks = card.matchHoles.map((hole) => hole.number).filter(isBlank);
    return blanks.length > 0 && `No score for ${sideName(card, side)} on ${holesText(blanks)}`;
  });
  const { up, thru } = card.match;
  const holesLeft = card.order.length - thru;
  return dotted([...gaps, holesLeft > 0 && up <= holesLeft && `Ended after ${counted(thru, 'hole')}`]) || null;
}

function matchSummary(card) {
  const { leader, result, thru } = card.match;
  const sides = `${sideName(card, 'A')} v ${sideName(card, 'B')}`;
  if (result) {
    const headline = leader ? `${sideName(card, leader)} won ${result}` : 'Match halved';
    return { headline, detail: shortfallText(card) ?? sides };
  }
  if (isOver(card)) return { headline: 'No result', detail: sides };
  const standing = matchStanding(card.match, card.order.length);
  const toPlay = card.order.length - thru - (card.openHoles?.length ?? 0);
  return {
    headline: leader ? `${sideName(card, leader)} ${standing}` : standing,
    detail: card.waitingFor
      ? `Hole ${card.waitingFor.number} waits for ${awaitedText(card)}`
      : toPlay > 0 && `${toPlay} to play`,
  };
}

function betterBallSummary(card) {
  const game = card.game === 'stableford' ? 'Better ball' : 'Net better ball';
  const rows = card.sides.map(({ side, ...totals }) => ({
    name: sideName(card, side),
    players: playersOn(side, card.players),
    ...scoreRow(card, totals, true),
  }));
  const sideText = (row) => `${row.name} ${row.figure}`;
  const [first, second] = isOver(card) ? rankInRound(card, rows) : [];
  if (!second || first.position === null) {
    return {
      headline: dotted(rows.map(sideText)),
      detail: `${game}, thru ${Math.min(...rows.map((row) => row.thru))}`,
    };
  }
  if (first.position === second.position) {
    return { headline: `Tied, ${first.figure}`, detail: dotted([game, `${rows[0].name} v ${rows[1].name}`]) };
  }
  const runnerUp = second.thru < first.thru ? `${sideText(second)} thru ${second.thru}` : sideText(second);
  return { headline: `${first.name} won, ${first.figure}`, detail: dotted([game, runnerUp]) };
}

function leadersText(card, rows) {
  const leaders = rows.filter((row) => row.position === rows[0].position);
  if (leaders.length > 2) return `${leaders.length} ${isOver(card) ? 'tied' : 'share the lead'}`;
  const names = leaders.map(({ players: [player] }) => shortName(player, card)).join(' & ');
  const [alone, together] = isOver(card) ? ['won', 'tied'] : ['leads', 'lead'];
  return `${names} ${leaders.length === 1 ? alone : together}`;
}

function stakeText(card) {
  const worth = `worth ${counted(card.skins.nextHoleWorth, 'skin')}`;
  if (!card.waitingFor) return `Next hole is ${worth}`;
  return `Hole ${card.waitingFor.number}, ${worth}, waits for ${awaitedText(card)}`;
}

function boardSummary(card, net) {
  const rows = boardRows(card, { net });
  const hasLeader = card.skins ? Object.keys(card.skins.won).length > 0 : rows[0].position !== null;
  const nobody = isOver(card) ? 'No winner' : 'No leader yet';
  return {
    headline: hasLeader ? `${leadersText(card, rows)}, ${rows[0].figure}${net ? ' net' : ''}` : nobody,
    detail: card.skins && !isOver(card) ? stakeText(card) : counted(rows.length, 'player'),
  };
}

function gameSummary(card, net) {
  if (card.match) return matchSummary(card);
  if (card.sides) return betterBallSummary(card);
  return card.mode === 'group' ? boardSummary(card, net) : null;
}

/** Skins already say which hole they wait at. */
function doubtsText({ openHoles, disputedHoles, skins }) {
  const open = skins ? [] : openHoles.map((hole) => hole.number);
  return dotted([
    open.length > 0 && (open.length === 1 ? `Hole ${open[0]} is open` : `${open.length} holes are open`),
    disputedHoles.length > 0 && `Scores differ on ${holesText(disputedHoles)}`,
  ]);
}

/** The game in a line, as `{ headline, detail }`, or null where each golfer plays only their own ball. */
export function standingSummary(card, { net = false } = {}) {
  const summary = gameSummary(card, net);
  if (!summary || !card.provisional) return summary;
  const isResult = isOver(card) || card.match?.result;
  return {
    headline: isResult ? `${summary.headline} (provisional)` : summary.headline,
    detail: dotted([doubtsText(card), summary.detail]),
  };
}
