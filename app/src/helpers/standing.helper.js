import { formatToPar } from '@golf-community/rules/format';
import { matchStanding } from '@golf-community/rules/games';
import { boardToPar, rankBoard } from '@golf-community/rules/leaderboard';
import { counted, shortName, sideName } from './cardText.helper';

/** Everyone in the round, on every card, best first. `figure` is what they are ranked on. */
export function boardRows(card, { net = false } = {}) {
  const rowOf = (player) => {
    const row = { id: player.id, name: player.name, thru: player.thru, player };
    if (card.skins) {
      const won = card.skins.won[player.id] ?? 0;
      return { ...row, toPar: -won, figure: counted(won, 'skin') };
    }
    const toPar = boardToPar(player, card.game, { net });
    const figure = card.game === 'stableford' ? counted(player.points ?? 0, 'pt') : formatToPar(toPar);
    return { ...row, toPar, figure, status: player.retired ? 'withdrawn' : undefined };
  };
  return rankBoard(card.players.map(rowOf));
}

function matchSummary(card) {
  const { leader, result, thru } = card.match;
  const standing = matchStanding(card.match, card.order.length);
  const sides = `${sideName(card, 'A')} v ${sideName(card, 'B')}`;
  if (result) return { headline: leader ? `${sideName(card, leader)} won ${result}` : 'Match halved', detail: sides };
  return {
    headline: leader ? `${sideName(card, leader)} ${standing}` : standing,
    detail: `${card.order.length - thru} to play`,
  };
}

function betterBallSummary(card) {
  const isStableford = card.game === 'stableford';
  const figure = (side) => (isStableford ? counted(side.points, 'pt') : formatToPar(side.netToPar));
  return {
    headline: card.sides.map((side) => `${sideName(card, side.side)} ${figure(side)}`).join(' · '),
    detail: `${isStableford ? 'Better ball' : 'Net better ball'}, thru ${Math.min(...card.sides.map((side) => side.thru))}`,
  };
}

function leadersText(card, rows, isOver) {
  const leaders = rows.filter((row) => row.position === rows[0].position);
  if (leaders.length > 2) return `${leaders.length} ${isOver ? 'tied' : 'share the lead'}`;
  const names = leaders.map((row) => shortName(row.player, card)).join(' & ');
  const [alone, together] = isOver ? ['won', 'tied'] : ['leads', 'lead'];
  return `${names} ${leaders.length === 1 ? alone : together}`;
}

function boardSummary(card) {
  const rows = boardRows(card);
  const hasLeader = card.skins ? Object.keys(card.skins.won).length > 0 : rows[0].position !== null;
  const isOver = card.status !== 'in_progress';
  const stake = card.skins && !isOver && `Next hole is worth ${counted(card.skins.nextHoleWorth, 'skin')}`;
  return {
    headline: hasLeader ? `${leadersText(card, rows, isOver)}, ${rows[0].figure}` : 'No leader yet',
    detail: stake || counted(rows.length, 'player'),
  };
}

/** The game in a line, as `{ headline, detail }`, or null where each golfer plays only their own ball. */
export function standingSummary(card) {
  if (card.match) return matchSummary(card);
  if (card.sides) return betterBallSummary(card);
  return card.mode === 'group' ? boardSummary(card) : null;
}
