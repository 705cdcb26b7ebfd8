import { z } from 'zod';
import { country, id, requiredText } from './fields.js';
import { typedHandicap } from './guest.js';
import { declaredIndex } from './round.js';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 8;
export const CODE_MINUTES = 30;

const TOO_SHORT = `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`;
const NOT_A_CODE = `Enter the code’s ${CODE_LENGTH} letters and digits.`;

const email = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address like name@example.com.'));

const password = z.string('Enter your password.').min(1, 'Enter your password.').max(200, 'That password is too long.');

const newPassword = password.min(MIN_PASSWORD_LENGTH, TOO_SHORT);

const oneTimeCode = z
  .string(NOT_A_CODE)
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .length(CODE_LENGTH, NOT_A_CODE);

export const termsAcceptance = {
  acceptsTerms: z.boolean().optional().describe('Records that a new account has accepted the terms at /terms'),
};

export const credentialsSchema = z
  .object({ email, password, create: z.boolean().optional(), ...termsAcceptance })
  .refine((form) => !form.create || form.password.length >= MIN_PASSWORD_LENGTH, {
    path: ['password'],
    error: TOO_SHORT,
  });

export const passwordChangeSchema = z.object({ currentPassword: password, password: newPassword });
export const resetRequestSchema = z.object({ email });
export const passwordResetSchema = z.object({ email, code: oneTimeCode, password: newPassword });
export const passwordProofSchema = z.object({ password });
export const emailChangeSchema = z.object({ email, password });
export const emailConfirmationSchema = z.object({ code: oneTimeCode });

const profileSchema = z.object({
  displayName: requiredText('your name', 60),
  country,
  homeCourseId: id.nullish(),
});

export const clubIndexFormSchema = z.object({ clubIndex: typedHandicap });
export const profileFormSchema = profileSchema.extend(clubIndexFormSchema.shape);

export const chosenIndex = z.enum(['club', 'app', 'whs'], 'Choose club, app or whs as the index to play off.');

export const accountChangesSchema = profileSchema
  .extend({
    showsRounds: z.boolean(),
    clubIndex: declaredIndex.nullable().describe('Setting it also chooses it'),
    chosenIndex,
  })
  .partial();
