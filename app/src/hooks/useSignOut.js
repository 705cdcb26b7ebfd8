import { confirm } from '../helpers/confirm.helper';
import { countHoles } from '../helpers/outbox.helper';
import useOutbox from './useOutbox';
import useScorekeeper from './useScorekeeper';
import useSession from './useSession';

function unsentWarning(entries) {
  if (entries.length === 0) return undefined;
  const holes = countHoles(entries);
  const unsent = holes === 0 ? 'Some changes have' : holes === 1 ? '1 hole has' : `${holes} holes have`;
  return `${unsent} not been sent yet. Nothing is lost: sign in again on this phone to send what is waiting.`;
}

/** `signOut(onLeaving)` asks first, with a warning if anything is unsent. */
export default function useSignOut() {
  const { signOut } = useSession();
  const keeper = useScorekeeper();
  const { entries } = useOutbox();

  return async (onLeaving) => {
    const question = {
      title: 'Sign out?',
      message: unsentWarning(entries),
      confirmLabel: 'Sign out',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    onLeaving();
    await signOut();
    await keeper.forgetSent();
  };
}
