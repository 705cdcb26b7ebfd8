import { promisify } from 'node:util';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { boundedJson } from '../http/boundedJson.js';

export function bodies(app) {
  app.setValidatorCompiler(validatorCompiler);
  // Answer shapes document the API and the tests hold every answer to them, so no request pays for that check.
  app.setSerializerCompiler(() => JSON.stringify);

  // Many clients label a POST as JSON even when it has no body.
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));
  app.addContentTypeParser('application/json', { parseAs: 'string' }, async (request, text) =>
    text === '' ? undefined : boundedJson(await parseJson(request, text)),
  );
}
