import { useNavigation } from '@react-navigation/native';
import { showFailure } from '../../helpers/Common/toast.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { askProvider } from '../../helpers/Device/providerSignIn.helper';
import { deleteMe } from '../../services/Account/account.api';
import { eraseAccountData } from '../../services/Account/session.service';
import useAction from '../Common/useAction';
import useSession from './useSession';

const QUESTION = {
  title: 'Delete your account?',
  message:
    'Your profile, rounds, handicap, posts and reviews go for good, and your bookings are cancelled. Cards you shared keep your scores under no name.',
  confirmLabel: 'Delete for good',
  destructive: true,
};

async function proveAndDelete({ provider, ...typed } = {}) {
  const proof = provider ? await askProvider(provider, { afresh: true }) : typed;
  return proof && deleteMe(proof);
}

/**
 * `ask()` confirms first, and leads on if the server wants proof, which `mutate` takes as `{ password }` or
 * `{ provider }`. `onLeaving` runs once the server has deleted the account, before the session ends.
 */
export default function useDeleteAccount(onLeaving) {
  const navigation = useNavigation();
  const { user, endSession } = useSession();
  const deletion = useAction({
    mutationFn: proveAndDelete,
    inlineRefusal: true,
    gcTime: 0,
    async onSuccess(deleted) {
      if (!deleted) return;
      onLeaving();
      await endSession();
      await eraseAccountData(user.id);
    },
  });
  const onError = (error) =>
    error.code === 'proof_needed' ? navigation.navigate('ProveAndDelete') : showFailure(error);
  return { ...deletion, ask: async () => (await confirm(QUESTION)) && deletion.mutate(undefined, { onError }) };
}
