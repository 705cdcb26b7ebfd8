import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { counted, namesText } from '../../helpers/Common/wording.helper';
import { useTournamentView } from '../../hooks/Tournaments/useTournaments';
import { Button, Notice } from '../Common';

/** Tells the organiser of clashes and held scores wherever they are. Draws nothing when there are none. */
export default function LateScoresNotice({ tournamentId }) {
  const navigation = useNavigation();
  const disputes = useTournamentView('review', tournamentId).data?.disputes ?? [];
  if (disputes.length === 0) return null;
  const names = namesText([...new Set(disputes.map(({ name }) => name))]);
  return (
    <Notice
      tint="warning"
      message={`${counted(disputes.length, 'hole')} to settle for ${names}: a clash, or a score that is held.`}
    >
      <Button
        compact
        kind="secondary"
        label="Look at them"
        onPress={() => navigation.navigate(ROUTES.CHECK_CARDS, { tournamentId })}
      />
    </Notice>
  );
}
