import { useQuery } from '@tanstack/react-query';
import { ACCOUNT_KEYS, fetchSignInMethods } from '../../services/Account/account.api';
import useSession from './useSession';

export function useSignInMethods(options) {
  return useQuery({ queryKey: ACCOUNT_KEYS.signInMethods, queryFn: fetchSignInMethods, ...options });
}

/** The golfer's address, if it is unconfirmed and this server can mail them a code. */
export function useUnconfirmedAddress() {
  const { email, emailConfirmed } = useSession().user;
  const isUnconfirmed = Boolean(email) && !emailConfirmed;
  const hasMail = useSignInMethods({ enabled: isUnconfirmed }).data?.passwordReset === 'email';
  return isUnconfirmed && hasMail ? email : null;
}
