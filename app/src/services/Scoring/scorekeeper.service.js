import { BrokenRule } from '@golf-community/rules/common/brokenRule';
import { callStanding } from '@golf-community/rules/games/calls';
import { buildCard } from '@golf-community/rules/round/card';
import { holeOn, scoreOn } from '@golf-community/rules/round/cardProgress';
import { applyAction } from '@golf-community/rules/round/roundActions';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { newRound } from '@golf-community/rules/round/roundSetup';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, sameItems } from '../../helpers/Common/store.helper';
import { playerOf } from '../../helpers/Scoring/draft.helper';
import { withEntry, withOutbox } from '../../helpers/Scoring/outbox.helper';
import { openRecordStorage } from '../Common/recordStorage.service';
import { createKeptRounds } from './keptRounds.service';
import { deliverEntry, fetchRound } from './outbox.api';
import { createOutbox } from './outbox.service';

/**
 * One account's rounds on this phone: the last server state of each, with the outbox laid over it.
 * `beforeChange(card, round)` is awaited before a Card gives way to a merged round, the server's newer one, or null.
 */
export function createScorekeeper({ userId, storage, http, newId, beforeChange }) {
  const isLoaded = createStore(false);
  const delivered = createStore(null);
  const outboxRows = openRecordStorage(storage, 'outbox', userId);
  const roundRows = openRecordStorage(storage, 'round', userId, { copies: true });
  const outbox = createOutbox({ recordStorage: outboxRows, deliver, newId });
  const entriesOf = (roundId) => outbox.entries.get().filter((entry) => entry.roundId === roundId);
  const hasUnsent = (roundId) => entriesOf(roundId).length > 0;
  const kept = createKeptRounds({ recordStorage: roundRows, userId, hasUnsent });
  const load = () => Promise.all([outbox.load(), kept.load()]);
  const loading = load().then(() => isLoaded.set(true));
  outboxRows.watch(() => load().then(outbox.flush));
  roundRows.watch(load);

  const views = new Map();
  function viewOf(roundId) {
    const record = kept.records.get()[roundId];
    const inputs = [record?.isGone ? undefined : record?.round, ...entriesOf(roundId)];
    const last = views.get(roundId);
    if (last && sameItems(last.inputs, inputs)) return last;
    const [served, ...entries] = inputs;
    // Unchanged parts keep their identity, so a sync that changes nothing works out and redraws nothing.
    const round = replaceEqualDeep(last?.round, withOutbox(served, entries, userId));
    const card = round === last?.round ? last.card : round && (round.card ?? buildCard(round));
    const view = { inputs, round, card: replaceEqualDeep(last?.card, card) };
    views.set(roundId, view);
    return view;
  }

  /** The accepted entry joins the kept round before it leaves the outbox, so it shows throughout. */
  async function deliver(entry) {
    const answer = await deliverEntry(http, entry);
    if (entry.roundId) {
      const record = kept.records.get()[entry.roundId];
      const round = withEntry(record?.round, entry, userId);
      await (round ? kept.put({ ...record, round, etag: null }) : kept.drop([entry.roundId]));
    }
    delivered.set({ entry, answer });
  }

  let timesForgotten = 0;
  function forgetSent() {
    timesForgotten += 1;
    return loading.then(kept.dropSent);
  }

  /** Fetches the server's state. An answer is dropped if a newer state, or signing out, overtook it on its way. */
  async function refresh(roundId) {
    await loading;
    if (entriesOf(roundId).some((entry) => entry.type === 'start')) return;
    const [asked, forgottenThen] = [kept.records.get()[roundId], timesForgotten];
    const warn = (round) => asked && viewOf(roundId).card && beforeChange?.(viewOf(roundId).card, round);
    try {
      const fresh = await fetchRound(http, roundId, asked?.etag);
      if (fresh) await warn(fresh.round);
      if (fresh && kept.records.get()[roundId] === asked && timesForgotten === forgottenThen) await kept.put(fresh);
    } catch (error) {
      if (error.code === 'missing') {
        await warn(null);
        await kept.lose(roundId);
      }
      throw error;
    }
  }

  /** Fetches a round unless this phone is ahead of the server, or already has the state with this ETag. */
  async function catchUp(roundId, etag) {
    const isCurrent = Boolean(etag) && etag === kept.records.get()[roundId]?.etag;
    if (!isCurrent && !hasUnsent(roundId)) await refresh(roundId);
  }

  function teeOf(roundId, teeSetId) {
    const players = viewOf(roundId).round?.players.filter((player) => player.tee.id === teeSetId) ?? [];
    return (lineOf({ players }, userId) ?? players[0])?.tee;
  }

  // Actions take turns, so that each is checked against the one before it.
  let lastTurn = loading;
  const inTurn =
    (work) =>
    (...args) =>
      (lastTurn = lastTurn.catch(() => loading).then(() => work(...args)));

  async function startRound(setup) {
    const players = setup.players.map((player) => ({ id: newId(), ...player }));
    const sideGames = setup.sideGames?.map((terms) => ({ id: newId(), ...terms }));
    const request = { id: newId(), startedAt: new Date().toISOString(), ...setup, players, sideGames };
    const { id, courseName } = newRound(request, userId);
    if (!viewOf(id).round) await outbox.add({ type: 'start', roundId: id, courseName, request });
    return viewOf(id).card;
  }

  /** `onStored(card)` runs before the new Card is drawn, so that whatever it changes is drawn with it. */
  async function act(roundId, given, onStored) {
    const { round, card } = viewOf(roundId);
    if (!round) throw new BrokenRule('invalid', 'That round is no longer on this phone.');
    const action = asSent(given, card, userId, newId);
    applyAction(round, action, userId);
    await kept.pin(roundId);
    await outbox.add({ ...action, roundId, courseName: round.courseName }, () => onStored?.(viewOf(roundId).card));
    return viewOf(roundId).card;
  }

  async function mergeGuests(roundId, playerIds) {
    const { round, card } = viewOf(roundId);
    const action = { type: 'mergeGuests', playerIds };
    await beforeChange?.(card, applyAction(round, action, userId));
    return inTurn(act)(roundId, action);
  }

  /** Takes on another scorekeeper's `unsent()` entries, to be judged afresh, and the rounds that they stand on. */
  async function takeOver({ entries, records }) {
    // Who a marker said they were is not the next one's to send.
    for (const entry of entries) if (entry.type !== 'nameMarker') await outbox.add({ ...entry, refusal: null });
    for (const { round } of records) if (!kept.records.get()[round.id]) await kept.put({ round, etag: null });
  }

  const addForCourse = ({ id, name }, action) => outbox.add({ ...action, courseId: id, courseName: name });

  return {
    outbox,
    delivered,
    loading,
    refresh,
    catchUp,
    startRound: inTurn(startRound),
    act: inTurn(act),
    mergeGuests,
    takeOver: inTurn(takeOver),
    unsent: () => ({
      entries: outbox.entries.get(),
      records: Object.values(kept.records.get()).filter(({ round }) => hasUnsent(round.id)),
    }),
    addCourse: inTurn((course) => outbox.add({ type: 'addCourse', course, courseName: course.name })),
    addTee: inTurn((course, tee) => addForCourse(course, { type: 'addTee', tee })),
    removeTee: inTurn((course, tee) => addForCourse(course, { type: 'removeTee', tee })),
    confirmTee: inTurn((course, tee) => addForCourse(course, { type: 'confirmTee', tee })),
    answerProposal: inTurn((course, answer) => addForCourse(course, { type: 'answerProposal', ...answer })),
    markHole: inTurn((course, change) => addForCourse(course, { type: 'markHole', ...change })),
    noteHole: inTurn((course, number, text) => addForCourse(course, { type: 'noteHole', number, text })),
    isLoaded: isLoaded.get,
    needsUpdate: outboxRows.hasNewerRows,
    cardOf: (roundId) => viewOf(roundId).card,
    /** The round's whole copy of a tee, the golfer's own if they are on it, where a Card has just the holes being played. */
    teeOf,
    /** The round with all that this phone scored on it, refused or not, even once the server has lost it. */
    roundAsScored: (roundId) =>
      withOutbox(
        kept.records.get()[roundId]?.round,
        entriesOf(roundId).map((entry) => ({ ...entry, refusal: null })),
        userId,
      ),
    cards() {
      const ids = [...Object.keys(kept.records.get()), ...outbox.entries.get().map((entry) => entry.roundId)];
      return [...new Set(ids)].flatMap((id) => (id && viewOf(id).card) || []);
    },
    forgetSent,
    forgetAll: () => loading.then(outbox.clear).then(forgetSent),
    subscribe(listener) {
      const stops = [isLoaded, outbox.entries, kept.records].map((store) => store.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** Adds ids, and what the phone was showing, so that the action means the same whenever it arrives. */
function asSent(action, card, userId, newId) {
  if (action.type === 'addPlayer') return { ...action, player: { id: newId(), ...action.player } };
  if (action.type === 'submit') return { ...action, playerId: lineOf(card, userId)?.id };
  if (action.type === 'putGame') return action.gameId ? action : { ...action, gameId: newId(), isNew: true };
  if (action.type === 'call')
    return { ...action, writeId: newId(), replaces: action.replaces ?? callShowing(card, action) };
  if (action.type === 'pay') {
    const seen = card.payments.map(({ id }) => id);
    return { ...action, payment: { ...action.payment, id: newId(), currency: card.currency, seen } };
  }
  if (action.type !== 'score') return action;
  const scores = action.scores.map((score) => ({ ...score, writeId: newId(), ...showing(card, score, action.number) }));
  return { ...action, scores };
}

/** A score replaces the writes on the card now, unless it names the ones that were showing when it was entered. */
function showing(card, { playerId, replaces }, number) {
  const player = playerOf(card, playerId);
  return player && { par: holeOn(player, number)?.par, replaces: replaces ?? scoreOn(player, number)?.writeIds ?? [] };
}

function callShowing({ games }, { gameId, number, call }) {
  const result = games.find(({ id }) => id === gameId);
  return (result && callStanding(result, number, call)?.writeIds) ?? [];
}
