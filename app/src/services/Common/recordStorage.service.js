// Raise this, and upgrade older records in `readAll`, when a stored shape changes.
const FORMAT = 1;

/** One account's records of one kind, a storage row each, so that no write can damage or overwrite another record. */
export function openRecordStorage(storage, kind, userId) {
  const prefix = `${kind}:${userId}:`;
  return {
    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const rows = await storage.multiGet(keys);
      return rows.map(([, text]) => JSON.parse(text).record);
    },
    put: (id, record) => storage.setItem(prefix + id, JSON.stringify({ format: FORMAT, record })),
    remove: (ids) => Promise.all(ids.map((id) => storage.removeItem(prefix + id))),
  };
}
