import { idParams } from '../../http/shapes.js';
import { tournament } from './shapes.js';
import { asOrganiser, describeEvent, lockEvent } from './store.js';

export const answersTournament = (schema) => ({
  schema: { params: idParams, response: { 200: tournament }, ...schema },
});

/** A handler that runs `change(tx, event, request)` for the organiser alone. It answers the event unless `change` does. */
export const organiserChange = (db, change) => (request) =>
  db.transaction(async (tx) => {
    const event = asOrganiser(await lockEvent(tx, request.params.id, request.userId), request.userId);
    return (await change(tx, event, request)) ?? describeEvent(tx, event.id);
  });
