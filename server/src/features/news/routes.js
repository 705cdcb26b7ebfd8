import { wholeNumber } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { idParams, instant, listOf, unlessBlank } from '../../http/shapes.js';
import { castVote, listNews, markQuiz, readNewsItem } from './store.js';

const type = z.enum(['article', 'album', 'video', 'poll', 'quiz']);
const category = z.enum(['breaking', 'soft', 'events', 'pro_events']);
const choice = wholeNumber('A choice', 0, 9);
const counts = z.array(z.number());

const newsItem = z.object({
  id: z.string(),
  type,
  category,
  title: z.string(),
  body: z.string().nullable(),
  mediaUrls: z.array(z.string()),
  options: z.array(z.string()),
  publishedAt: instant,
  sample: z.boolean(),
});

const openedItem = newsItem.extend({
  myChoice: z.number().optional(),
  counts: counts.optional(),
  questions: z.array(z.object({ prompt: z.string(), options: z.array(z.string()) })).optional(),
  bestScore: z.number().nullish(),
});

export default async function newsRoutes(app) {
  const { db } = app;

  app.get(
    '/news',
    {
      config: { guest: true },
      schema: {
        summary: 'Published news, newest first',
        querystring: z.object({ category: unlessBlank(category), type: unlessBlank(type), cursor }),
        response: { 200: listOf(newsItem) },
      },
    },
    ({ query }) => listNews(db, query),
  );

  app.get(
    '/news/:id',
    {
      config: { guest: true },
      schema: { summary: 'A news item, with your vote or best score', params: idParams, response: { 200: openedItem } },
    },
    ({ userId, params }) => readNewsItem(db, userId, params.id),
  );

  app.post(
    '/polls/:id/vote',
    {
      schema: {
        summary: 'Vote once. A second vote is 409, with the counts',
        params: idParams,
        body: z.object({ choice }),
        response: { 200: z.object({ counts }) },
      },
    },
    ({ userId, params, body }) => castVote(db, userId, params.id, body.choice),
  );

  app.post(
    '/quizzes/:id/attempts',
    {
      schema: {
        summary: 'Have a quiz marked. The best score is kept',
        params: idParams,
        body: z.object({ answers: z.array(choice).min(1).max(50) }),
        response: { 200: z.object({ score: z.number(), outOf: z.number(), bestScore: z.number() }) },
      },
    },
    ({ userId, params, body }) => markQuiz(db, userId, params.id, body.answers),
  );
}
