import parseRange from 'range-parser';
import { found, Refusal } from '../../http/refusals.js';
import { contentTypeOf } from './names.js';

const UNSATISFIABLE = -1;

/** Sends a stored file, or the one byte range asked for, which a video player needs to start and to seek. */
export async function sendFile(request, reply, key, cacheControl) {
  const { files } = request.server;
  const size = found(await files.size(key), 'file');
  const ranges = request.headers.range ? parseRange(size, request.headers.range, { combine: true }) : [];
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal(416, 'invalid', 'That part of the file does not exist.');
  }

  const range = ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const stream = found(await files.get(key, range), 'file');
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .type(contentTypeOf(key))
    .header('accept-ranges', 'bytes')
    .header('cache-control', cacheControl)
    .header('content-length', range ? range.end - range.start + 1 : size)
    .send(stream);
}
