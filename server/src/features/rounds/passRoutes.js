import { claimableLines, withLineClaimed } from '@golf-community/rules/round/claims';
import { id } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { found, invalid, notAllowed } from '../../http/refusals.js';
import { done, idParams } from '../../http/shapes.js';
import { notify } from '../inbox/store.js';
import { claim, lodgeClaim, takeClaims } from '../passes/claims.js';
import { offerPasses } from '../passes/subjects.js';
import { actOnRound, saveRound } from './saveRound.js';
import { lockVisibleRound } from './store.js';

const subject = 'round';
const url = '/rounds/:id';

async function lockAsHost(tx, roundId, userId) {
  const round = found(await lockVisibleRound(tx, roundId, userId), 'round');
  if (round.tournamentId) throw notAllowed('For a flight, the organiser does that in the tournament.');
  if (round.ownerId !== userId) throw notAllowed('Only the owner of the round can do that.');
  return round;
}

const titleOf = async (db, pass) =>
  (await db.one('select course_name from rounds where id = $1', [pass.subjectId]))?.courseName;

function cardToScore(_tx, round, { card = round.mode === 'group' ? null : 1 }) {
  if (!round.players.some((player) => player.card === card)) throw invalid('Choose one of the cards in this round.');
  return { roundId: round.id, card };
}

const hostOf = async (db, roundId, userId) =>
  found(await db.one('select owner_id from rounds where id = $1 and can_see_round($1, $2)', [roundId, userId]), 'round')
    .ownerId;

async function answer(tx, round, { userId, playerId }, isApproved) {
  if (isApproved) await saveRound(tx, round, withLineClaimed(round, playerId, userId), round.ownerId);
  const kind = isApproved ? 'line_given' : 'line_refused';
  await notify(tx, [userId], { kind, actorId: round.ownerId, subjectId: round.id, detail: round.courseName });
}

async function claimLine(tx, { id: roundId, playerId }, userId) {
  const round = found(await lockVisibleRound(tx, roundId, userId), 'round');
  const line = claimableLines(round, userId).find((player) => player.id === playerId);
  const { holdsPass } = await tx.one('select holds_pass($1, $2, $3)', [subject, roundId, userId]);
  if (!line || !holdsPass) throw notAllowed("Only someone with the round's link can claim a guest's line.");
  const lodged = await lodgeClaim(tx, { subject, subjectId: roundId, hostId: round.ownerId }, { playerId }, userId);
  const detail = `${line.name} at ${round.courseName}`;
  await notify(tx, [round.ownerId], { kind: 'line_asked', actorId: userId, subjectId: roundId, detail });
  return lodged;
}

async function nameMarker(tx, roundId, playerId, holderId) {
  const round = await actOnRound(tx, roundId, { type: 'nameMarker', playerId }, holderId);
  const shared = round.tournamentId ? ['tournament', round.tournamentId] : [subject, round.id];
  await tx.run(
    `insert into marker_lines values ($1, $2, $3, $4)
     on conflict (holder_id, subject, subject_id) do update set player_id = $4`,
    [holderId, ...shared, round.markers.find((marker) => marker.id === holderId).playerId],
  );
  return {};
}

export default async function passRoutes(app) {
  const { db } = app;
  offerPasses(app, { subject, url, lockAsHost, titleOf, cardToScore });
  takeClaims(app, { subject, url, lockAsHost, hostOf, answer });

  app.put(
    `${url}/marker`,
    {
      config: { pass: 'score' },
      schema: {
        summary: 'Say which player holds this scoring pass. It is fixed once they have scored under that name',
        params: idParams,
        body: z.object({ playerId: id }),
        response: { 200: done },
      },
    },
    ({ params, body, userId }) => db.transaction((tx) => nameMarker(tx, params.id, body.playerId, userId)),
  );

  app.post(
    `${url}/players/:playerId/claim`,
    {
      schema: {
        summary: "Ask the owner for a guest's line, as an account that holds the round's pass",
        params: idParams.extend({ playerId: id }),
        response: { 200: claim },
      },
    },
    ({ params, userId }) => db.transaction((tx) => claimLine(tx, params, userId)),
  );
}
