const loaded = new Map();

export const codeOf = (row) => loaded.get(row);

export async function loadCode(row) {
  const { default: Component } = await row.load();
  loaded.set(row, Component);
  return Component;
}

/** One at a time, so as to leave the network to what is on screen. A failure is tried again on reconnecting. */
export async function preloadCode(rows) {
  for (const row of rows) if (!loaded.has(row)) await loadCode(row).catch(() => {});
}
