import { z } from 'zod';
import { instant } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';

export const tip = z.object({
  id: z.string(),
  number: z.number(),
  authorId: z.string(),
  author: golfer,
  text: z.string(),
  mediaUrls: z.array(z.string()),
  helpfulCount: z.number(),
  foundHelpful: z.boolean(),
  createdAt: instant,
});
