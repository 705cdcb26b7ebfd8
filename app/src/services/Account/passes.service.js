import { markerOf } from '@golf-community/rules/round/roundRights';
import { preferenceKey, preferences, savePreference } from '../Common/preferences.service';
import { scorekeeperFor } from '../Scoring/accountScorekeeper.service';
import { scoringStateFor } from '../Scoring/scoringState.service';
import { redeemPass } from './passes.api';

const PASSES_KEPT = 20;
const NONE = [];

/** The passes that a visitor or account has opened on this phone, latest first, each with its `secret`. */
export const passesOf = (holderId) => preferences.get()[preferenceKey(holderId, 'passes')] ?? NONE;

const keepPasses = (holderId, passes) =>
  savePreference(preferenceKey(holderId, 'passes'), passes.slice(0, PASSES_KEPT));

const othersThan = (pass, holderId) =>
  passesOf(holderId).filter((kept) => ['subjectId', 'roundId', 'card'].some((field) => kept[field] !== pass[field]));

/** Remembers a pass and fetches its card. Whatever was parked on that card is then sent again. */
async function takeUp(holderId, { playerId, ...pass }) {
  await keepPasses(holderId, [{ ...pass, openedAt: Date.now() }, ...othersThan(pass, holderId)]);
  const { roundId } = pass;
  if (!roundId) return;
  const keeper = scorekeeperFor(holderId);
  // Hole entry asks for the card again.
  await keeper.refresh(roundId).catch(() => {});
  const parked = keeper.outbox.entries.get().filter((entry) => entry.roundId === roundId && entry.refusal);
  for (const entry of parked) keeper.outbox.retry(entry);
  // That player may have left the card since.
  if (playerId) await keeper.act(roundId, { type: 'nameMarker', playerId }).catch(() => {});
}

/** Answers the pass. A guest becomes a visitor by it, and one that this phone has opened before needs no signal. */
export async function openPass(secret, { actorId, beginSession }) {
  try {
    const { token, holderId, pass } = await redeemPass(secret);
    if (holderId !== actorId) await beginSession({ token, user: { id: holderId, isVisitor: true } });
    await takeUp(holderId, { ...pass, secret });
    return pass;
  } catch (error) {
    const known = !error.isFinal && passesOf(actorId).find((pass) => pass.secret === secret);
    if (!known) throw error;
    return known;
  }
}

/** Gives a visitor's passes, unsent holes and unsaved taps to the account or new visitor that this phone has become. */
export async function handOnVisit(visitorId, heirId) {
  const [from, to] = [visitorId, heirId].map(scorekeeperFor);
  const [fromTaps, toTaps] = [visitorId, heirId].map(scoringStateFor);
  await Promise.all([from, to, fromTaps, toTaps].map(({ loading }) => loading));
  from.outbox.stop();
  await from.outbox.flush();

  const inherited = passesOf(visitorId).map((pass) => {
    const card = pass.roundId && from.cardOf(pass.roundId);
    return { ...pass, isInherited: true, playerId: card && markerOf(card, visitorId)?.playerId };
  });
  await keepPasses(heirId, [...inherited, ...passesOf(heirId)]);
  await to.takeOver(from.unsent());
  for (const note of Object.values(fromTaps.notes.get())) await toTaps.write(note.roundId, note);
}

/** Opens, as their new holder, the passes that a visitor handed on. Any that gets no answer waits for the next call. */
export async function openInheritedPasses(holderId) {
  for (const { secret, playerId } of passesOf(holderId).filter((pass) => pass.isInherited)) {
    try {
      await takeUp(holderId, { ...(await redeemPass(secret)).pass, secret, playerId });
    } catch (error) {
      if (!error.isFinal) return;
      await keepPasses(
        holderId,
        passesOf(holderId).filter((pass) => pass.secret !== secret),
      );
    }
  }
}
