import useAction from '../Common/useAction';
import useSession from './useSession';

/** `authenticate` resolves to a session, or to null if the golfer backed out. What was typed is not kept in the cache. */
export default function useSignIn(authenticate) {
  const { beginSession } = useSession();
  return useAction({
    mutationFn: authenticate,
    onSuccess: (session) => session && beginSession(session),
    inlineRefusal: true,
    gcTime: 0,
  });
}
