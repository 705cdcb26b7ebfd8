import { formatToPar } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { formatDay } from '../../helpers/Common/calendar.helper';
import { dotted, namesText } from '../../helpers/Common/wording.helper';
import { pickUpsText, pointsText } from '../../helpers/Scoring/cardText.helper';
import { ListRow } from '../Common';
import PlayerAvatar from './PlayerAvatar';
import RowTotal from './RowTotal';

export default function FriendsRoundRow({ round, dated }) {
  const navigation = useNavigation();
  const [{ thru, toPar, points, running }] = round.players;
  const names = round.players.map((player) => player.name);
  const onPoints = pointsText({ points }, round.game);
  const figure = onPoints ?? formatToPar(running?.toPar ?? toPar);
  const soFar = [`thru ${thru}`, !onPoints && pickUpsText(running?.pickUps)].filter(Boolean).join('\n');
  const unstarted = dated ? 'No score' : 'Teeing off';
  return (
    <ListRow
      leading={<PlayerAvatar player={round.players[0]} />}
      title={namesText(names, round.playerCount)}
      subtitle={dotted([dated && formatDay(round.startedAt), round.courseName])}
      trailing={<RowTotal figure={thru > 0 && figure} note={thru > 0 ? soFar : unstarted} />}
      onPress={() => navigation.navigate(ROUTES.LIVE_ROUND, { roundId: round.id })}
    />
  );
}
