import { belongsTo } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { finishLabel } from '../../../helpers/Scoring/cardText.helper';
import useSession from '../../../hooks/Account/useSession';
import { useDistancesSwitch, useLivePosition } from '../../../hooks/Courses/useLivePosition';
import useFinishCard from '../../../hooks/Scoring/useFinishCard';
import useHole from '../../../hooks/Scoring/useHole';
import { ListRow, RowGroup, Sheet, SwitchRow } from '../../Common';
import ShowLineSwitch from '../../Rounds/ShowLineSwitch';

function DistancesSwitch() {
  const [, setOn] = useDistancesSwitch();
  return (
    <SwitchRow
      label="Distances to the green"
      hint="Measured on this phone, which sends your position nowhere."
      value={useLivePosition().status !== 'off'}
      onChange={setOn}
    />
  );
}

export default function RoundMenu({ entry, onClose }) {
  const { card, place, lead } = useHole();
  const navigation = useNavigation();
  const finish = useFinishCard(entry);
  const userId = useSession().user.id;
  const isOwnRound = belongsTo(card, userId);
  const isEditable = isOwnRound && !card.tournamentId;

  const closing = (then) => () => {
    onClose();
    then();
  };
  const open = (screen, params) => closing(() => navigation.navigate(screen, { roundId: card.id, ...params }));

  return (
    <Sheet title="This round" onClose={onClose}>
      <RowGroup>
        {card.players.length > 1 && (
          <ListRow
            icon="cards-playing-outline"
            title="Games and stakes"
            subtitle={isOwnRound && 'Add, change or drop a side game'}
            onPress={open(ROUTES.ROUND_GAMES)}
          />
        )}
        {isEditable && (
          <ListRow
            icon="account-multiple-outline"
            title="Players and tees"
            subtitle="Who plays, and their handicap or tee"
            onPress={open(ROUTES.ROUND_PLAYERS, { card: place.cardNumber })}
          />
        )}
        {isEditable && (
          <ListRow
            icon="pencil-outline"
            title="Correct the card"
            subtitle="A par, stroke index or rating"
            onPress={open(ROUTES.ROUND_TEE, { teeSetId: lead.tee.id })}
          />
        )}
        {isEditable && card.ownerId === userId && (
          <ListRow
            icon="qrcode"
            title="Share by link"
            subtitle="To watch or score with no account"
            onPress={open(ROUTES.ROUND_LINK)}
          />
        )}
        <ListRow
          icon="flag-checkered"
          title={finishLabel(card)}
          subtitle={isOwnRound && 'Then submit, share or delete it'}
          onPress={closing(finish)}
        />
      </RowGroup>
      <ShowLineSwitch card={card} />
      {card.courseId && <DistancesSwitch />}
    </Sheet>
  );
}
