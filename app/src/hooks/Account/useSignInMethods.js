import { useQuery } from '@tanstack/react-query';
import { ACCOUNT_KEYS } from '../../constants/account.constants';
import { fetchSignInMethods } from '../../services/Account/account.api';

export default function useSignInMethods(options) {
  return useQuery({ queryKey: ACCOUNT_KEYS.signInMethods, queryFn: fetchSignInMethods, ...options });
}
