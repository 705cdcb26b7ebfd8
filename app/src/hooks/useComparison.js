import { lineOf } from '@golf-community/rules/roundRights';
import { useState } from 'react';
import { formatDay } from '../helpers/calendar.helper';
import { featuredLine } from '../helpers/featuredLine.helper';
import useKeptRounds from './useKeptRounds';
import useSession from './useSession';

const contender = (card, player, label) => ({ value: player.id, label, hint: card.courseName, card, player });

/** Two `contenders` to set side by side: the round's players, and the golfer's own other rounds on this phone. */
export default function useComparison(card, playerId) {
  const userId = useSession().user.id;
  const { cards } = useKeptRounds();
  const [leftId, setLeftId] = useState(playerId);
  const [rightId, setRightId] = useState(null);

  const isSameCourse = (other) => Number(other.courseId === card.courseId);
  const ownRounds = cards
    .filter((other) => other.id !== card.id && lineOf(other, userId)?.thru > 0)
    .sort((a, b) => isSameCourse(b) - isSameCourse(a));
  const contenders = [
    ...card.players.map((player) => contender(card, player, player.name)),
    ...ownRounds.map((other) => contender(other, lineOf(other, userId), `You, ${formatDay(other.startedAt)}`)),
  ];

  const featuredId = featuredLine(card, userId).id;
  const choose = (among, id) =>
    among.find(({ value }) => value === id) ?? among.find(({ value }) => value === featuredId) ?? among[0];
  const left = choose(contenders, leftId);
  const rivals = contenders.filter((other) => other !== left);
  return { contenders, rivals, left, right: choose(rivals, rightId), setLeftId, setRightId };
}
