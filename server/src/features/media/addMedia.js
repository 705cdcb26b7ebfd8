import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sizeProblem } from '@golf-community/rules/common/mediaLimits';
import { fileTypeFromFile } from 'file-type';
import { invalid, tooLarge } from '../../http/refusals.js';
import { threadQueue } from '../../longWork/threadQueue.js';
import { fileKey, thumbnailKey } from './names.js';
import { forgetMedia, insertMedia } from './store.js';

const STORED_AS = {
  jpg: ['image', 'jpg'],
  png: ['image', 'png'],
  webp: ['image', 'webp'],
  gif: ['image', 'gif'],
  mp4: ['video', 'mp4'],
  m4v: ['video', 'mp4'],
  mov: ['video', 'mp4'],
  webm: ['video', 'webm'],
};

/** The kind and extension of a file that is allowed, by its own bytes, whatever it is named or labelled. */
async function identify(path) {
  const type = await fileTypeFromFile(path);
  if (type?.ext === 'heic') throw invalid('HEIC photos cannot be read here. Save it as a JPEG and try again.');
  if (!STORED_AS[type?.ext]) throw invalid('Choose a JPEG, PNG, WebP or GIF image, or an MP4, MOV or WebM video.');
  const [kind, extension] = STORED_AS[type.ext];
  const tooBig = sizeProblem(kind, (await stat(path)).size);
  if (tooBig) throw tooLarge(tooBig);
  return [kind, extension];
}

const askVideoThread = threadQueue(new URL('videoThread.js', import.meta.url), {
  mostWaiting: 32,
  whenBusy: 'Many videos are arriving just now. Try again in a minute.',
  whenTooMuch: 'That video is too much to read. Choose a shorter one.',
});

async function cleanVideoAside(path, extension, cleanPath) {
  const { size, problem } = await askVideoThread(() => ({ path, extension, cleanPath }));
  if (problem) throw invalid(problem);
  return { content: await openAsBlob(cleanPath), ...size };
}

async function cleanPoster(path) {
  const [kind] = await identify(path);
  if (kind !== 'image') throw invalid("A video's poster must be an image.");
  return (await (await import('./cleanImage.js')).cleanImage(path)).thumbnail;
}

const sizeOf = (content, thumbnail) => (content.size ?? content.length) + (thumbnail?.length ?? 0);

/** Checks, cleans and stores the file at `path`, and answers its URL. With no uploader it is the editor's, and public. */
export async function addMedia({ db, files }, path, { uploaderId = null, posterPath } = {}) {
  const [kind, extension] = await identify(path);
  const name = `${randomUUID()}.${extension}`;
  const scratch = join(tmpdir(), name);
  try {
    const poster = posterPath && (await cleanPoster(posterPath));
    // The image library is slow to load, and most starts of the server never need it.
    const {
      content,
      thumbnail = poster,
      width,
      height,
    } = kind === 'image'
      ? await (await import('./cleanImage.js')).cleanImage(path)
      : await cleanVideoAside(path, extension, scratch);
    // The row goes first, so that the sweep finds whatever a crash leaves.
    const url = await insertMedia(db, { name, kind, width, height, bytes: sizeOf(content, thumbnail), uploaderId });
    await files.put(fileKey(name), content).catch(async (error) => {
      // The sweep never takes the editor's files.
      if (!uploaderId) await forgetMedia(db, name);
      throw error;
    });
    if (thumbnail) await files.put(thumbnailKey(name), thumbnail);
    return url;
  } finally {
    await rm(scratch, { force: true });
  }
}
