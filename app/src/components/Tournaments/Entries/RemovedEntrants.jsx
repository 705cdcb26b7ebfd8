import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { matchesTyped } from '../../../helpers/Common/textSearch.helper';
import { useRemovedEntries } from '../../../hooks/Tournaments/useTournaments';
import { ListRow } from '../../Common';

/** Ends the organiser's list of players. */
export default function RemovedEntrants({ tournamentId, searched }) {
  const navigation = useNavigation();
  return useRemovedEntries(tournamentId)
    .filter(({ name }) => matchesTyped(name, searched))
    .map(({ id, name }) => (
      <ListRow
        key={id}
        icon="account-off-outline"
        tint="neutral"
        title={name}
        subtitle="Removed"
        onPress={() => navigation.navigate(ROUTES.ENTRANT, { tournamentId, entryId: id })}
      />
    ));
}
