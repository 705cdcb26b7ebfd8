import { scoreOn } from '@golf-community/rules/round/cardProgress';
import { isClosedTo, isSealedFrom, lockOn, mayScoreFor } from '@golf-community/rules/round/roundRights';
import useSession from '../../hooks/Account/useSession';
import { Stack } from '../Common';
import ClashChoice from './ClashChoice';
import HeldScore from './HeldScore';

/** One player's clashes and held scores, on hole `number` or on all. */
export default function PlayerQuestions({ card, player, number, disabled, style }) {
  const userId = useSession().user.id;
  const isAsked = (score) => number === undefined || score.number === number;
  const clashes = player.holes.filter((score) => score.clash && isAsked(score));
  // A whole card of a finished tournament has one notice for them all.
  const held = number === undefined && isClosedTo(card, userId) ? [] : player.held.filter(isAsked);
  if (clashes.length + held.length === 0 || !mayScoreFor(card, player, userId)) return null;
  const isOpen = (score) =>
    !isSealedFrom(player, userId) && lockOn(card, player, scoreOn(player, score.number), userId) === null;

  return (
    <Stack gap="sm" style={style}>
      {clashes.map((score) => (
        <ClashChoice
          key={score.number}
          card={card}
          player={player}
          score={score}
          maySettle={isOpen(score)}
          disabled={disabled}
        />
      ))}
      {held.map((write) => (
        <HeldScore
          key={write.writeId}
          card={card}
          player={player}
          write={write}
          maySettle={isOpen(write)}
          disabled={disabled}
        />
      ))}
    </Stack>
  );
}
