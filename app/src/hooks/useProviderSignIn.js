import { askProvider } from '../helpers/providerSignIn.helper';
import { authenticateByIdToken } from '../services/account.api';
import useSignIn from './useSignIn';

export default function useProviderSignIn() {
  return useSignIn(async (provider) => {
    const proof = await askProvider(provider);
    return proof && authenticateByIdToken(proof);
  });
}
