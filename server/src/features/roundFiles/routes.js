import { MAX_ROUND_FILE_BYTES } from '@golf-community/rules/roundFiles';
import { z } from 'zod';
import { sendCsv } from '../../http/csv.js';
import { invalid } from '../../http/refusals.js';
import { exportedRows } from './exportRounds.js';
import { importRounds } from './importRounds.js';

const IMPORTS_A_MINUTE = 20;

const timeZone = z
  .string()
  .max(64)
  .default('UTC')
  .describe("The zone of the file's dates and times, such as Europe/London");

const importReport = z.object({
  dateQuestion: z
    .object({ example: z.string(), dayFirst: z.string(), monthFirst: z.string() })
    .nullable()
    .describe('Set, with no rows, when the dates read either way. Send the file again with dateOrder'),
  rows: z.array(
    z.object({
      number: z.int(),
      outcome: z.enum(['submitted', 'kept', 'duplicate', 'left_out']),
      note: z.string().nullable(),
      date: z.string().nullable(),
      courseName: z.string().nullable(),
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
