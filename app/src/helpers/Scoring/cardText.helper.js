import { formatToPar, namedHoles } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { ballsOn } from '@golf-community/rules/games/setup';
import { cardNumbersOf } from '@golf-community/rules/round/cardProgress';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { counted, dotted } from '../Common/wording.helper';
import { formatLength } from '../Courses/courseText.helper';

const SCORE_NAMES = { '-3': 'albatross', '-2': 'eagle', '-1': 'birdie', 0: 'par', 1: 'bogey', 2: 'double bogey' };

/** First names, unless two players in the round share one. */
export function shortName(player, card) {
  if (player.memberIds) return player.name;
  const firstName = ({ name }) => name.split(' ')[0];
  const isShared = card.players.some((other) => other.id !== player.id && firstName(other) === firstName(player));
  return isShared ? player.name : firstName(player);
}

/** The `nameOf(playerId)` that the rules word games with. */
export const nameIn = (card) => (playerId) => {
  const player = card.players.find(({ id }) => id === playerId);
  return player ? shortName(player, card) : 'Someone';
};

/** A line for each ball. A side that plays one is its first player's line under the side's name, with `memberIds`. */
export const ballLines = (card, players = card.players) =>
  ballsOn(card, players).map((side) => {
    if (side.length === 1) return side[0];
    const name = side.map((player) => shortName(player, card)).join(' & ');
    return { ...(side.find((player) => !player.retired) ?? side[0]), name, memberIds: side.map(({ id }) => id) };
  });

function scoreName(strokes, par) {
  if (strokes === 1) return 'hole in one';
  return SCORE_NAMES[strokes - par] ?? `${strokes - par} over`;
}

export function spokenScore(score, received) {
  const strokes = score && (score.pickedUp ? 'picked up' : `${score.strokes}, ${scoreName(score.strokes, score.par)}`);
  return [strokes ?? 'no score', score?.clash && 'in dispute', receivedText(received)].filter(Boolean).join(', ');
}

export function receivedText(received) {
  if (!received) return null;
  return `${received > 0 ? 'gets' : 'gives'} ${counted(Math.abs(received), 'stroke')}`;
}

/** "41 (+5)". A pick-up leaves no gross total. */
export function strokesText({ thru, gross, toPar }) {
  if (thru === 0) return 'No score';
  return gross === null ? 'No total' : `${gross} (${formatToPar(toPar)})`;
}

/** "36 pts", or in `long` "36 points". Null unless the game is played for points and the line has them. */
export const pointsText = ({ points }, game, form = 'short') =>
  points === null ? null : (GAMES[game].points?.[form](points) ?? null);

/** The strokes, with the points in a game that is played for them. */
export function totalText(line, game) {
  const points = line.thru > 0 && pointsText(line, game);
  return points ? dotted([line.gross !== null && strokesText(line), points]) : strokesText(line);
}

export const pickUpsText = (pickUps) => (pickUps > 0 ? counted(pickUps, 'pick-up') : null);

export const holesText = (numbers) => (numbers.length > 4 ? counted(numbers.length, 'hole') : namedHoles(numbers));

export function strokesEntered({ strokes, cleared }) {
  if (cleared) return 'No score';
  return strokes == null ? 'Pick-up' : String(strokes);
}

export function authorName(card, authorId, userId) {
  if (authorId === userId) return 'you';
  return card.authors[authorId] ?? lineOf(card, authorId ?? undefined)?.name ?? 'another scorer';
}

export const holeFacts = (hole, unit) =>
  dotted([`Par ${hole.par}`, formatLength(hole[unit], unit), hole.strokeIndex && `SI ${hole.strokeIndex}`]);

/** A nine that is played twice has one page for both loops. */
export const guideNumberOf = ({ layout }, number) => (layout === 'twice' && number > 9 ? number - 9 : number);

export const finishLabel = (card) => (cardNumbersOf(card.players).length > 1 ? 'Finish this card' : 'Finish round');
