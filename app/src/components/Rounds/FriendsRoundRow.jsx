import { formatToPar } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import { formatDay } from '../../helpers/Common/calendar.helper';
import { dotted } from '../../helpers/Courses/courseText.helper';
import { namesText } from '../../helpers/Rounds/roundText.helper';
import { ListRow } from '../Common';
import PlayerAvatar from './PlayerAvatar';
import RowTotal from './RowTotal';

export default function FriendsRoundRow({ round, dated }) {
  const navigation = useNavigation();
  const [{ thru, toPar, points }] = round.players;
  const names = round.players.map((player) => player.name);
  const figure = round.game === 'stableford' && points !== null ? `${points} pts` : formatToPar(toPar);
  const unstarted = dated ? 'No score' : 'Teeing off';
  return (
    <ListRow
      leading={<PlayerAvatar player={round.players[0]} />}
      title={namesText(names, round.playerCount)}
      subtitle={dotted([dated && formatDay(round.startedAt), round.courseName])}
      trailing={<RowTotal figure={thru > 0 && figure} note={thru > 0 ? `thru ${thru}` : unstarted} />}
      onPress={() => navigation.navigate('LiveRound', { roundId: round.id })}
    />
  );
}
