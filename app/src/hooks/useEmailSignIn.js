import { authenticateByEmail } from '../services/account.api';
import useAction from './useAction';
import useSession from './useSession';

export default function useEmailSignIn() {
  const { beginSession } = useSession();
  return useAction({ mutationFn: authenticateByEmail, onSuccess: beginSession, inlineRefusal: true, gcTime: 0 });
}
