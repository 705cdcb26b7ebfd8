import { BrokenRule } from '@golf-community/rules/common/brokenRule';
import { LIMITS, pastLimit } from '@golf-community/rules/common/limits';
import { DatabaseUnavailable } from '../db/pool.js';
import { invalid, missing, Refusal, tooLarge } from '../http/refusals.js';

const BROKEN_RULE_STATUS = { invalid: 400, not_allowed: 403, conflict: 409 };
const POSTGRES_DATA_EXCEPTION = /^22...$/;
const POSTGRES_FOREIGN_KEY_VIOLATION = '23503';
const OUTAGE = { code: 'unavailable', message: 'The server cannot do that just now. Try again in a moment.' };

const isOutage = (error) => error instanceof DatabaseUnavailable || error.code === 'ENOSPC';

function describeIssue({ message, instancePath }) {
  const isOwnSentence = message.endsWith('.');
  return isOwnSentence ? message : `Check ${instancePath.slice(1) || 'the request'}. ${message}.`;
}

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof BrokenRule) return new Refusal(BROKEN_RULE_STATUS[error.kind], error.code, error.message);
  if (LIMITS[error.constraint]) return refusalFor(pastLimit({ ...LIMITS[error.constraint], message: error.message }));
  if (error.validation) {
    const [issue] = error.validation;
    const isUnknownId = error.validationContext === 'params' && issue.params.format === 'guid';
    return isUnknownId ? missing('item') : invalid(describeIssue(issue));
  }
  if (error.statusCode === 413) return tooLarge('That is too large to send.');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal(error.statusCode, 'invalid', error.message);
  if (POSTGRES_DATA_EXCEPTION.test(error.code)) return invalid('The request holds a value that cannot be stored.');
  if (error.code === POSTGRES_FOREIGN_KEY_VIOLATION) return missing('item');
  return null;
}

export function sendError(error, request, reply) {
  const refusal = refusalFor(error);
  if (!refusal) {
    request.log.error(error);
    if (isOutage(error)) return reply.code(503).header('retry-after', 5).send(OUTAGE);
    return reply.code(500).send({ code: 'server_error', message: 'Something went wrong on our side. Try again.' });
  }
  return reply.code(refusal.statusCode).send({ code: refusal.code, message: refusal.message, ...refusal.details });
}

export function errors(app) {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler({ config: { guest: true } }, (request, reply) => sendError(missing('page'), request, reply));
}
