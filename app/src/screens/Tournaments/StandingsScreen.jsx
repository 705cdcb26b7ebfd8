import { IconButton } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import StandingsPage from '../../components/Tournaments/Series/StandingsPage';
import { ROUTES } from '../../constants/routes.constants';
import { useSeries, useStandings } from '../../hooks/Tournaments/useSeries';

export default function StandingsScreen({ route, navigation }) {
  const { seriesId } = route.params;
  const standings = useStandings(seriesId);
  const { ownMember } = useSeries(seriesId);
  const television = (
    <IconButton
      icon="television"
      label="Clubhouse screen"
      onPress={() => navigation.navigate(ROUTES.SERIES_BIG_SCREEN, { seriesId })}
    />
  );
  return (
    <Awaiting title="Standings" query={standings}>
      {(board) => (
        <StandingsPage board={board} staleSince={standings.staleSince} ownId={ownMember?.id} action={television} />
      )}
    </Awaiting>
  );
}
