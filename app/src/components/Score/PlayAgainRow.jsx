import { useNavigation } from '@react-navigation/native';
import { shortName } from '../../helpers/cardText.helper';
import { dotted } from '../../helpers/courseText.helper';
import { playersToRepeat } from '../../helpers/roundPlan.helper';
import { formatOf, namesText } from '../../helpers/roundText.helper';
import useSession from '../../hooks/useSession';
import { ListRow } from '../Common';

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
