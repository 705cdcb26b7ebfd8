import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import SessionContext from '../context/Session.context';
import { showToast } from '../helpers/Common/toast.helper';
import { ACCOUNT_KEYS, fetchMe, revokeSession } from '../services/Account/account.api';
import { handOnVisit, openInheritedPasses } from '../services/Account/passes.service';
import {
  eraseAccountData,
  eraseCopies,
  eraseSession,
  readSession,
  saveSession,
  saveUser,
} from '../services/Account/session.service';
import { watchToken } from '../services/Account/token.service';
import { handCacheTo, queryClient, restoreCache } from '../services/Common/cache.service';
import { watchConnection } from '../services/Common/connection.service';
import { authorise } from '../services/Common/http.service';
import { restorePreferences } from '../services/Common/preferences.service';

export default function SessionProvider({ children }) {
  // Undefined while the phone's storage is read, and null for a guest.
  const [account, setAccount] = useState();

  const endSession = useCallback(() => {
    authorise(null);
    setAccount(null);
    return eraseSession();
  }, []);

  const adopt = useCallback(
    ({ token, user }) => {
      const onRefused = async ({ code, message }) => {
        const isDeleted = code === 'account_deleted';
        showToast(isDeleted ? message : 'Please sign in again. Your scores are safe.');
        await endSession();
        await (isDeleted ? eraseAccountData(user.id) : eraseCopies(user.id));
      };
      // A visitor stays who they are, to keep their unsent holes. Their wrong password is a 401 too.
      const onVisitorRefused = ({ code }) => {
        if (code === 'pass_ended')
          setAccount((shown) => (shown?.id !== user.id || shown.hasEnded ? shown : { ...shown, hasEnded: true }));
      };
      authorise({ token, onRefused: user.isVisitor ? onVisitorRefused : onRefused });
    },
    [endSession],
  );

  useEffect(() => {
    readSession().then(async (stored) => {
      if (stored) adopt(stored);
      await Promise.allSettled([restoreCache(stored?.user.id ?? null), restorePreferences()]);
      setAccount(stored?.user ?? null);
    });
    return watchConnection();
  }, [adopt]);

  useEffect(() => {
    if (account) saveUser(account);
    // Only now have the members' screens unmounted, so emptying the cache does not make them ask again.
    if (account === null || account?.hasEnded) handCacheTo(null);
  }, [account]);

  useEffect(
    () =>
      watchToken(() => {
        authorise(null);
        setAccount(null);
        if (account) eraseCopies(account.id);
      }),
    [account],
  );

  useQuery({
    queryKey: ACCOUNT_KEYS.me,
    queryFn: async ({ signal }) => {
      const fresh = await fetchMe();
      if (!signal.aborted) setAccount((shown) => (shown?.id === fresh.id ? fresh : shown));
      return fresh;
    },
    enabled: Boolean(account) && !account.isVisitor,
    meta: { persist: false },
  });

  const actions = useMemo(
    () => ({
      endSession,
      async beginSession(session) {
        const earlier = (await readSession())?.user;
        if (earlier?.isVisitor) await handOnVisit(earlier.id, session.user.id);
        await saveSession(session);
        adopt(session);
        await openInheritedPasses(session.user.id);
        handCacheTo(session.user.id);
        setAccount(session.user);
        if (earlier?.isVisitor) await eraseAccountData(earlier.id);
      },
      signOut() {
        // With no signal the token is still forgotten here, and lapses on the server.
        revokeSession().catch(() => {});
        return endSession();
      },
      patchUser(changes) {
        // An answer already on its way is older than this change.
        queryClient.cancelQueries({ queryKey: ACCOUNT_KEYS.me });
        setAccount((shown) => shown && { ...shown, ...changes });
      },
    }),
    [adopt, endSession],
  );

  const session = useMemo(() => {
    const user = account?.displayName ? account : null;
    const visitor = account?.isVisitor ? account : null;
    return { ...actions, user, visitor, actorId: account?.id, needsProfile: Boolean(account) && !user && !visitor };
  }, [account, actions]);

  return account === undefined ? null : <SessionContext value={session}>{children}</SessionContext>;
}
