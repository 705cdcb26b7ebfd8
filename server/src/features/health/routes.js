import { z } from 'zod';

export default async function healthRoutes(app) {
  app.get(
    '/health',
    {
      config: { guest: true, rateLimit: false },
      schema: { summary: 'Answers once the database does', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    () => app.db.one(`select 'ok' as status`),
  );
}
