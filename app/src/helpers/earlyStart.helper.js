import { dayKey, formatDay } from './calendar.helper';
import { confirm } from './confirm.helper';

/** Whether to go on and score. One score makes the whole event live, so a flight's first is questioned ahead of the day. */
export async function confirmIfEarly(event, roundId) {
  const hasStarted = event.entries.some((entry) => entry.started && entry.roundId === roundId);
  if (hasStarted || event.status === 'finished' || event.date <= dayKey()) return true;
  return confirm({
    title: 'Start before the day?',
    message: `${event.name} is on ${formatDay(event.date)}. A score saved now counts, and fixes the draw and the format for everyone.`,
    confirmLabel: 'Start now',
    cancelLabel: 'Not yet',
  });
}
