import { API_URL } from '../../config';

/** Our own files come as paths, and an editor may also give a whole address. `small` asks for an image's thumbnail. */
export function mediaUri(url, { small = false } = {}) {
  if (!url.startsWith('/')) return url;
  return API_URL + url + (small ? `${url.includes('?') ? '&' : '?'}size=small` : '');
}
