import { paperSchema } from '@golf-community/rules/schemas/tournament';
import { paperProblem, PAPERS } from '@golf-community/rules/tournaments/papers';
import { conflict } from '../../http/refusals.js';
import { idParams } from '../../http/shapes.js';
import { threadQueue } from '../../longWork/threadQueue.js';
import { makePasses } from '../passes/store.js';
import { paperContent } from './paper/content.js';
import { startingFlights } from './paper/starts.js';
import { asOrganiser, findVisibleEvent, listFlights, lockEvent } from './store.js';

const askPrinter = threadQueue(new URL('paper/printerThread.js', import.meta.url), {
  mostWaiting: 8,
  whenBusy: 'Many things are being printed just now. Try again in a minute.',
  whenTooMuch: 'That is too much to print at once.',
});

/** Gives each flight the `link` of a new scoring pass. */
async function withLinks(tx, request, flights) {
  const event = asOrganiser(await lockEvent(tx, request.params.id, request.userId), request.userId);
  const standing = new Set((await listFlights(tx, event.id)).map(({ id }) => id));
  if (!flights.every(({ id }) => standing.has(id)))
    throw conflict('redrawn', 'The flights have just changed. Try again.');
  const jobs = flights.map(({ id }) => ({ role: 'score', roundId: id, card: 1 }));
  const passes = await makePasses(tx, request, { subject: 'tournament', subjectId: event.id }, jobs);
  return flights.map((flight, at) => ({ ...flight, link: passes[at].url }));
}

export default async function paperRoutes(app) {
  const { db, readStandings } = app;

  async function jobFor(request) {
    const { kind, size, codes } = request.body;
    const standings = await readStandings(request.params.id);
    const { event } = standings;
    const drawn = startingFlights(standings, await listFlights(db, event.id));
    const problem = paperProblem(kind, { ...event, flights: drawn });
    if (problem) throw conflict('nothing_to_print', problem);
    const hasCodes = codes && PAPERS[kind].hasCodes && event.status !== 'finished';
    const flights = hasCodes ? await db.transaction((tx) => withLinks(tx, request, drawn)) : drawn;
    return { size, content: paperContent({ ...standings, flights }, request.body) };
  }

  app.post(
    '/tournaments/:id/papers',
    {
      config: { rateLimit: { max: 20 } },
      schema: {
        summary: 'Scorecards, a tee sheet, cart signs or the results, as a PDF',
        params: idParams,
        body: paperSchema,
      },
    },
    async (request, reply) => {
      asOrganiser(await findVisibleEvent(db, request.params.id, request.userId), request.userId);
      const pdf = await askPrinter(() => jobFor(request));
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="${request.body.kind}.pdf"`)
        .send(Buffer.from(pdf));
    },
  );
}
