import { http } from './http.service';

/** Fetches `{ body, etag }`, sending the ETag of the `last` answer and giving that back if nothing has changed. */
export async function fetchVersioned(url, last) {
  const response = await http.get(url, {
    headers: last?.etag ? { 'If-None-Match': last.etag } : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304) return last;
  // A clubhouse Wi-Fi login page answers 200 too.
  if (typeof response.data !== 'object') throw new Error('Something other than the server answered.');
  return { body: response.data, etag: response.headers.etag };
}
