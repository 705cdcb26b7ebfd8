import { LRUCache } from 'lru-cache';
import { digest, isOfDeletedAccount, sessionFinder } from '../features/accounts/sessions.js';
import { isVisitorsToken, visitorFinder } from '../features/passes/holders.js';
import { noSession, Refusal } from '../http/refusals.js';

const REMEMBERED_OWNERS = 20_000;

function refusalOf(visitor, role) {
  if (!visitor) return new Refusal(401, 'pass_ended', 'This link has ended. Ask for a new one.');
  if (!role) return new Refusal(403, 'account_needed', 'Sign in to do that.');
  return role === 'score' && !visitor.mayScore && new Refusal(403, 'watching_only', 'That takes a scoring link.');
}

/**
 * Every route needs a session unless it sets `config: { guest: true }`, where `userId` may then be null. One that sets
 * `pass: 'watch'` or `'score'` also takes a visitor with such a pass, whose own id is then the `userId`. One that
 * gives `findSession(token, request)` answers the `userId` itself, from a statement that it needs anyway.
 *
 * A token never changes hands, so a route with `presumesSession` is given the owner found last time, and the token's
 * `presumedHash`. It must check that in the statement that does its work, or else call `request.confirmSession()` first.
 */
export function session(app) {
  const findUserId = sessionFinder(app.db);
  const findVisitor = visitorFinder(app.db);
  const owners = new LRUCache({ max: REMEMBERED_OWNERS });
  app.decorateRequest('token', null);
  app.decorateRequest('userId', null);
  app.decorateRequest('presumedHash', null);

  async function admitVisitor(request) {
    const { guest, pass } = request.routeOptions.config;
    if (request.is404 || (guest && !pass)) return;
    const visitor = await findVisitor(request.token);
    const refusal = refusalOf(visitor, pass);
    if (!refusal) request.userId = visitor.id;
    else if (!guest) throw refusal;
  }

  async function admitGolfer(request) {
    const { guest, presumesSession, findSession = findUserId } = request.routeOptions.config;
    if (request.token) request.userId = await findSession(request.token, request);
    if (request.userId && presumesSession) owners.set(digest(request.token), request.userId);
    if (request.userId || request.is404 || guest) return;
    const isDeleted = request.token && (await isOfDeletedAccount(app.db, request.token));
    throw isDeleted ? new Refusal(401, 'account_deleted', 'This account has been deleted.') : noSession();
  }

  function presumeSession(request) {
    const tokenHash = request.token && request.routeOptions.config.presumesSession && digest(request.token);
    if (!owners.has(tokenHash)) return false;
    request.userId = owners.get(tokenHash);
    request.presumedHash = tokenHash;
    return true;
  }

  app.decorateRequest('confirmSession', async function () {
    if (!this.presumedHash) return;
    owners.delete(this.presumedHash);
    this.presumedHash = null;
    await admitGolfer(this);
  });

  app.addHook('onRequest', async (request) => {
    request.token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1] ?? null;
    if (request.token && isVisitorsToken(request.token)) await admitVisitor(request);
    else if (!presumeSession(request)) await admitGolfer(request);
  });
}

/** The error handler of a route that presumes its session, so that an ended one is told so before any other refusal. */
export async function refuseSessionFirst(error, request) {
  if (error.statusCode < 500) await request.confirmSession();
  throw error;
}
