import { z } from 'zod';
import { MAX_IMAGES } from '../common/mediaLimits.js';
import { MAX_TAGS } from '../common/notifications.js';
import { id, mediaUrl, requiredText } from './fields.js';

const MAX_POST_LENGTH = 2000;
export const IMAGES_OR_VIDEO = `Attach up to ${MAX_IMAGES} photos, or one video.`;

/** What the golfer types and chooses. Files are not in it, as they have no URL until they are uploaded. */
export const postDraftSchema = z.object({
  text: z
    .string()
    .trim()
    .max(MAX_POST_LENGTH, `Keep your post to ${MAX_POST_LENGTH.toLocaleString('en')} characters.`)
    .default(''),
  roundId: id.nullish(),
  achievementKey: z.string().max(100).nullish(),
  taggedUserIds: z.array(id).max(MAX_TAGS, `Tag up to ${MAX_TAGS} friends.`).default([]),
});

export const emptyPostProblem = ({ text, roundId, achievementKey }, files) =>
  text || roundId || achievementKey || files.length > 0 ? null : 'Write something, or attach a photo or a round.';

export const postSchema = postDraftSchema
  .extend({
    id: id.optional(),
    groupId: id.nullish(),
    mediaUrls: z.array(mediaUrl).max(MAX_IMAGES, IMAGES_OR_VIDEO).default([]),
  })
  .superRefine((post, context) => {
    const problem = emptyPostProblem(post, post.mediaUrls);
    if (problem) context.addIssue(problem);
  });

export const commentSchema = z.object({ id: id.optional(), text: requiredText('a comment', 1000) });

export const groupSettingsSchema = z.object({
  name: requiredText('a group name', 60),
  open: z.boolean().optional().describe('Whether anyone may join without approval'),
});

export const groupSchema = groupSettingsSchema.extend({ id: id.optional() });
