import { z } from 'zod';

/** Any UUID, in lower case as the database answers it, so that ids compare equal on both sides. */
export const id = z.guid('That is not a valid id.').toLowerCase();

export const requiredText = (label, max) =>
  z
    .string(`Enter ${label}.`)
    .trim()
    .min(1, `Enter ${label}.`)
    .max(max, `Keep ${label} to ${max.toLocaleString('en')} characters.`);

export const wholeNumber = (label, min, max) => {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const calendarDate = z.iso.date('Give the date as year, month and day, such as 2027-05-01.');

export const clockTime = z.iso.time({ precision: -1, error: 'Give the time as hours and minutes, such as 08:30.' });

export const country = z
  .string('Choose a country.')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, {
    error: ({ input }) => (input ? 'Give the country as its two-letter code.' : 'Choose a country.'),
  });

/** A URL that `POST /media` answered. */
export const mediaUrl = z.string().min(1).max(300);
