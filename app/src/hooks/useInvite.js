import { useState } from 'react';
import { API_URL, WEB_BASE_PATH } from '../config';
import { draftText, pickContact } from '../helpers/contacts.helper';
import { shareText } from '../helpers/shareText.helper';
import { showToast } from '../helpers/toast.helper';
import useSession from './useSession';

/** `obstacle` says why no text could be drafted, and `numbers` are those of a contact who has several. */
export default function useInvite() {
  const { user } = useSession();
  const [{ obstacle, numbers }, setOutcome] = useState({});
  const message = `Keep score with me on Golf Community. Search Friends for ${user.displayName}: ${API_URL}/${WEB_BASE_PATH}/`;

  const text = (number) => draftText(number, message).catch(() => showToast('Your messages could not be opened.'));
  const dismiss = () => setOutcome({});

  async function start() {
    dismiss();
    const picked = await pickContact().catch(() => ({ obstacle: 'unreadable' }));
    if (picked?.numbers?.length === 1) return text(picked.numbers[0]);
    setOutcome(picked?.numbers?.length === 0 ? { obstacle: 'noNumber' } : (picked ?? {}));
  }

  return { obstacle, numbers, start, text, dismiss, share: () => shareText(message) };
}
