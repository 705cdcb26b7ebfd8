import { KEPT_ROUND_KEYS } from '../../constants/outbox.constants';
import { TOURNAMENT_KEYS } from '../../constants/tournaments.constants';
import { TOURNAMENT_WRITES } from '../../services/Tournaments/tournaments.api';
import useAction from '../Common/useAction';
import useScorekeeper from '../Scoring/useScorekeeper';

/** One of `TOURNAMENT_WRITES`. Scores waiting on this phone go first, so that a finish does not lock them out. */
export default function useTournamentWrite(write, tournamentId, options) {
  const { outbox } = useScorekeeper();
  return useAction({
    mutationFn: (input) => outbox.flush().then(() => TOURNAMENT_WRITES[write](tournamentId, input)),
    invalidates: [TOURNAMENT_KEYS.all, KEPT_ROUND_KEYS.all],
    ...options,
  });
}
