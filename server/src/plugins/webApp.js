import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';

const WEB_BUILD = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const SAMPLE_FILES = fileURLToPath(new URL('../samples/files', import.meta.url));
const publicPage = { config: { guest: true, rateLimit: false }, schema: { hide: true } };

/** Serves the app's web build. Its bundles and assets have hashed names; every other path is a screen. */
export async function webApp(app) {
  // The API runs without a web build, so a missing one is no cause for a warning.
  await app.register(serveFiles, { root: WEB_BUILD, serve: false, preCompressed: true, suppressWarning: true });

  app.get('/', publicPage, (_request, reply) => reply.redirect('/app/'));
  // A phone's video player takes no data URL, as the sample pictures are.
  app.get('/samples/*', publicPage, (request, reply) => reply.sendFile(request.params['*'], SAMPLE_FILES));
  app.get('/app', publicPage, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', publicPage, (request, reply) => {
    const path = request.params['*'];
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(path === 'favicon.ico' ? path : 'index.html');
  });
}
