import { readFileSync } from 'node:fs';
import sharp from 'sharp';

export const blankImage = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });

/** Test patterns made with ffmpeg. */
export const clip = (name) => readFileSync(new URL(`../clips/${name}`, import.meta.url));

export function uploadForm(bytes, { field = 'file', poster } = {}) {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  if (poster) form.append('poster', new Blob([poster]), 'poster.jpg');
  return form;
}

export const sendUpload = (golfer, bytes, more) => golfer.send('POST', '/media', uploadForm(bytes, more));

/** Uploads a small photo unless given other bytes, and answers its URL. */
export async function upload(golfer, bytes, poster) {
  const { status, body } = await sendUpload(golfer, bytes ?? (await blankImage().jpeg().toBuffer()), { poster });
  if (status !== 200) throw new Error(body.message);
  return body.url;
}

export const unsigned = (url) => url.split('?')[0];

/** The keys in the file store that belong to this URL. */
export async function storedFiles(app, url) {
  const keys = [];
  for await (const key of app.files.list()) keys.push(key);
  return keys.filter((key) => key.includes(unsigned(url).split('/').at(-1)));
}
