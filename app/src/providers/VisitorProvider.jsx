import { useMemo } from 'react';
import SessionContext from '../context/Session.context';
import useSession from '../hooks/Account/useSession';

/** Beneath this a visitor is the session's `user`, as `{ id, isVisitor }`. To the rest of the app they are a guest. */
export default function VisitorProvider({ children }) {
  const session = useSession();
  const value = useMemo(() => ({ ...session, user: session.user ?? session.visitor }), [session]);
  return (
    value.user && (
      <SessionContext key={value.user.id} value={value}>
        {children}
      </SessionContext>
    )
  );
}
