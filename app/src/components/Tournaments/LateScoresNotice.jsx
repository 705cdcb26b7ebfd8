import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { counted } from '../../helpers/Common/wording.helper';
import { useTournamentView } from '../../hooks/Tournaments/useTournaments';
import { Button, Notice } from '../Common';

/** Tells the organiser of clashes and held scores wherever they are. Draws nothing when there are none. */
export default function LateScoresNotice({ tournamentId }) {
  const navigation = useNavigation();
  const count = useTournamentView('review', tournamentId).data?.disputes.length;
  if (!count) return null;
  return (
    <Notice tint="warning" message={`${counted(count, 'hole')} to settle: a clash, or a score that is held.`}>
      <Button
        compact
        kind="secondary"
        label="Look at them"
        onPress={() => navigation.navigate(ROUTES.CHECK_CARDS, { tournamentId })}
      />
    </Notice>
  );
}
