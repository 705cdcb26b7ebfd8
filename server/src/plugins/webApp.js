import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';

const WEB_BUILD = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const SAMPLE_FILES = fileURLToPath(new URL('../samples/files', import.meta.url));
const FIXED_NAMES = ['favicon.ico', 'manifest.webmanifest', 'service-worker.js'];
export const publicPage = { config: { guest: true, rateLimit: false }, schema: { hide: true } };

/** A script that changes when the page's security headers do, which tells the service worker to fetch the page again. */
function sendPagePolicy(reply) {
  const policy = createHash('sha256').update(reply.getHeader('content-security-policy')).digest('hex');
  return reply.type('text/javascript').send(`self.PAGE_POLICY = '${policy}';`);
}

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
    if (path === 'page-policy.js') return sendPagePolicy(reply);
    // Two releases' pages can have the same size and date, which is all that these validators go by.
    return reply.sendFile(FIXED_NAMES.includes(path) ? path : 'index.html', { etag: false, lastModified: false });
  });
}
