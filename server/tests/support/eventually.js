import { setTimeout as delay } from 'node:timers/promises';

/** Tries until `attempt` stops throwing, for things that happen in another process. */
export async function eventually(attempt, giveUpAt = Date.now() + 90_000) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await delay(100);
    }
  }
}
