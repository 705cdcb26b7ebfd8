import { askProvider } from '../../helpers/Device/providerSignIn.helper';
import { authenticateByIdToken } from '../../services/Account/account.api';
import useSignIn from './useSignIn';

export default function useProviderSignIn() {
  return useSignIn(async (provider) => {
    const proof = await askProvider(provider);
    return proof && authenticateByIdToken(proof);
  });
}
