import { showToast } from '../Common/toast.helper';

/** A browser allows the clipboard only over HTTPS or on this machine. */
export async function shareText(message) {
  try {
    await navigator.clipboard.writeText(message);
    showToast('Copied. Paste it into your chat.');
  } catch {
    showToast(message);
  }
}
