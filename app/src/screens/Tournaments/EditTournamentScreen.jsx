import Awaiting from '../../components/Tournaments/Awaiting';
import EditTournamentPage from '../../components/Tournaments/EditTournamentPage';
import useTournament from '../../hooks/Tournaments/useTournament';

export default function EditTournamentScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  return (
    <Awaiting title="Edit tournament" query={tournament}>
      {(event) => <EditTournamentPage event={event} />}
    </Awaiting>
  );
}
