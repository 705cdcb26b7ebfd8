import compress from '@fastify/compress';
import helmet from '@fastify/helmet';

export async function headers(app) {
  await app.register(helmet, {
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
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
}
