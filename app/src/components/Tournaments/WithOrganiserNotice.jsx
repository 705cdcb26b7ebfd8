import { namedHoles } from '@golf-community/rules/common/format';
import { isClosedTo, takesPart } from '@golf-community/rules/round/roundRights';
import useSession from '../../hooks/Account/useSession';
import { Notice } from '../Common';

/** One notice for all that is held for these players after the finish, since their flight can do nothing about it. */
export default function WithOrganiserNotice({ card, players }) {
  const userId = useSession().user.id;
  const numbers = new Set(players.flatMap((player) => player.held.map((write) => write.number)));
  if (numbers.size === 0 || !isClosedTo(card, userId) || !takesPart(card, userId)) return null;
  const holes = namedHoles([...numbers].sort((a, b) => a - b));
  return (
    <Notice
      icon="lock-outline"
      message={`Scores for ${holes} came late and do not count yet. The organiser has them, and can accept them.`}
    />
  );
}
