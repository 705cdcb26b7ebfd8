import { authenticateByEmail } from '../../services/Account/account.api';
import useSignIn from './useSignIn';

export default function useEmailSignIn() {
  return useSignIn(authenticateByEmail);
}
