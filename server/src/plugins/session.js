import { isOfDeletedAccount, sessionFinder } from '../features/accounts/sessions.js';
import { isVisitorsToken, visitorFinder } from '../features/passes/holders.js';
import { noSession, Refusal } from '../http/refusals.js';

function refusalOf(visitor, role) {
  if (!visitor) return new Refusal(401, 'pass_ended', 'This link has ended. Ask for a new one.');
  if (!role) return new Refusal(403, 'account_needed', 'Sign in to do that.');
  return role === 'score' && !visitor.mayScore && new Refusal(403, 'watching_only', 'That takes a scoring link.');
}

/**
 * Every route needs a session unless it sets `config: { guest: true }`, where `userId` may then be null. One that sets
 * `pass: 'watch'` or `'score'` also takes a visitor with such a pass, whose own id is then the `userId`.
 */
export function session(app) {
  const findUserId = sessionFinder(app.db);
  const findVisitor = visitorFinder(app.db);
  app.decorateRequest('token', null);
  app.decorateRequest('userId', null);

  async function admitVisitor(request) {
    const { guest, pass } = request.routeOptions.config;
    if (request.is404 || (guest && !pass)) return;
    const visitor = await findVisitor(request.token);
    const refusal = refusalOf(visitor, pass);
    if (!refusal) request.userId = visitor.id;
    else if (!guest) throw refusal;
  }

  app.addHook('onRequest', async (request) => {
    request.token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1] ?? null;
    if (request.token && isVisitorsToken(request.token)) return admitVisitor(request);
    if (request.token) request.userId = await findUserId(request.token);
    if (request.userId || request.is404 || request.routeOptions.config.guest) return;
    const isDeleted = request.token && (await isOfDeletedAccount(app.db, request.token));
    throw isDeleted ? new Refusal(401, 'account_deleted', 'This account has been deleted.') : noSession();
  });
}
