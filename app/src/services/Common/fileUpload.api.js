import { api } from './http.service';

const SLOWEST_UPLOAD_MS = 10 * 60_000;

export function uploadFile({ part, poster }, { onProgress, signal }) {
  const form = new FormData();
  form.append('file', part);
  if (poster) form.append('poster', poster);
  return api.post('/media', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: SLOWEST_UPLOAD_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    signal,
  });
}
