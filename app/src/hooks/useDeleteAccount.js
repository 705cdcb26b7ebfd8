import { confirm } from '../helpers/confirm.helper';
import { deleteMe } from '../services/account.api';
import { eraseAccountData } from '../services/session.service';
import useAction from './useAction';
import useScorekeeper from './useScorekeeper';
import useSession from './useSession';

const QUESTION = {
  title: 'Delete your account?',
  message:
    'Your profile, rounds, handicap, posts and reviews go for good, and your bookings are cancelled. Cards you shared keep your scores under no name.',
  confirmLabel: 'Delete for good',
  destructive: true,
};

/** `ask()` confirms first. `onLeaving` runs once the server has deleted the account, before the session ends. */
export default function useDeleteAccount(onLeaving) {
  const { user, endSession } = useSession();
  const keeper = useScorekeeper();
  const deletion = useAction({
    mutationFn: deleteMe,
    async onSuccess() {
      onLeaving();
      await endSession();
      await keeper.forgetAll();
      await eraseAccountData(user.id);
    },
  });
  return { isPending: deletion.isPending, ask: async () => (await confirm(QUESTION)) && deletion.mutate() };
}
