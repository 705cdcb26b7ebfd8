import sharp from 'sharp';
import { invalid, tooLarge } from '../../http/refusals.js';

const MAX_MEGAPIXELS = 64;
const LONGEST_SIDE = 2560;
const THUMBNAIL_SIDE = 800;

// The cache would hold uploads open after they are deleted.
sharp.cache(false);

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });
const unreadable = () => Promise.reject(invalid('That image is damaged. Choose another.'));

/** Draws the image afresh, upright and in the format it came in. No metadata is carried over, location included. */
export async function cleanImage(path) {
  const original = sharp(path, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await original.metadata().catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 2 ** 20) {
    throw tooLarge(`That image is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`);
  }
  const { data, info } = await original
    .resize(within(LONGEST_SIDE))
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const thumbnail = await sharp(data).resize(within(THUMBNAIL_SIDE)).webp().toBuffer();
  return { content: data, thumbnail, width: info.width, height: info.height };
}
