import { id } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';

export const idParams = z.object({ id });
export const instant = z.iso.datetime({ offset: true });
export const listOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export const done = z.object({});

/** A field sent empty, as in `?q=&lat=`, was not given. */
export const unlessBlank = (schema) => z.preprocess((text) => (text === '' ? undefined : text), schema.optional());
