import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const BEARER = { type: 'http', scheme: 'bearer' };

const securityOf = ({ guest, pass } = {}) => (guest ? [] : [{ session: [] }, ...(pass ? [{ pass: [pass] }] : [])]);

export async function docs(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Golf Community API',
        version: '0.2.0',
        description: 'Lists are `{ items, nextCursor }`. Errors are `{ code, message }`, with a message fit to show.',
      },
      components: { securitySchemes: { session: BEARER, pass: BEARER } },
    },
    transform(document) {
      const { schema, url } = jsonSchemaTransform(document);
      return { url, schema: { ...schema, security: securityOf(document.route.config) } };
    },
  });
  app.get('/openapi.json', { config: { guest: true }, schema: { hide: true } }, () => app.swagger());
}
