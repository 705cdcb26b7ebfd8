import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { id } from '@golf-community/rules/schemas/fields';
import { invalid } from '../../http/refusals.js';
import { idParams } from '../../http/shapes.js';
import { takeClaims } from '../passes/claims.js';
import { offerPasses } from '../passes/subjects.js';
import { answerClaim, claimEntry, unlinkEntry } from './claims.js';
import { findEntry } from './entries.js';
import { findFlight } from './flights.js';
import { answersTournament, organiserChange } from './organiserChange.js';
import { entry } from './shapes.js';
import { asOrganiser, findVisibleEvent, lockEvent, shownEntry } from './store.js';

const subject = 'tournament';
const url = '/tournaments/:id';
const params = idParams.extend({ entryId: id });

const lockAsHost = async (tx, eventId, userId) => asOrganiser(await lockEvent(tx, eventId, userId), userId);

/** A card from an earlier draw leads nowhere. */
async function titleOf(db, { subjectId, roundId }) {
  const event = await db.one(
    `select name from tournaments
     where id = $1 and ($2::uuid is null or exists (select from rounds where id = $2 and tournament_id = $1))`,
    [subjectId, roundId],
  );
  return event?.name;
}

async function cardToScore(tx, event, { flightId }) {
  if (!flightId) throw invalid('Choose the flight to score.');
  return { roundId: (await findFlight(tx, event, flightId)).id, card: 1 };
}

async function hostOf(db, eventId, userId) {
  const event = await findVisibleEvent(db, eventId, userId, { orByPass: true });
  return isOrganiser(event, userId) ? userId : event.organiserId;
}

export default async function passRoutes(app) {
  const { db } = app;
  offerPasses(app, { subject, url, lockAsHost, titleOf, cardToScore });
  async function answer(tx, event, claim, isApproved) {
    await answerClaim(tx, event, claim, isApproved);
    if (isApproved) await app.seriesPlay.followLink(tx, event, claim.entryId);
  }
  takeClaims(app, { subject, url, lockAsHost, hostOf, answer });

  app.post(
    `${url}/entries/:entryId/claim`,
    answersTournament({
      summary: "Take a listed name, or ask the organiser for it. It is the caller's once it has their `userId`",
      params,
      response: { 200: entry },
    }),
    ({ params: { id: eventId, entryId }, userId }) =>
      db.transaction(async (tx) => {
        const event = await lockEvent(tx, eventId, userId, { orByPass: true });
        await claimEntry(tx, event, await findEntry(tx, event, entryId), userId);
        return shownEntry(await findEntry(tx, event, entryId));
      }),
  );

  app.post(
    `${url}/entries/:entryId/unlink`,
    answersTournament({ summary: 'Take a listed name, with its scores, back from the account that has it', params }),
    organiserChange(db, async (tx, event, request) => {
      await unlinkEntry(tx, event, await findEntry(tx, event, request.params.entryId));
      await app.seriesPlay.followLink(tx, event, request.params.entryId);
    }),
  );
}
