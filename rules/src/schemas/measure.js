import { z } from 'zod';

/** A distance to the pin or of a drive, as typed in any unit. Blank is no measurement. */
export const measureSchema = z.object({
  distance: z
    .string()
    .trim()
    .regex(/^\d{0,3}([.,]\d{1,2})?$/, 'Type a distance such as 12 or 3.5.')
    .transform((typed) => (typed ? Number(typed.replace(',', '.')) : undefined)),
});
