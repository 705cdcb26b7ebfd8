import { MAX_ROUND_FILE_BYTES } from '@golf-community/rules/handicap/roundFiles';
import { id } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { sendCsv } from '../../http/csv.js';
import { invalid } from '../../http/refusals.js';
import { exportedRows } from './exportRounds.js';
import { importRounds } from './importRounds.js';
import { MAX_NAME_LENGTH } from './readCard.js';

const IMPORTS_A_MINUTE = 20;

const timeZone = z
  .string()
  .max(64)
  .default('UTC')
  .describe("The zone of the file's dates and times, such as Europe/London");

const name = z.string().max(MAX_NAME_LENGTH);
const text = z.string().nullable();

function parsedJson(json, context) {
  try {
    return JSON.parse(json);
  } catch {
    context.addIssue({ code: 'custom', message: 'Give the courses as JSON.' });
    return z.NEVER;
  }
}

const courseAnswers = z
  .string()
  .default('[]')
  .describe('Answers to courseQuestions, as JSON: [{ "name", "courseId" }]. A null courseId is none of the choices')
  .transform(parsedJson)
  .pipe(z.array(z.object({ name, courseId: id.nullable() })));

const courseQuestion = z.object({
  name: z.string(),
  rounds: z.int(),
  choices: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      town: text,
      region: text,
      country: z.string(),
      known: z.boolean().describe('The golfer added it or has played it'),
    }),
  ),
});

const importReport = z.object({
  playerQuestion: z
    .object({ names: z.array(z.string()), hasUnnamed: z.boolean().optional() })
    .nullable()
    .describe('Set, with no rows, when the file holds several golfers. Send the file again with player'),
  courseQuestions: z.array(courseQuestion).describe('Names that fit several courses. Send the file again with courses'),
  dateQuestion: z
    .object({ example: z.string(), dayFirst: z.string(), monthFirst: z.string() })
    .nullable()
    .describe('Set, with no rows, when the dates read either way. Send the file again with dateOrder'),
  rows: z.array(
    z.object({
      number: z.int(),
      outcome: z.enum(['submitted', 'kept', 'duplicate', 'needs_course', 'left_out']),
      note: text,
      date: text,
      courseName: text,
      town: text,
      gross: z.number().nullable(),
    }),
  ),
  handicapIndex: z.number().nullable().describe('With these rounds added'),
});

export default async function roundFileRoutes(app) {
  // Within these routes a body is the file itself, whatever it is labelled.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, bytes) => bytes);

  app.get(
    '/me/rounds.csv',
    { schema: { summary: "Export the caller's finished rounds", querystring: z.object({ timeZone }) } },
    async ({ userId, query }, reply) =>
      sendCsv(reply, 'golf-rounds.csv', await exportedRows(app.db, userId, query.timeZone)),
  );

  app.post(
    '/me/rounds/import',
    {
      bodyLimit: MAX_ROUND_FILE_BYTES,
      config: { rateLimit: { max: IMPORTS_A_MINUTE } },
      schema: {
        summary: 'Import rounds from the CSV or XLSX file that is the body',
        querystring: z.object({
          timeZone,
          preview: z.stringbool().default(false).describe('Write nothing'),
          dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
          player: name.optional().describe('Whose rounds to take. Empty takes those with no name'),
          courses: courseAnswers,
        }),
        response: { 200: importReport },
      },
    },
    ({ userId, query, body }) => {
      if (!body) throw invalid('That file is empty.');
      return importRounds(app.db, body, { ...query, userId });
    },
  );
}
