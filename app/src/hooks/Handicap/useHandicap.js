import { useQuery } from '@tanstack/react-query';
import { fetchHandicap, fetchPeers, fetchProgress, fetchWorking } from '../../services/Handicap/handicap.api';

const HANDICAP_KEYS = {
  record: ['handicap', 'record'],
  working: (roundId) => ['handicap', 'working', roundId],
  progress: ['handicap', 'progress'],
  peers: ['handicap', 'peers'],
};

export function useHandicap() {
  return useQuery({ queryKey: HANDICAP_KEYS.record, queryFn: fetchHandicap });
}

export function useRoundWorking(roundId) {
  return useQuery({ queryKey: HANDICAP_KEYS.working(roundId), queryFn: () => fetchWorking(roundId) });
}

export function usePeers() {
  return useQuery({ queryKey: HANDICAP_KEYS.peers, queryFn: fetchPeers });
}

export function useProgress() {
  return useQuery({ queryKey: HANDICAP_KEYS.progress, queryFn: fetchProgress });
}
