import { chosenIndex } from '@golf-community/rules/schemas/account';
import { z } from 'zod';
import { instant } from '../../http/shapes.js';

export const golfer = z.object({
  id: z.string(),
  displayName: z.string(),
  country: z.string().nullable(),
  avatarUrl: z.string().nullable(),
});

export const user = golfer.extend({
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  homeCourseId: z.string().nullable(),
  handicapIndex: z.number().nullable(),
  clubIndex: z.number().nullable(),
  clubIndexAt: instant.nullable().describe('When it was entered'),
  chosenIndex,
  playingIndex: z
    .number()
    .nullable()
    .describe("What new rounds play off: the chosen index, else the club's, the app's or the WHS estimate"),
  createdAt: instant,
  showsRounds: z.boolean().describe("Whether the golfer's own lines are shown to their friends and groups"),
});

export const signedIn = z.object({ token: z.string(), user });

export const providerProof = z.object({ idToken: z.string().max(16_000), nonce: z.string().min(1).max(200) });

const provider = z.object({
  name: z.string(),
  issuer: z.string(),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
});

export const signInMethods = z.object({ providers: z.array(provider), passwordReset: z.enum(['email', 'operator']) });
