import { z } from 'zod';

export const PAGE_SIZE = 25;

const cursorKey = z.array(z.union([z.string(), z.number(), z.null()])).max(5);

/** The `cursor` query field. It arrives in the handler as the sort key of the last row seen, or `[]` at the start. */
export const cursor = z
  .string()
  .max(1000)
  .optional()
  .transform((text, context) => {
    try {
      return text ? cursorKey.parse(JSON.parse(Buffer.from(text, 'base64url').toString())) : [];
    } catch {
      context.addIssue('That page marker is not valid. Load the list again.');
      return z.NEVER;
    }
  });

/**
 * Makes a page from up to `size + 1` rows, each with its sort key selected as `jsonb_build_array(…) as page_key`
 * (which keeps a timestamp's microseconds, as a JavaScript date would not).
 */
export function pageOf(rows, size = PAGE_SIZE) {
  const lastKey = rows.length > size ? rows[size - 1].pageKey : null;
  return {
    items: rows.slice(0, size).map(({ pageKey, ...item }) => item),
    nextCursor: lastKey && Buffer.from(JSON.stringify(lastKey)).toString('base64url'),
  };
}

export const wholeList = (items) => ({ items, nextCursor: null });
