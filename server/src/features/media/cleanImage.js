import sharp from 'sharp';
import { invalid, tooLarge } from '../../http/refusals.js';
import { oneAtATime } from '../../longWork/oneAtATime.js';

const MAX_MEGAPIXELS = 64;
const LONGEST_SIDE = 2560;
const THUMBNAIL_SIDE = 800;
const HUGE_BYTES = 64 * 2 ** 20;

// An image may have to be decoded whole, on one of the four threads that also check passwords and read files. Two lines
// bound the memory, leave two threads free, and let an ordinary photo pass a huge one.
const whenBusy = 'Many photos are arriving just now. Try again in a minute.';
const amongOrdinary = oneAtATime({ mostWaiting: 128, whenBusy });
const amongHuge = oneAtATime({ mostWaiting: 8, whenBusy });

// The cache would hold uploads open after they are deleted.
sharp.cache(false);

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });
const unreadable = () => Promise.reject(invalid('That image is damaged. Choose another.'));

/** Draws the image afresh, upright and in the format it came in. No metadata is carried over, location included. */
export async function cleanImage(path) {
  const original = sharp(path, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height, channels, depth, space } = await original.metadata().catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 2 ** 20) {
    throw tooLarge(`That image is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`);
  }
  // The result has eight bits anyway. Resizing at sixteen takes larger buffers, which the allocator then keeps.
  if (space === 'rgb16') original.pipelineColourspace('srgb');
  const decodedBytes = width * height * channels * (depth === 'uchar' ? 1 : 2);
  return (decodedBytes > HUGE_BYTES ? amongHuge : amongOrdinary)(() => redraw(original));
}

async function redraw(original) {
  const { data, info } = await original
    .resize(within(LONGEST_SIDE))
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const thumbnail = await sharp(data).resize(within(THUMBNAIL_SIDE)).webp().toBuffer();
  return { content: data, thumbnail, width: info.width, height: info.height };
}
