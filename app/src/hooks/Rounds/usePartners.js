import { ANONYMOUS_NAME } from '@golf-community/rules/round/roundActions';
import { useQuery } from '@tanstack/react-query';
import { fetchPartners } from '../../services/Rounds/rounds.api';
import useSession from '../Account/useSession';
import { useKeptRounds } from '../Scoring/useKeptRounds';
import { ROUND_KEYS } from './useRounds';

/** The golfer's regular guests as `{ guestName, declaredIndex }`, latest first, with those of unsent rounds. */
export default function usePartners() {
  const { user } = useSession();
  const served = useQuery({ queryKey: ROUND_KEYS.partners, queryFn: fetchPartners }).data?.items ?? [];
  const onPhone = useKeptRounds()
    .cards.filter((card) => card.ownerId === user.id && !card.tournamentId)
    .flatMap((card) => card.players.map((player) => ({ ...player, lastPlayedAt: card.startedAt })))
    .filter(({ guestName, shown }) => shown && guestName && guestName !== ANONYMOUS_NAME);
  const keyOf = ({ guestName }) => guestName.toLowerCase();

  return [...onPhone, ...served]
    .sort((a, b) => Date.parse(b.lastPlayedAt) - Date.parse(a.lastPlayedAt))
    .filter((partner, at, all) => all.findIndex((other) => keyOf(other) === keyOf(partner)) === at)
    .map(({ guestName, declaredIndex }) => ({ guestName, declaredIndex }));
}
