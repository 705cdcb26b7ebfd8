import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { invalid } from '../../http/refusals.js';

const PATIENCE_MS = 5 * 60_000;

const isAddress = (place) => /^https?:\/\//i.test(place);

function placeOf({ name, url }, from) {
  if (from === undefined) return url;
  return isAddress(from) ? `${from.replace(/\/+$/, '')}/${name}` : join(from, name);
}

async function open(place) {
  if (!isAddress(place)) return createReadStream(place);
  const response = await fetch(place, { signal: AbortSignal.timeout(PATIENCE_MS) });
  if (response.status !== 200) throw new Error(`The server answered ${response.status} ${response.statusText}.`);
  return response.body;
}

async function readChecked(place, { size, sha256 }) {
  const chunks = [];
  let length = 0;
  for await (const chunk of await open(place)) {
    length += chunk.length;
    if (length > size) throw new Error(`It is not the expected file: it is longer than ${size} bytes.`);
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  const hash = createHash('sha256').update(bytes).digest('hex');
  if (hash !== sha256) throw new Error(`It is not the expected file: its SHA-256 hash is ${hash}, not ${sha256}.`);
  return bytes;
}

/** The bytes of `{ name, url, size, sha256 }`: from its own address, or by its name in the folder or address `from`. */
export function getPinnedFile(file, from) {
  const place = placeOf(file, from);
  return readChecked(place, file).catch((error) => {
    const reason = error.cause?.message || error.cause?.code || error.message;
    throw invalid(
      `Could not get ${place}, and nothing was changed.\n${reason}\nTry again, or give --from a folder or address that holds ${file.name}.`,
    );
  });
}
