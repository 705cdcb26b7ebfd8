import { onSameBall } from '@golf-community/rules/games/setup';
import { buildCard } from '@golf-community/rules/round/card';
import { writesByHole } from '@golf-community/rules/round/scoreLog';
import { standingsOf } from '@golf-community/rules/tournaments/standings';
import { LRUCache } from 'lru-cache';
import { found } from '../../http/refusals.js';
import { inBatches, mapPaced } from '../../longWork/pacing.js';
import { loadRounds } from '../rounds/store.js';
import { findEvent, listEntries } from './store.js';

const CACHED_CARDS = 2000;
const CACHED_FIELDS = 200;
const CARDS_A_STEP = 6;

/** Answers `ballOf(playerId)`, which is the same for partners who play one ball. */
function ballFinder(round) {
  const balls = new Map();
  for (const line of round.players) balls.set(line.id, onSameBall(round, line)[0].id);
  return (playerId) => balls.get(playerId);
}

/**
 * The Card with its log of `calls`, for the field's side games, and with `rewritesOn(playerId, number)`: the log of a
 * hole that was written more than once, for the final check.
 */
function cardToCheck(round) {
  const ballOf = ballFinder(round);
  const writesOn = writesByHole(round.writes, ballOf);
  const rewrites = round.writes.filter(({ playerId, number }) => writesOn(playerId, number).length > 1);
  return { ...buildCard(round), calls: round.calls, rewritesOn: writesByHole(rewrites, ballOf) };
}

/**
 * Answers `readStandings(eventId)`, which gives the `event` and its `cards`, with the rules' `standingsOf` them. A new
 * score costs one card's rebuilding, as the rest are remembered by version.
 */
export function standingsReader(db) {
  const keptCards = new LRUCache({ max: CACHED_CARDS });
  const keptFields = new LRUCache({ max: CACHED_FIELDS });

  const isStale = ({ id, version }) => keptCards.get(id)?.version !== version;

  async function currentCards(versions) {
    const kept = new Map(versions.map(({ id }) => [id, keptCards.get(id)]));
    const staleIds = versions.filter(isStale).map(({ id }) => id);
    await mapPaced(inBatches(staleIds, CARDS_A_STEP), async (ids) => {
      for (const { round, version } of await loadRounds(db, ids)) {
        kept.set(round.id, { version, card: cardToCheck(round) });
        keptCards.set(round.id, kept.get(round.id));
      }
    });
    return [...kept.values()].flatMap((record) => record?.card ?? []);
  }

  /** An event with no scores is read afresh, since gaining or losing them changes its status and not its version. */
  async function currentField(eventId, version, cards) {
    const kept = keptFields.get(eventId);
    const hasScores = cards.some((card) => card.players.some((line) => line.thru > 0));
    if (hasScores && kept?.version === version && kept.event.status !== 'open') return kept;
    const event = found(await findEvent(db, eventId), 'tournament');
    const field = { version, event, entries: await listEntries(db, eventId) };
    keptFields.set(eventId, field);
    return field;
  }

  async function currentVersions(eventId) {
    const versions = await db.one(
      `select version as event, (select coalesce(json_agg(json_build_object('id', id, 'version', version)), '[]')
         from rounds where tournament_id = $1) as cards
       from tournaments where id = $1`,
      [eventId],
    );
    return found(versions, 'tournament');
  }

  return async function readStandings(eventId) {
    let versions = await currentVersions(eventId);
    // Many cards take several steps, between which a player could change flights. So they are caught up with first.
    if (versions.cards.filter(isStale).length > CARDS_A_STEP) {
      await currentCards(versions.cards);
      versions = await currentVersions(eventId);
    }
    const cards = await currentCards(versions.cards);
    const { event, entries } = await currentField(eventId, versions.event, cards);
    return { event, cards, ...standingsOf(event, entries, cards) };
  };
}
