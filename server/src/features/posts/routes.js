import { commentSchema, postSchema } from '@golf-community/rules/schemas/circle';
import { z } from 'zod';
import { cursor } from '../../http/paging.js';
import { done, idParams, listOf } from '../../http/shapes.js';
import { requireMember } from '../groups/store.js';
import { sweepMedia } from '../media/sweep.js';
import { addComment, deleteComment, listComments } from './comments.js';
import { readFeed, readGroupPosts, readPost } from './readPosts.js';
import { comment, post } from './shapes.js';
import { createPost, deletePost, setLike } from './store.js';

const querystring = z.object({ cursor });
const atTypingSpeed = { rateLimit: { max: 60 } };

export default async function postRoutes(app) {
  const { db } = app;
  const byId = (summary, answer, more) => ({
    schema: { summary, params: idParams, response: { 200: answer }, ...more },
  });

  app.get(
    '/feed',
    {
      schema: {
        summary: 'Posts by the caller, their friends and their groups, newest first',
        querystring,
        response: { 200: listOf(post) },
      },
    },
    ({ userId, query }) => readFeed(db, userId, query.cursor),
  );

  app.get(
    '/groups/:id/posts',
    byId("A group's posts, newest first", listOf(post), { querystring }),
    async ({ userId, params, query }) => {
      await requireMember(db, userId, params.id);
      return readGroupPosts(db, userId, params.id, query.cursor);
    },
  );

  app.post(
    '/posts',
    {
      config: atTypingSpeed,
      schema: { summary: 'Post to friends, or to a group', body: postSchema, response: { 200: post } },
    },
    async ({ userId, body }) => readPost(db, userId, await db.transaction((tx) => createPost(tx, userId, body))),
  );

  app.get('/posts/:id', byId('One post', post), ({ userId, params }) => readPost(db, userId, params.id));

  app.delete('/posts/:id', byId('Delete a post, with its comments and files', done), async ({ userId, params }) => {
    await db.transaction((tx) => deletePost(tx, userId, params.id));
    await sweepMedia(app);
    return {};
  });

  for (const [verb, liked] of Object.entries({ put: true, delete: false })) {
    app[verb]('/posts/:id/like', byId(liked ? 'Like a post' : 'Take back a like', post), async ({ userId, params }) => {
      await setLike(db, userId, params.id, liked);
      return readPost(db, userId, params.id);
    });
  }

  app.get(
    '/posts/:id/comments',
    byId("A post's comments, newest first", listOf(comment), { querystring }),
    ({ userId, params, query }) => listComments(db, userId, params.id, query.cursor),
  );

  app.post(
    '/posts/:id/comments',
    { config: atTypingSpeed, ...byId('Comment on a post', comment, { body: commentSchema }) },
    ({ userId, params, body }) => db.transaction((tx) => addComment(tx, userId, params.id, body)),
  );

  app.delete('/comments/:id', byId('Delete a comment', done), async ({ userId, params }) => {
    await deleteComment(db, userId, params.id);
    return {};
  });
}
