import { randomUUID } from 'node:crypto';
import { BrokenRule } from '@golf-community/rules/common/brokenRule';
import { onSameBall } from '@golf-community/rules/games/setup';
import { savesLeft } from '@golf-community/rules/round/fullLog';
import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { underCurrentIds } from '@golf-community/rules/round/sameGuest';
import { loggedWrite, writesFor } from '@golf-community/rules/round/scoreWrites';
import { LRUCache } from 'lru-cache';
import { batched } from '../../db/batched.js';
import { actOnRound } from './saveRound.js';
import { loadRound } from './store.js';
import { appendScores } from './writeRows.js';

const CACHED_PLAYERS = 20000;

/**
 * Saves one hole's scores. A routine save is checked against a remembered copy of the round's set-up and shares a
 * commit with other phones' saves; the database takes it only if that set-up and the caller's session still stand. Anything
 * else, every refusal included, is decided afresh under the round's lock.
 */
export function holeSaver(db, { awaitsItsDay, refuseEarlyPlay, scoreAcrossFlights }) {
  const append = batched((batch) => appendScores(db, batch));
  const setups = new LRUCache({
    maxSize: CACHED_PLAYERS,
    sizeCalculation: ({ round }) => round.players.length,
    ignoreFetchAbort: true,
    async fetchMethod(roundId) {
      const loaded = await loadRound(db, roundId);
      const corrections = loaded?.round.writes.filter((write) => write.correction);
      const isEarly = loaded?.round.tournamentId && (await awaitsItsDay(db, { roundId }));
      return (
        loaded && {
          ...loaded,
          isEarly,
          savesLeft: savesLeft(loaded.round),
          round: { ...loaded.round, writes: corrections },
        }
      );
    },
  });

  return async function saveHole(roundId, number, givenScores, caller) {
    const { userId, presumedHash } = caller;
    const scores = givenScores.map((score) => ({ ...score, writeId: score.writeId ?? randomUUID() }));
    const action = { type: 'score', number, scores };

    const setup = await setups.fetch(roundId);
    const writes = setup && !setup.isEarly && setup.savesLeft-- > 0 && routineWrites(setup.round, action, userId);
    const isLogged = writes && (await append({ roundId, setupVersion: setup.setupVersion, writes, presumedHash }));
    if (isLogged) return { held: [] };

    await caller.confirmSession();
    setups.delete(roundId);
    return db.transaction(async (tx) => {
      await refuseEarlyPlay(tx, { roundId }, userId);
      const held = await scoreAcrossFlights(tx, roundId, action, userId);
      return { held: held ?? (await scoreOnCard(tx, roundId, action, userId)) };
    });
  };
}

async function scoreOnCard(tx, roundId, action, userId) {
  const round = await actOnRound(tx, roundId, action, userId);
  return action.scores
    .filter((score) => loggedWrite(round, underCurrentIds(round, score)).held)
    .map((score) => score.playerId);
}

/** The writes when they need nothing but the log, else null. A refusal is null too, as the set-up may be stale. */
function routineWrites(round, action, userId) {
  const finished = round.players.filter((player) => player.finished).flatMap((player) => onSameBall(round, player));
  const isFinished = ({ playerId }) => finished.some((player) => player.id === playerId);
  if (isOrganiser(round, userId) || action.scores.some(isFinished)) return null;
  try {
    const writes = writesFor(round, action, userId);
    return writes.some((write) => write.held || write.cleared) ? null : writes;
  } catch (error) {
    if (error instanceof BrokenRule) return null;
    throw error;
  }
}
