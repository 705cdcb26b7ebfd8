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
  homeCourseId: z.string().nullable(),
  handicapIndex: z.number().nullable(),
  createdAt: instant,
});

export const signedIn = z.object({ token: z.string(), user });

const provider = z.object({
  name: z.string(),
  issuer: z.string(),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
});

export const signInMethods = z.object({ providers: z.array(provider), passwordReset: z.enum(['email', 'operator']) });
