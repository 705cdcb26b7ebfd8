import { z } from 'zod';
import { country, id, requiredText } from './fields.js';

const MIN_PASSWORD_LENGTH = 8;

const email = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address like name@example.com.'));

const password = z.string('Enter your password.').min(1, 'Enter your password.').max(200, 'That password is too long.');

export const credentialsSchema = z
  .object({ email, password, create: z.boolean().optional() })
  .refine((form) => !form.create || form.password.length >= MIN_PASSWORD_LENGTH, {
    path: ['password'],
    error: `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
  });

export const profileSchema = z.object({
  displayName: requiredText('your name', 60),
  country,
  homeCourseId: id.nullish(),
});
