import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export async function docs(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Golf Community API',
        version: '0.1.0',
        description: 'Lists are `{ items, nextCursor }`. Errors are `{ code, message }`, with a message fit to show.',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema, url } = jsonSchemaTransform(document);
      return { url, schema: { ...schema, security: document.route.config?.guest ? [] : [{ session: [] }] } };
    },
  });
  app.get('/openapi.json', { config: { guest: true }, schema: { hide: true } }, () => app.swagger());
}
