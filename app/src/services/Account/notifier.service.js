import { QueryObserver } from '@tanstack/react-query';
import { latestInboxQuery } from './inbox.api';

const POLL_MS = 15_000;

/**
 * A Notifier has `register()`, which starts delivery, and `onNotification(handler)`. Each answers how to stop.
 * This one delivers whatever is passed to `fire`, in process.
 */
export function createLocalNotifier() {
  const handlers = new Set();
  let isRegistered = false;
  return {
    register() {
      isRegistered = true;
      return () => (isRegistered = false);
    },
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    fire(notification) {
      if (isRegistered) handlers.forEach((handler) => handler(notification));
    },
  };
}

/** A Notifier that polls the inbox while the app is in front. What was there at the start is left to the bell. */
export function createInboxNotifier(queryClient) {
  const { register, onNotification, fire } = createLocalNotifier();
  let newestId;

  function announce({ items }) {
    const arrived = items.filter((note) => !note.read && Number(note.id) > newestId);
    newestId = Number(items[0]?.id ?? 0);
    arrived.reverse().forEach(fire);
  }

  return {
    onNotification,
    register() {
      newestId = Infinity;
      const inbox = new QueryObserver(queryClient, { ...latestInboxQuery, refetchInterval: POLL_MS });
      const known = inbox.getCurrentResult().data;
      if (known) announce(known);
      const stops = [register(), inbox.subscribe(({ data }) => data && announce(data))];
      return () => stops.forEach((stop) => stop());
    },
  };
}
