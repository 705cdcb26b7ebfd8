import { reviewSchema } from '@golf-community/rules/schemas/course';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { done, idParams, instant, listOf } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';
import { course } from '../courses/shapes.js';
import { deleteReview, listReviews, REVIEW_ORDERS, saveReview } from './store.js';

const review = z.object({
  id: z.string(),
  courseId: z.string(),
  userId: z.string(),
  author: golfer,
  stars: z.number(),
  text: z.string(),
  playedHere: z.boolean(),
  createdAt: instant,
  editedAt: instant.nullable(),
});

const reviewPage = listOf(review)
  .extend(course.pick({ avgRating: true, reviewCount: true, starCounts: true }).shape)
  .extend({ mine: review.nullable() });

export default async function reviewRoutes(app) {
  const { db } = app;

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
    ({ userId, params, body }) => saveReview(db, userId, params.id, body),
  );

  app.delete(
    '/courses/:id/review',
    { schema: { summary: 'Delete your review', params: idParams, response: { 200: done } } },
    async ({ userId, params }) => {
      await deleteReview(db, userId, params.id);
      return {};
    },
  );
}
