import { readdirSync } from 'node:fs';
import Fastify from 'fastify';
import { followMergedCourses } from './features/courses/merging.js';
import { avatarsForGolfersOnly } from './features/media/audience.js';
import { seriesPlay } from './features/series/seriesPlay.js';
import { flightPlay } from './features/tournaments/flightPlay.js';
import { standingsReader } from './features/tournaments/standings.js';
import { withoutSecrets } from './http/logging.js';
import { noteRequests } from './longWork/pacing.js';
import { bodies } from './plugins/bodies.js';
import { docs } from './plugins/docs.js';
import { errors, sendError } from './plugins/errors.js';
import { headers } from './plugins/headers.js';
import { limits } from './plugins/limits.js';
import { session } from './plugins/session.js';
import { webApp } from './plugins/webApp.js';
import { openFiles } from './storage/files.js';

const FEATURES = new URL('features/', import.meta.url);
const MAX_BODY_BYTES = 1024 * 1024;
const SLOWEST_UPLOAD_MS = 10 * 60_000;
const SILENT_CONNECTION_MS = 60_000;

/** Builds the API without listening. Every `features/<name>/routes.js` is registered. */
export async function buildApp({ config, db }) {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, serializers: withoutSecrets },
    trustProxy: config.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    connectionTimeout: SILENT_CONNECTION_MS,
    // An address that cannot be decoded is refused before any hook runs.
    frameworkErrors: (error, request, reply) =>
      app.addSecurityHeaders(request, reply, () => sendError(error, request, reply)),
  });
  app.decorate('config', config);
  app.decorate('db', db);
  app.decorate('files', openFiles(config));
  app.decorate('flightPlay', flightPlay);
  app.decorate('passSubjects', new Map());
  app.decorate('readStandings', standingsReader(db));
  app.decorate('seriesPlay', seriesPlay(db, app.readStandings));

  for (const plugin of [
    errors,
    noteRequests,
    bodies,
    headers,
    session,
    avatarsForGolfersOnly,
    limits,
    followMergedCourses,
    docs,
    webApp,
  ])
    await plugin(app);
  for (const feature of readdirSync(FEATURES)) app.register(import(new URL(`${feature}/routes.js`, FEATURES)));
  return app;
}
