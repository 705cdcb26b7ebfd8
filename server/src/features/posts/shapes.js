import { z } from 'zod';
import { instant } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';

const figure = z.int().nullable();

export const post = z.object({
  id: z.string(),
  authorId: z.string(),
  author: golfer,
  groupId: z.string().nullable(),
  groupName: z.string().nullable(),
  text: z.string(),
  mediaUrls: z.array(z.string()),
  media: z.array(z.object({ url: z.string(), kind: z.enum(['image', 'video']), width: z.int(), height: z.int() })),
  roundId: z.string().nullable(),
  round: z
    .object({
      courseName: z.string(),
      startedAt: instant,
      game: z.string(),
      play: z.string().nullable(),
      result: z.object({ teeName: z.string(), thru: z.int(), gross: figure, toPar: figure, points: figure }),
    })
    .nullable()
    .describe("The author's own line"),
  achievementKey: z.string().nullable(),
  achievement: z.object({ title: z.string(), detail: z.string(), courseName: z.string() }).nullable(),
  taggedUserIds: z.array(z.string()),
  tagged: z.array(golfer),
  likeCount: z.int(),
  liked: z.boolean(),
  commentCount: z.int(),
  canDelete: z.boolean(),
  createdAt: instant,
});

export const comment = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  author: golfer,
  text: z.string(),
  canDelete: z.boolean(),
  createdAt: instant,
});
