const MEGABYTE = 1024 * 1024;
const MAX_MEGABYTES = { image: 10, video: 100 };
const MAX_VIDEO_SECONDS = 60;

export const MAX_IMAGES = 4;
export const MAX_UPLOAD_BYTES = MAX_MEGABYTES.video * MEGABYTE;
export const MEDIA_LIMITS = `Photos can be up to ${MAX_MEGABYTES.image} MB each, and a video up to ${MAX_VIDEO_SECONDS} seconds and ${MAX_MEGABYTES.video} MB.`;

/** Why an `image` or `video` of this size cannot be sent, or null when it can. */
export function sizeProblem(kind, bytes) {
  const limit = MAX_MEGABYTES[kind];
  return bytes > limit * MEGABYTE ? `That ${kind} is over ${limit} MB. Choose a smaller one.` : null;
}

/** Rounded, because a clip that a phone trims to a minute runs a frame or two over. */
export function lengthProblem(seconds) {
  const length = Math.round(seconds);
  return length > MAX_VIDEO_SECONDS
    ? `That video is ${length} seconds long. Trim it to ${MAX_VIDEO_SECONDS} seconds.`
    : null;
}
