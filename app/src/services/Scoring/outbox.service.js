import { createStore } from '../../helpers/Common/store.helper';
import { isTabInUse } from '../../helpers/Device/tabs.helper';
import { heldUpBy, partsToRetry, sortOutbox, supersedes } from '../../helpers/Scoring/outbox.helper';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Only the API's own refusal parks an entry. No signal, a busy server and a lapsed session all just wait. */
const isRefusal = (error) => error.isFinal && error.code && (error.status !== 401 || error.code === 'pass_ended');

// These are about the whole card, so no player's score would fare better alone.
const FOR_EVERYONE = ['missing', 'pass_ended', 'watching_only'];

/**
 * A durable queue, sent in order while it is running. An entry is stored before it shows, and is removed only after
 * `deliver` has resolved, so at worst it is sent twice. A browser's tabs share it, and the one in use sends it.
 */
export function createOutbox({ recordStorage, deliver, newId }) {
  const entries = createStore([]);
  const isStalled = createStore(false);
  let isRunning = false;
  let sending = null;
  let retryTimer;
  let retryMs = FIRST_RETRY_MS;

  async function load() {
    const stored = (await recordStorage.readAll()).sort((a, b) => a.position - b.position);
    // An entry on its way is known by its identity.
    const known = new Map(entries.get().map((entry) => [JSON.stringify(entry), entry]));
    entries.set(stored.map((entry) => known.get(JSON.stringify(entry)) ?? entry));
  }

  async function update(entry) {
    await recordStorage.put(entry.id, entry);
    entries.set(entries.get().map((kept) => (kept.id === entry.id ? entry : kept)));
  }

  async function removeWhere(isGone) {
    const ids = entries
      .get()
      .filter(isGone)
      .map((entry) => entry.id);
    await recordStorage.remove(ids);
    entries.set(entries.get().filter((entry) => !ids.includes(entry.id)));
  }

  async function split(entry, pieces) {
    const parts = pieces.map((part) => ({ ...part, id: newId() }));
    await Promise.all(parts.map((part) => recordStorage.put(part.id, part)));
    await recordStorage.remove([entry.id]);
    entries.set(entries.get().flatMap((kept) => (kept.id === entry.id ? parts : kept)));
  }

  const nextEntry = () => (isRunning && isTabInUse() ? sortOutbox(entries.get()).waiting[0] : undefined);

  async function sendEntry(entry) {
    try {
      await deliver(entry);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // One that the golfer changed on its way has not been judged yet.
      if (!entries.get().includes(entry)) return;
      const parts = !FOR_EVERYONE.includes(error.code) && partsToRetry(entry, error);
      return parts ? split(entry, parts) : update({ ...entry, refusal: error.message, refusalCode: error.code });
    }
    return removeWhere((kept) => kept.id === entry.id || supersedes(entry, kept));
  }

  async function sendAll() {
    clearTimeout(retryTimer);
    try {
      for (let entry = nextEntry(); entry; entry = nextEntry()) await sendEntry(entry);
      retryMs = FIRST_RETRY_MS;
      isStalled.set(false);
    } catch {
      isStalled.set(isRunning);
      if (isRunning) retryTimer = setTimeout(flush, retryMs);
      retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
    } finally {
      sending = null;
    }
  }

  /** Resolves once everything waiting has been sent, or a try has failed. */
  function flush() {
    sending ??= Promise.resolve().then(sendAll);
    return sending;
  }

  async function discard(entry) {
    const heldUp = heldUpBy(entry, entries.get());
    await removeWhere((kept) => kept.id === entry.id || heldUp.includes(kept));
    return flush();
  }

  return {
    entries,
    /** True from a try that failed until one that gets through. */
    isStalled,
    flush,
    discard,
    load,
    async add(action, onAdded) {
      const entry = { ...action, id: newId(), position: (entries.get().at(-1)?.position ?? 0) + 1 };
      await recordStorage.put(entry.id, entry);
      entries.set([...entries.get(), entry]);
      flush();
      onAdded?.();
    },
    async retry(entry) {
      await update({ ...entry, refusal: null });
      return flush();
    },
    /** Drops a refused `addPlayer`, and sends that player's scores as those of someone who is on the card. */
    async handOver(joining, playerId) {
      const isTheirs = (score) => score.playerId === joining.player.id;
      const nextHole = () => entries.get().find((entry) => entry.scores?.some(isTheirs));
      for (let hole = nextHole(); hole; hole = nextHole()) {
        const scores = hole.scores.map((score) => (isTheirs(score) ? { ...score, playerId } : score));
        await update({ ...hole, scores, refusal: null });
      }
      return discard(joining);
    },
    discardRound: (roundId) => removeWhere((entry) => entry.roundId === roundId),
    clear: () => removeWhere(() => true),
    start() {
      isRunning = true;
      return flush();
    },
    stop() {
      isRunning = false;
      isStalled.set(false);
      clearTimeout(retryTimer);
    },
  };
}
