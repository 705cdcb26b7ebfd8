const CONTENT_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  gif: 'image/gif',
  mp4: 'video/mp4',
  webm: 'video/webm',
};

export const fileKey = (name) => `${name.slice(0, 2)}/${name}`;
export const thumbnailKey = (name) => `${fileKey(name)}.small.webp`;
export const contentTypeOf = (key) => CONTENT_TYPES[key.split('.').at(-1)];

/** The name in a URL that `POST /media` answered, whether or not its signature has run out. */
export const nameIn = (url) => url.split('?')[0].split('/').at(-1);
