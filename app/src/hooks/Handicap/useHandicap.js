import { useQuery } from '@tanstack/react-query';
import {
  fetchHandicap,
  fetchPeers,
  fetchProgress,
  fetchWhsWorking,
  fetchWorking,
} from '../../services/Handicap/handicap.api';

export const HANDICAP_KEYS = {
  all: ['handicap'],
  whsWorking: (id) => ['handicap', 'whs', id],
  record: ['handicap', 'record'],
  working: (roundId) => ['handicap', 'working', roundId],
  progress: ['handicap', 'progress'],
  peers: ['handicap', 'peers'],
};

/** A record that an earlier release left on this phone has no `whs`. */
const withWhs = (record) => ({ whs: { index: record.whsEstimate?.index ?? null, scores: [], trend: [] }, ...record });

export function useHandicap() {
  return useQuery({ queryKey: HANDICAP_KEYS.record, queryFn: fetchHandicap, select: withWhs });
}

export function useRoundWorking(roundId) {
  return useQuery({ queryKey: HANDICAP_KEYS.working(roundId), queryFn: () => fetchWorking(roundId) });
}

export function useWhsWorking(id) {
  return useQuery({ queryKey: HANDICAP_KEYS.whsWorking(id), queryFn: () => fetchWhsWorking(id) });
}

export function usePeers() {
  return useQuery({ queryKey: HANDICAP_KEYS.peers, queryFn: fetchPeers });
}

export function useProgress() {
  return useQuery({ queryKey: HANDICAP_KEYS.progress, queryFn: fetchProgress });
}
