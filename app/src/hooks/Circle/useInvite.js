import { useState } from 'react';
import { API_URL, WEB_BASE_PATH } from '../../config';
import { showToast } from '../../helpers/Common/toast.helper';
import { draftText, pickContact } from '../../helpers/Device/contacts.helper';
import { shareText } from '../../helpers/Device/shareText.helper';
import useSession from '../Account/useSession';

/** `obstacle` says why no text could be drafted, and `numbers` are those of the chosen contact. */
export default function useInvite() {
  const { user } = useSession();
  const [{ obstacle, numbers }, setOutcome] = useState({});
  const message = `Keep score with me on Golf Community. Add ${user.displayName} as a friend: ${API_URL}/${WEB_BASE_PATH}/golfers/${user.id}`;

  const dismiss = () => setOutcome({});

  function text(number) {
    dismiss();
    draftText(number, message).catch(() => showToast('Your messages could not be opened.'));
  }

  async function start() {
    dismiss();
    const picked = await pickContact().catch(() => ({ obstacle: 'unreadable' }));
    setOutcome(picked?.numbers?.length === 0 ? { obstacle: 'noNumber' } : (picked ?? {}));
  }

  return { obstacle, numbers, start, text, dismiss, share: () => shareText(message) };
}
