import { useEffect, useRef, useState } from 'react';
import { uploadFile } from '../../services/Common/fileUpload.api';

const stopped = () => Object.assign(new Error('The upload was stopped.'), { isFinal: true });

/**
 * `upload(files)` sends files from `pickMedia` and resolves to their URLs; after a failure it sends only those that did
 * not arrive. `progress` runs from 0 to 1, and is null when nothing is being sent. Leaving the screen stops the upload.
 */
export default function useUpload() {
  const [progress, setProgress] = useState(null);
  const [sent] = useState(() => new WeakMap());
  const sending = useRef(null);
  useEffect(() => () => sending.current?.abort(), []);

  async function upload(files) {
    sending.current = new AbortController();
    const { signal } = sending.current;
    try {
      for (const [done, file] of files.entries()) {
        if (sent.has(file)) continue;
        const onProgress = (share) => setProgress((done + share) / files.length);
        onProgress(0);
        sent.set(file, (await uploadFile(file, { onProgress, signal })).url);
      }
      return files.map((file) => sent.get(file));
    } catch (error) {
      throw signal.aborted ? stopped() : error;
    } finally {
      setProgress(null);
    }
  }

  return { upload, progress, forget: (files) => files.forEach((file) => sent.delete(file)) };
}

/**
 * `sendWithPhotos(send)` uploads a form's `photos` and calls `send(mediaUrls)`. One that the server already has is
 * `{ uri, isStored: true }`.
 */
export function useFormPhotos(form) {
  const { upload, progress, forget } = useUpload();

  async function sendWithPhotos(send) {
    const photos = form.getValues('photos');
    const storedUrls = photos.filter(({ isStored }) => isStored).map(({ uri }) => uri);
    const picked = photos.filter(({ isStored }) => !isStored);
    try {
      return await send([...storedUrls, ...(await upload(picked))]);
    } catch (error) {
      if (error.code === 'upload_gone') forget(picked);
      throw error;
    }
  }

  return { sendWithPhotos, progress };
}
