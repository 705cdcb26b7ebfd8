import { IncomingMessage, ServerResponse } from 'node:http';
import compress from '@fastify/compress';
import helmet from 'helmet';

/** Helmet's headers never vary, so it runs once. @fastify/helmet would build them again for every request. */
function headersSetBy(middleware) {
  const response = new ServerResponse(new IncomingMessage());
  middleware(response.req, response, (error) => {
    if (error) throw error;
  });
  return response.getHeaders();
}

export async function headers(app) {
  const issuers = app.config.OPENID_PROVIDERS.map(({ issuer }) => new URL(issuer).origin);
  const hasSocialSignIn = issuers.length > 0;
  const secure = helmet({
    // The provider's pop-up has to hand its answer back to the page that opened it.
    crossOriginOpenerPolicy: !hasSocialSignIn,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        mediaSrc: ["'self'", 'blob:', 'https:'],
        // A provider's token endpoint need not be on its issuer's host.
        connectSrc: ["'self'", 'data:', 'blob:', ...(hasSocialSignIn ? ['https:', ...issuers] : [])],
        // A club may serve plain HTTP on its own network.
        upgradeInsecureRequests: null,
      },
    },
  });
  // Unless a route says otherwise. A phone's own HTTP cache would keep a golfer's answers past signing out.
  const usual = { ...headersSetBy(secure), 'cache-control': 'no-store' };
  app.decorate('addSecurityHeaders', (_request, reply, done) => {
    reply.headers(usual);
    done();
  });
  app.addHook('onRequest', app.addSecurityHeaders);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
}
