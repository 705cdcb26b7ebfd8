import { authenticateByEmail } from '../services/account.api';
import useSignIn from './useSignIn';

export default function useEmailSignIn() {
  return useSignIn(authenticateByEmail);
}
