export async function readyToSend({ uri, file, duration }) {
  // A browser reports an endless length for a recording that it has not read to the end.
  return { uri, part: file, bytes: file.size, seconds: Number.isFinite(duration) ? duration : undefined };
}
