import { useNavigation } from '@react-navigation/native';
import { dotted } from '../../../helpers/Courses/courseText.helper';
import { playersToRepeat } from '../../../helpers/Rounds/roundPlan.helper';
import { formatOf, namesText } from '../../../helpers/Rounds/roundText.helper';
import { shortName } from '../../../helpers/Scoring/cardText.helper';
import useSession from '../../../hooks/Account/useSession';
import { ListRow } from '../../Common';

export default function PlayAgainRow({ round }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { card } = round;
  const players = card ? playersToRepeat(card) : [];
  const others = players.filter(({ userId }) => userId !== user.id).map((player) => shortName(player, card));
  return (
    <ListRow
      icon="replay"
      tint="accent"
      title="Play again"
      subtitle={dotted([round.courseName, formatOf(round), others.length && `with ${namesText(others)}`])}
      onPress={() => navigation.navigate('NewRound', { repeatId: round.id })}
    />
  );
}
