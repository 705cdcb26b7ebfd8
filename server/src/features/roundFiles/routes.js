import { randomUUID } from 'node:crypto';
import { MAX_ROUND_FILE_BYTES } from '@golf-community/rules/handicap/roundFiles';
import { courseAnswersSchema, nameInFile } from '@golf-community/rules/schemas/roundFile';
import { z } from 'zod';
import { sendCsv } from '../../http/csv.js';
import { invalid } from '../../http/refusals.js';
import { idParams, listOf } from '../../http/shapes.js';
import { wholeList } from '../../http/paging.js';
import { allowSlowAnswer } from '../../longWork/pacing.js';
import { exportedRows } from './exportRounds.js';
import { importRounds, undoImport } from './importRounds.js';
import { importReport, pastImport } from './shapes.js';
import { listImports } from './store.js';

const LIMITED = { rateLimit: { max: 20 } };
// Base64 is a third longer, and the answers come beside it.
const MAX_BODY_BYTES = 1.4 * MAX_ROUND_FILE_BYTES;

const timeZone = z
  .string()
  .max(64)
  .default('UTC')
  .describe("The zone of the file's dates and times, such as Europe/London");

const answers = z.object({
  timeZone,
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  player: z
    .union([nameInFile, z.array(nameInFile).max(20)])
    .optional()
    .describe('Whose rounds to take, under one name or several. Empty takes those with no name'),
  sheet: nameInFile.optional().describe('Takes just this sheet of a workbook'),
});

function parsedJson(json, context) {
  try {
    return JSON.parse(json);
  } catch {
    context.addIssue({ code: 'custom', message: 'Give the courses as JSON.' });
    return z.NEVER;
  }
}

async function fileBodyRoutes(app) {
  // Within these routes a body is the file itself, whatever it is labelled.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, bytes) => bytes);

  app.post(
    '/me/rounds/import',
    {
      bodyLimit: MAX_ROUND_FILE_BYTES,
      config: LIMITED,
      schema: {
        summary: 'Import rounds from the CSV, XLSX, JSON or zip file that is the body',
        querystring: answers.extend({
          preview: z.stringbool().default(false).describe('Write nothing'),
          courses: z
            .string()
            .default('[]')
            .describe('Answers to courseQuestions, as JSON: [{ "name", "courseId", "tees" }]')
            .transform(parsedJson)
            .pipe(courseAnswersSchema),
        }),
        response: { 200: importReport },
      },
    },
    ({ userId, query, body }) => {
      if (!body) throw invalid('That file is empty.');
      return importRounds(app.db, body, { ...query, userId, importId: randomUUID() });
    },
  );
}

export default async function roundFileRoutes(app) {
  const { db } = app;
  app.addHook('preHandler', async (request) => allowSlowAnswer(request));
  await app.register(fileBodyRoutes);

  app.get(
    '/me/rounds.csv',
    { schema: { summary: "Export the caller's finished rounds and past scores", querystring: z.object({ timeZone }) } },
    async ({ userId, query }, reply) =>
      sendCsv(reply, 'golf-rounds.csv', await exportedRows(db, userId, query.timeZone)),
  );

  app.put(
    '/me/imports/:id',
    {
      bodyLimit: Math.round(MAX_BODY_BYTES),
      config: LIMITED,
      schema: {
        summary: "Import rounds under the caller's own id, with more answers than an address can hold",
        params: idParams,
        body: answers.extend({
          file: z.string().describe('In base64'),
          fileName: nameInFile.optional(),
          preview: z.boolean().default(false).describe('Write nothing'),
          courses: courseAnswersSchema.default([]),
        }),
        response: { 200: importReport },
      },
    },
    ({ userId, params, body: { file, ...given } }) =>
      importRounds(db, Buffer.from(file, 'base64'), { ...given, userId, importId: params.id }),
  );

  app.get(
    '/me/imports',
    { schema: { summary: "The caller's last 20 imports", response: { 200: listOf(pastImport) } } },
    async ({ userId }) => wholeList(await listImports(db, userId)),
  );

  app.delete(
    '/me/imports/:id',
    {
      schema: {
        summary: 'Undo an import, deleting the rounds that it added',
        params: idParams,
        response: { 200: z.object({ handicapIndex: z.number().nullable() }) },
      },
    },
    async ({ userId, params }) => ({ handicapIndex: await undoImport(db, userId, params.id) }),
  );
}
