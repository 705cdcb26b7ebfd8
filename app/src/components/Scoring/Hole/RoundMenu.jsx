import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import useFinishCard from '../../../hooks/Scoring/useFinishCard';
import useHole from '../../../hooks/Scoring/useHole';
import { ListRow, RowGroup, Sheet } from '../../Common';
import ShowLineSwitch from '../../Rounds/ShowLineSwitch';

export default function RoundMenu({ entry, onClose }) {
  const { card, place, lead } = useHole();
  const navigation = useNavigation();
  const finish = useFinishCard(entry);
  const isEditable = !card.tournamentId;

  const closing = (then) => () => {
    onClose();
    then();
  };
  const open = (screen, params) => closing(() => navigation.navigate(screen, { roundId: card.id, ...params }));

  return (
    <Sheet title="This round" onClose={onClose}>
      <RowGroup>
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
        <ListRow
          icon="flag-checkered"
          title={card.mode === 'group' ? 'Finish this card' : 'Finish round'}
          subtitle="Then submit, share or delete it"
          onPress={closing(finish)}
        />
      </RowGroup>
      <ShowLineSwitch card={card} />
    </Sheet>
  );
}
