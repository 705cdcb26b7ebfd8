import { useMutation, useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useSyncExternalStore } from 'react';
import { createPass, endPasses } from '../../services/Account/passes.api';
import { openInheritedPasses, openPass, passesOf } from '../../services/Account/passes.service';
import { preferences } from '../../services/Common/preferences.service';
import useAction from '../Common/useAction';
import useOnline from '../Common/useOnline';
import useSession from './useSession';

const RECENT_DAYS = 14;

/** The passes that this visitor or account has opened on this phone. */
export function useHeldPasses() {
  const { actorId } = useSession();
  return useSyncExternalStore(preferences.subscribe, () => passesOf(actorId));
}

export const useRecentPasses = () =>
  useHeldPasses().filter(({ openedAt }) => dayjs().diff(openedAt, 'day') < RECENT_DAYS);

/** Opens a link's pass, and reads like a query whose `data` is that pass. */
export function useOpenedPass(secret) {
  const session = useSession();
  const online = useOnline();
  const { mutate, data, error, isError, isIdle } = useMutation({ mutationFn: () => openPass(secret, session) });
  // A 401 has just ended a lapsed session, and the link will now open without one.
  const isDue = isIdle || (online && (error?.kind === 'offline' || error?.status === 401));
  useEffect(() => {
    if (isDue) mutate();
  }, [isDue, mutate]);
  return { data, error, isError, refetch: mutate };
}

/** Finishes handing a visitor's passes to their account, if signing in could not. */
export function useInheritedPassesOpened() {
  const { actorId } = useSession();
  const online = useOnline();
  useEffect(() => {
    if (online) openInheritedPasses(actorId);
  }, [actorId, online]);
}

/** A query that makes one pass, which stays the same for as long as it is shown. */
export function useNewPass(shared, job) {
  return useQuery({
    queryKey: ['passes', shared, job],
    queryFn: () => createPass(shared, job),
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
}

/** `mutate(job)` ends every pass for that job, and with `{}` all of the subject's. */
export function useEndPasses(shared) {
  return useAction({ mutationFn: (job) => endPasses(shared, job) });
}
