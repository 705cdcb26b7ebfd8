import { fileKey, thumbnailKey } from './names.js';
import { disownStaleUploads, forgetMedia, listWaste } from './store.js';

const SWEEP_EVERY_MS = 60 * 60_000;

/**
 * Erases the files of deleted posts, deleted accounts and replaced avatars, and uploads left unposted for a day. Call
 * it once such a deletion has committed.
 */
export async function sweepMedia({ db, files }) {
  await disownStaleUploads(db);
  for (const { name } of await listWaste(db)) {
    await Promise.all([files.delete(fileKey(name)), files.delete(thumbnailKey(name))]);
    await forgetMedia(db, name);
  }
}

export function sweepHourly(app) {
  const timer = setInterval(() => sweepMedia(app).catch((error) => app.log.error(error)), SWEEP_EVERY_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
