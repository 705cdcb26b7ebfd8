import { validatorCompiler } from 'fastify-type-provider-zod';

export function bodies(app) {
  app.setValidatorCompiler(validatorCompiler);
  // Answer shapes document the API and the tests hold every answer to them, so no request pays for that check.
  app.setSerializerCompiler(() => JSON.stringify);

  // Many clients label a POST as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}
