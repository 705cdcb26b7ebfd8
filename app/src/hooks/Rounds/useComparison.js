import { useState } from 'react';
import { contendersFor, lineOfContender } from '../../helpers/Rounds/comparison.helper';
import { featuredLine } from '../../helpers/Rounds/featuredLine.helper';
import useSession from '../Account/useSession';
import { useRound } from '../Scoring/useKeptRounds';
import { useCircleRounds, useRoundHistory } from './useRounds';

/** A contender's `round` as a query, and their `player` once it has come. */
function useSide(contender, userId) {
  const round = useRound(contender.roundId);
  return { contender, round, player: round.data && lineOfContender(round.data, contender, userId) };
}

/** Two sides to compare, from this round's players, the golfer's other rounds, and their friends' latest. */
export default function useComparison(card, playerId) {
  const userId = useSession().user.id;
  const history = useRoundHistory();
  const circle = useCircleRounds();
  const [leftId, setLeftId] = useState(playerId);
  const [rightId, setRightId] = useState(null);

  const featuredId = featuredLine(card, userId).id;
  const choose = (among, id) =>
    among.find(({ value }) => value === id) ?? among.find(({ value }) => value === featuredId) ?? among[0];
  const contenders = contendersFor({ card, ownRounds: history.items, friendsRounds: circle.items, userId });
  const left = useSide(choose(contenders, leftId), userId);
  const rivals = contenders.filter((other) => other !== left.contender);
  const right = useSide(choose(rivals, rightId) ?? left.contender, userId);

  return { contenders, rivals, left, right, setLeftId, setRightId, isLoading: circle.isLoading || !history.isSettled };
}
