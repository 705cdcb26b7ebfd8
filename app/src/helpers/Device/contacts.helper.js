import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { shareText } from './shareText.helper';

/**
 * Opens the phone's own picker, so that only the chosen contact is read. Resolves to their `numbers`, to
 * `{ obstacle: 'denied' }`, or to null if nobody is chosen.
 */
export async function pickContact() {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return { obstacle: 'denied' };
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const phones = (await contact.getPhones()).filter(({ number }) => number);
  // A contact linked across several accounts lists the same number for each.
  return { numbers: [...new Set(phones.map(({ number }) => number))] };
}

/** Drafts a text for the golfer to send. A tablet with no messaging offers its other apps. */
export const draftText = async (number, message) =>
  (await isAvailableAsync()) ? sendSMSAsync(number, message) : shareText(message);
