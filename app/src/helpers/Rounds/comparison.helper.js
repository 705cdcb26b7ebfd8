import { formatToPar } from '@golf-community/rules/common/format';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { formatDay } from '../Common/calendar.helper';
import { dotted } from '../Common/wording.helper';
import { formatOf } from './roundText.helper';

// A contender is one line of one round, as a picker's option. The golfer's own line needs no `playerId`.

function contender(round, label, playerId, line) {
  const where = dotted([formatDay(round.startedAt), round.courseName]);
  const score = line.thru > 0 && line.toPar !== null && `${formatToPar(line.toPar)} thru ${line.thru}`;
  const { id: roundId, courseId } = round;
  return {
    value: playerId ?? roundId,
    label,
    hint: dotted([where, formatOf(round), score]),
    aliases: where,
    where,
    roundId,
    courseId,
    playerId,
  };
}

/** The card's own players, then other rounds at its course, then the rest; the golfer's before their friends'. */
export function contendersFor({ card, ownRounds, friendsRounds, userId }) {
  const isOther = (round) => round.id !== card.id;
  const own = ownRounds.filter(isOther).flatMap((round) => {
    const line = round.card ? lineOf(round.card, userId) : round.result;
    return line?.thru > 0 ? contender(round, 'You', null, line) : [];
  });
  const friends = friendsRounds
    .filter(isOther)
    .flatMap((round) =>
      round.players
        .filter((line) => line.userId && line.userId !== userId && line.thru > 0)
        .map((line) => contender(round, line.name, line.id, line)),
    );
  const isSameCourse = ({ courseId }) => Number(courseId === card.courseId);
  return [
    ...card.players.map((line) => contender(card, line.name, line.id, line)),
    ...[...own, ...friends].sort((a, b) => isSameCourse(b) - isSameCourse(a)),
  ];
}

export const lineOfContender = (card, { playerId }, userId) =>
  playerId ? card.players.find(({ id }) => id === playerId) : lineOf(card, userId);
