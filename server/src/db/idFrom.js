import { createHash } from 'node:crypto';

/** A UUID that is the same whenever it is made from this text. */
export const idFrom = (text) =>
  createHash('md5')
    .update(text)
    .digest('hex')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-3$3-8$4-$5');
