import compress from '@fastify/compress';
import helmet from 'helmet';

export async function headers(app) {
  const issuers = app.config.OPENID_PROVIDERS.map(({ issuer }) => new URL(issuer).origin);
  const hasSocialSignIn = issuers.length > 0;
  // Built once here; @fastify/helmet would build it again for every request.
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
  app.decorate('addSecurityHeaders', (request, reply, done) => {
    // Unless a route says otherwise. A phone's own HTTP cache would keep a golfer's answers past signing out.
    reply.raw.setHeader('cache-control', 'no-store');
    secure(request.raw, reply.raw, done);
  });
  app.addHook('onRequest', app.addSecurityHeaders);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
}
