import { confirm } from '../../helpers/Device/confirm.helper';
import { countHoles } from '../../helpers/Scoring/outbox.helper';
import { eraseAllButUnsent } from '../../services/Account/session.service';
import useOutbox from '../Scoring/useOutbox';
import usePencil from '../Scoring/useScoringState';
import useSession from './useSession';

function unsentWarning(entries) {
  if (entries.length === 0) return undefined;
  const holes = countHoles(entries);
  const unsent = holes === 0 ? 'Some changes have' : holes === 1 ? '1 hole has' : `${holes} holes have`;
  return `${unsent} not been sent yet. Nothing is lost: sign in again on this phone to send what is waiting.`;
}

const unsavedWarning = (notes) =>
  Object.values(notes ?? {}).some((note) => note.drafts.length > 0) &&
  'Scores that you tapped but have not saved will be cleared.';

/** `signOut(onLeaving)` asks first, with a warning if anything is unsent. */
export default function useSignOut() {
  const { user, signOut } = useSession();
  const pencil = usePencil();
  const { entries } = useOutbox();

  return async (onLeaving) => {
    const question = {
      title: 'Sign out?',
      message: [unsentWarning(entries), unsavedWarning(pencil.notes.get())].filter(Boolean).join(' ') || undefined,
      confirmLabel: 'Sign out',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    onLeaving();
    await signOut();
    await eraseAllButUnsent(user.id);
  };
}
