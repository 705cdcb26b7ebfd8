import { reviewSchema } from '@golf-community/rules/schemas/course';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { done, idParams, instant, listOf } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';
import { course } from '../courses/shapes.js';
import { sweepMedia } from '../media/sweep.js';
import { deleteReview, listReviews, REVIEW_ORDERS, saveReview } from './store.js';

const aspects = z.object({
  condition: z.number().nullable(),
  pace: z.number().nullable(),
  value: z.number().nullable(),
});

const review = z.object({
  id: z.string(),
  courseId: z.string(),
  userId: z.string(),
  author: golfer,
  stars: z.number(),
  text: z.string(),
  ...aspects.shape,
  mediaUrls: z.array(z.string()),
  playedHere: z.boolean(),
  createdAt: instant,
  editedAt: instant.nullable(),
});

const reviewPage = listOf(review)
  .extend(course.pick({ avgRating: true, reviewCount: true, starCounts: true }).shape)
  .extend({ aspects, takesReviews: z.boolean(), mine: review.nullable() });

export default async function reviewRoutes(app) {
  const { db } = app;

  async function save({ userId, params, body }) {
    const saved = await db.transaction((tx) => saveReview(tx, userId, params.id, body));
    if (body.mediaUrls) await sweepMedia(app);
    return saved;
  }

  app.get(
    '/courses/:id/reviews',
    {
      config: { guest: true },
      schema: {
        summary: "A course's reviews, its ratings and your own review",
        params: idParams,
        querystring: z.object({ sort: z.enum(REVIEW_ORDERS).default('newest'), cursor }),
        response: { 200: reviewPage },
      },
    },
    ({ userId, params, query }) => listReviews(db, params.id, userId, query),
  );

  app.put(
    '/courses/:id/review',
    {
      schema: { summary: 'Write or edit your review', params: idParams, body: reviewSchema, response: { 200: review } },
    },
    save,
  );

  app.patch(
    '/courses/:id/review',
    {
      schema: {
        summary: 'Give a course stars, keeping the rest of any review of yours',
        params: idParams,
        body: reviewSchema.pick({ stars: true }),
        response: { 200: review },
      },
    },
    save,
  );

  app.delete(
    '/courses/:id/review',
    { schema: { summary: 'Delete your review', params: idParams, response: { 200: done } } },
    async ({ userId, params }) => {
      await deleteReview(db, userId, params.id);
      await sweepMedia(app);
      return {};
    },
  );
}
