import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { dayKey, formatDay } from '../Common/calendar.helper';
import { showToast } from '../Common/toast.helper';
import { confirm } from '../Device/confirm.helper';

/** One score fixes the draw and the format, so ahead of the day play waits for the organiser to start it. */
export const awaitsItsDay = (event) => event.status === 'open' && event.date > dayKey();

/** Whether to go on and score. */
export async function confirmIfEarly(event, userId) {
  if (!awaitsItsDay(event)) return true;
  const when = `${event.name} is on ${formatDay(event.date)}.`;
  if (!isOrganiser(event, userId)) {
    showToast(`${when} Only the organiser can start play before then.`);
    return false;
  }
  return confirm({
    title: 'Start before the day?',
    message: `${when} A score saved now counts, and fixes the draw and the format for everyone.`,
    confirmLabel: 'Start now',
    cancelLabel: 'Not yet',
  });
}
