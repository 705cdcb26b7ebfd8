import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { answerClaim, claimLine, fetchClaims } from '../../services/Account/passes.api';
import useAction from '../Common/useAction';
import { KEPT_ROUND_KEYS } from '../Scoring/useKeptRounds';
import { TOURNAMENT_KEYS } from '../Tournaments/useTournaments';

const POLL_MS = 15_000;
const CLAIMS = ['claims'];
const invalidates = [CLAIMS, TOURNAMENT_KEYS.all, KEPT_ROUND_KEYS.all];

/** The claims that wait for this golfer to answer, or their own. */
export function useClaims(shared) {
  const query = useQuery({
    queryKey: [...CLAIMS, shared],
    queryFn: () => fetchClaims(shared),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });
  return query.data?.items ?? [];
}

export function useClaimLine(shared) {
  return useAction({ mutationFn: (lineId) => claimLine(shared, lineId), invalidates });
}

export function useAnswerClaim(shared) {
  return useAction({ mutationFn: (claim) => answerClaim(shared, claim), invalidates });
}
