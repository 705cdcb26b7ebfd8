import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { showToast } from '../../helpers/Common/toast.helper';
import { counted } from '../../helpers/Common/wording.helper';
import { countHoles, sortOutbox } from '../../helpers/Scoring/outbox.helper';
import { cacheDelivered } from '../../services/Courses/deliveredCourses.service';
import useSession from '../Account/useSession';
import useOnline from '../Common/useOnline';
import { KEPT_ROUND_KEYS } from './useKeptRounds';
import useScorekeeper from './useScorekeeper';
import useStoreInView from './useStoreInView';

const UPDATE_TO_SEND = 'A newer version of the app left unsent scores on this phone. Update it to send them.';

/** What this phone has yet to send: `entries`, split into `waiting` and `parked`. */
export function useOutbox() {
  const { outbox } = useScorekeeper();
  const entries = useStoreInView(outbox.entries.subscribe, outbox.entries.get);
  return useMemo(() => {
    const { waiting, parked } = sortOutbox(entries);
    return {
      entries,
      waiting,
      parked,
      retry: outbox.retry,
      discard: outbox.discard,
      handOver: outbox.handOver,
    };
  }, [entries, outbox]);
}

/** A scoring page's `offlineNote` and `warning`. While saves get through they never change, so a save redraws no frame. */
export function useSendingNotes() {
  const { entries, isStalled } = useScorekeeper().outbox;
  const hasFailed = useStoreInView(isStalled.subscribe, isStalled.get);
  const isFlowing = useOnline() && !hasFailed;
  const holes = useStoreInView(entries.subscribe, () =>
    isFlowing ? 0 : countHoles(sortOutbox(entries.get()).waiting),
  );
  if (holes === 0) return { offlineNote: 'Scores are kept on this phone' };
  const waiting = `${counted(holes, 'hole')} waiting to send`;
  return { offlineNote: waiting, warning: `Server trouble. ${waiting}` };
}

/** Sends the outbox while its golfer is signed in, and keeps the screens in step with what the server then has. */
export function useOutboxSync() {
  const keeper = useScorekeeper();
  const queryClient = useQueryClient();
  const { patchUser } = useSession();
  const online = useOnline();

  useEffect(() => {
    keeper.loading.then(() => keeper.needsUpdate() && showToast(UPDATE_TO_SEND));
  }, [keeper]);

  useEffect(() => {
    if (!online) return;
    let isCurrent = true;
    keeper.loading.then(async () => {
      if (!isCurrent) return;
      await keeper.outbox.start();
      // Another phone may have finished or deleted a round that is still in play here.
      const inPlay = keeper.cards().filter((card) => card.status === 'in_progress');
      if (isCurrent) await Promise.allSettled(inPlay.map((card) => keeper.refresh(card.id)));
    });
    return () => {
      isCurrent = false;
      keeper.outbox.stop();
    };
  }, [keeper, online]);

  useEffect(() => {
    let changedMoreThanScores = false;
    return keeper.delivered.subscribe(() => {
      const { entry, answer } = keeper.delivered.get();
      cacheDelivered({ entry, answer });
      if (answer.handicapIndex !== undefined) patchUser({ handicapIndex: answer.handicapIndex });
      // Its player may have left this card, which then has nowhere to show it.
      if (answer.held?.length > 0) showToast(`A score on hole ${entry.number} is held, and does not count yet.`);
      const isScoreInPlay = entry.type === 'score' && keeper.cardOf(entry.roundId)?.status === 'in_progress';
      changedMoreThanScores ||= !isScoreInPlay && entry.type !== 'markHole';

      const isLastWaiting = sortOutbox(keeper.outbox.entries.get()).waiting.length === 1;
      if (!isLastWaiting && ['score', 'markHole'].includes(entry.type)) return;
      queryClient.invalidateQueries(changedMoreThanScores ? undefined : { queryKey: KEPT_ROUND_KEYS.all });
      changedMoreThanScores = false;
    });
  }, [keeper, queryClient, patchUser]);
}
