import { sum } from '@golf-community/rules/common/arithmetic';
import { formatHandicap } from '@golf-community/rules/common/format';
import { ROUNDS_FOR_AN_INDEX, ROUNDS_IN_RECORD } from '@golf-community/rules/handicap/handicap';
import { HOLES_FOR_AN_ESTIMATE } from '@golf-community/rules/handicap/whsEstimate';
import { formatDate } from '../Common/calendar.helper';
import { counted } from '../Common/wording.helper';

export const INDEX_NAMES = { club: 'Club index', app: 'App index', whs: 'WHS estimate' };

export const handicapAsTyped = (index) => (index == null ? '' : formatHandicap(index));

export const clubIndexAge = ({ clubIndexAt }) => `As you entered it on ${formatDate(clubIndexAt)}`;

/** A past score has only its day, which its `playedAt` gives in UTC. */
export const whenPlayed = ({ scoreId, playedAt }) => (scoreId ? playedAt.slice(0, 10) : playedAt);

/** A differential is a plain number, so one under the rating takes a minus sign where a handicap takes a plus. */
export const formatDifferential = (differential) => differential?.toFixed(1).replace('-', '−') ?? '—';

export function indexSource(rounds) {
  const counting = rounds.filter((round) => round.counts).length;
  const record = rounds.length === ROUNDS_IN_RECORD ? `last ${rounds.length}` : rounds.length;
  return `${counting === 1 ? 'The lowest' : `The average of the lowest ${counting}`} of your ${record} differentials`;
}

export const roundsToGo = (submitted) => `${counted(ROUNDS_FOR_AN_INDEX - submitted, 'more round')} for an index`;

export const holesToGo = ({ scores }) =>
  counted(HOLES_FOR_AN_ESTIMATE - sum(scores.map((score) => score.holes)), scores.length > 0 ? 'more hole' : 'hole');

export function indexMove({ indexBefore, indexAfter }) {
  if (indexAfter === null) return null;
  if (indexBefore === null) return `It gave you your first index, ${formatHandicap(indexAfter)}.`;
  if (indexBefore === indexAfter) return `Your index stayed at ${formatHandicap(indexAfter)}.`;
  return `Your index went from ${formatHandicap(indexBefore)} to ${formatHandicap(indexAfter)}.`;
}

export function standingOf({ counts, inLast20 }, index) {
  if (counts) return 'This round is one of the lowest, so it counts today.';
  if (index === null) return `This round is in your record. Your index appears after ${ROUNDS_FOR_AN_INDEX} rounds.`;
  return inLast20
    ? 'This round is in your record, but does not count today.'
    : 'This round has dropped out of your last 20.';
}
