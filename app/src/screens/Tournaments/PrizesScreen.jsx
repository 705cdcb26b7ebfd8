import Awaiting from '../../components/Tournaments/Awaiting';
import PrizesPage from '../../components/Tournaments/Board/PrizesPage';
import useTournament from '../../hooks/Tournaments/useTournament';

export default function PrizesScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  return (
    <Awaiting title="Prizes" query={tournament}>
      {(event) => <PrizesPage event={event} isOrganiser={tournament.isOrganiser} />}
    </Awaiting>
  );
}
