import compress from '@fastify/compress';
import helmet from 'helmet';

export async function headers(app) {
  // Built once here; @fastify/helmet would build it again for every request.
  const secure = helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        mediaSrc: ["'self'", 'blob:', 'https:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // A club may serve plain HTTP on its own network.
        upgradeInsecureRequests: null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, done));
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
}
