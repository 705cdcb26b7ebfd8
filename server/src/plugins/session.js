import { isOfDeletedAccount, sessionFinder } from '../features/accounts/sessions.js';
import { noSession, Refusal } from '../http/refusals.js';

/** Every route needs a session unless it sets `config: { guest: true }`, where `userId` may then be null. */
export function session(app) {
  const findUserId = sessionFinder(app.db);
  app.decorateRequest('token', null);
  app.decorateRequest('userId', null);

  app.addHook('onRequest', async (request) => {
    request.token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1] ?? null;
    if (request.token) request.userId = await findUserId(request.token);
    if (request.userId || request.is404 || request.routeOptions.config.guest) return;
    const isDeleted = request.token && (await isOfDeletedAccount(app.db, request.token));
    throw isDeleted ? new Refusal(401, 'account_deleted', 'This account has been deleted.') : noSession();
  });
}
