import { gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';

const CACHE_BYTES = 32 * 1024 * 1024;

export const etagOf = (version) => `W/"${version}"`;

/**
 * Serves something that many viewers poll. The caller reads the current version from the database on every request;
 * the body is rendered once for each version, however many ask at once, and a matching ETag gets 304.
 */
export function versionedReplies() {
  const bodies = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (body) => body.plain.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: render }) => ({ plain: Buffer.from(JSON.stringify(await render())) }),
  });

  return async function sendVersioned(request, reply, { key, version, render }) {
    reply.header('etag', etagOf(version)).header('vary', 'accept-encoding');
    if (request.headers['if-none-match']?.includes(`"${version}"`)) return reply.code(304).send();

    const body = await bodies.fetch(`${key}@${version}`, { context: render });
    reply.type('application/json; charset=utf-8');
    if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(body.plain);
    body.gzipped ??= gzipSync(body.plain);
    return reply.header('content-encoding', 'gzip').send(body.gzipped);
  };
}
