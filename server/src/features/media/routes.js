import multipart from '@fastify/multipart';
import { MAX_UPLOAD_BYTES, MEDIA_LIMITS } from '@golf-community/rules/common/mediaLimits';
import { mediaUrl } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { found, invalid, tooLarge } from '../../http/refusals.js';
import { allowSlowAnswer } from '../../longWork/pacing.js';
import { user } from '../accounts/shapes.js';
import { findUser } from '../accounts/store.js';
import { addMedia } from './addMedia.js';
import { findVisibleMedia } from './audience.js';
import { fileKey, thumbnailKey } from './names.js';
import { sendFile } from './sendFile.js';
import { refuseWithoutRoom, setAvatar } from './store.js';
import { sweepHourly, sweepMedia } from './sweep.js';

const UPLOADS_A_MINUTE = 30;

/** Paths in the temporary folder, from which the files are removed when the request ends. */
async function receiveFiles(request) {
  const oneFile = invalid('Send one file, in a multipart field named "file".');
  if (!request.isMultipart()) throw oneFile;
  const { files } = await request.saveRequestFiles().catch((error) => {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(`That file is too large. ${MEDIA_LIMITS}`);
    throw error.syscall ? error : oneFile;
  });
  const pathOf = (field) => files.find(({ fieldname }) => fieldname === field)?.filepath;
  const [path, posterPath] = [pathOf('file'), pathOf('poster')];
  if (!path || (files.length > 1 && !posterPath)) throw oneFile;
  return { path, posterPath };
}

export default async function mediaRoutes(app) {
  const { db } = app;
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 2, fields: 10, fieldSize: 1000 } });
  sweepHourly(app);

  app.post(
    '/media',
    {
      config: { rateLimit: { max: UPLOADS_A_MINUTE } },
      schema: {
        summary: 'Upload a photo or video, as the multipart field "file", and a video\'s still as "poster"',
        description: MEDIA_LIMITS,
        consumes: ['multipart/form-data'],
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async (request) => {
      await refuseWithoutRoom(db, request.userId, Math.min(request.headers['content-length'] ?? 0, MAX_UPLOAD_BYTES));
      const { path, posterPath } = await receiveFiles(request);
      allowSlowAnswer(request);
      return { url: await addMedia(app, path, { uploaderId: request.userId, posterPath }) };
    },
  );

  app.get(
    '/media/:name',
    {
      config: { guest: true },
      schema: {
        summary: 'A photo or video, whole or by byte range',
        params: z.object({ name: z.string().max(100) }),
        querystring: z.object({
          expires: z.coerce.number().int().optional(),
          signature: z.string().max(100).optional(),
          size: z.enum(['small']).optional().describe("An image's thumbnail, or a video's poster"),
        }),
      },
    },
    async (request, reply) => {
      const { params, query, userId } = request;
      const { audience } = found(await findVisibleMedia(db, params.name, { ...query, userId }), 'file');
      const key = query.size ? thumbnailKey(params.name) : fileKey(params.name);
      const keeping = audience === 'public' ? 'public, max-age=31536000, immutable' : 'no-store';
      return sendFile(request, reply, key, keeping);
    },
  );

  app.put(
    '/me/avatar',
    {
      schema: {
        summary: 'Make an uploaded image the avatar, or remove it with null',
        body: z.object({ url: mediaUrl.nullable() }),
        response: { 200: user },
      },
    },
    async ({ userId, body }) => {
      await db.transaction((tx) => setAvatar(tx, userId, body.url));
      await sweepMedia(app);
      return findUser(db, userId);
    },
  );
}
