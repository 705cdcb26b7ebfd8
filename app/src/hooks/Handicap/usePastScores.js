import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { ACCOUNT_KEYS } from '../../services/Account/account.api';
import {
  addTotal,
  deletePastScore,
  fetchPastScore,
  fetchPastScores,
  makeCardOfScore,
  replacePastScore,
} from '../../services/Handicap/handicap.api';
import useAction from '../Common/useAction';
import { usePagedQuery } from '../Common/usePagedQuery';
import { useDraftId } from '../Common/useSendOnce';
import { ROUND_KEYS } from '../Rounds/useRounds';
import { HANDICAP_KEYS } from './useHandicap';

const SCORE_KEYS = { list: [...HANDICAP_KEYS.all, 'scores'], one: (scoreId) => ['past-score', scoreId] };

const CHANGING_THE_RECORD = { invalidates: [HANDICAP_KEYS.all, ACCOUNT_KEYS.me, ROUND_KEYS.history] };

const noonOn = (date) => dayjs(date).hour(12).toISOString();

export function usePastScores() {
  return usePagedQuery({ queryKey: SCORE_KEYS.list, fetchPage: fetchPastScores });
}

/** It fills a form, so no earlier answer is kept to go stale. */
export function usePastScore(scoreId) {
  return useQuery({
    queryKey: SCORE_KEYS.one(scoreId),
    queryFn: () => fetchPastScore(scoreId),
    gcTime: 0,
    meta: { persist: false },
  });
}

/** `useRoundHistory`'s query with past scores among its rounds, each as `{ id, startedAt, pastScore }`. */
export function useWithPastScores(history) {
  const scores = usePastScores();
  const rows = scores.items.map((score) => ({ id: score.id, startedAt: noonOn(score.date), pastScore: score }));
  // The two lists page apart, so rows show only as far back as both have reached.
  const reach = (query, last) => (query.hasNextPage ? Date.parse(last.startedAt) : -Infinity);
  const [ofRounds, ofScores] = [reach(history, history.served.at(-1)), reach(scores, rows.at(-1))];
  const items = [...history.items, ...rows.filter((row) => !history.items.some(({ id }) => id === row.id))]
    .filter((item) => item.isUnsent || Date.parse(item.startedAt) >= Math.max(ofRounds, ofScores))
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  const refetch = () => Promise.all([history.refetch(), scores.refetch()]).then(([outcome]) => outcome);
  return { ...(ofScores > ofRounds || scores.isLoading ? scores : history), items, refetch };
}

export function useAddTotal() {
  const sendWithId = useDraftId();
  return useAction({ mutationFn: (total) => sendWithId(total, addTotal), ...CHANGING_THE_RECORD });
}

/** With a `card: { teeSetId, layout }`, the saved score then becomes a round. */
export function useSavePastScore(scoreId) {
  const save = ({ card, ...changes }) =>
    card
      ? makeCardOfScore(scoreId, changes, { ...card, startedAt: noonOn(changes.date) })
      : replacePastScore(scoreId, changes);
  return useAction({ mutationFn: save, ...CHANGING_THE_RECORD });
}

export function useDeletePastScore(scoreId) {
  return useAction({ mutationFn: () => deletePastScore(scoreId), ...CHANGING_THE_RECORD });
}
