import { groupedBy } from '../common/groupedBy.js';
import { settleWrites } from '../round/scoreLog.js';
import { GAMES } from './games.js';
import { withIds } from './sides.js';

// A call is what cannot be read from strokes. It is `{ [kind]: playerId, ...details }`, where the kind is one of its
// game's `calls`.

const BLANK_DETAIL = { player: null, switch: false, number: null };

/** Every kind of call that any game has, by name. */
export const CALL_KINDS = Object.assign({}, ...Object.values(GAMES).map((game) => game.calls));

const kindOf = (call) => Object.keys(call).find((name) => name in CALL_KINDS);
const ruleFor = ({ game }, call) => GAMES[game].calls?.[kindOf(call)];
const detailsOf = (setup, call) => Object.entries(ruleFor(setup, call).details ?? {});

/** The player who makes a call, or is given it. */
export const callerOf = (call) => call[kindOf(call)];

/** Calls on one topic of a hole replace one another, or clash. */
export const topicOf = (call) => (CALL_KINDS[kindOf(call)]?.each ? `${kindOf(call)} ${callerOf(call)}` : kindOf(call));

/** Why a game cannot take a call, or null. */
export function callProblem(setup, call) {
  if (Object.keys(call).filter((name) => name in CALL_KINDS).length !== 1) return 'Make one call at a time.';
  if (!ruleFor(setup, call)) return `${GAMES[setup.game].name} has no call “${kindOf(call)}”.`;
  const others = detailsOf(setup, call).flatMap(([name, type]) => (type === 'player' && call[name]) || []);
  const named = [callerOf(call), ...others];
  if (!named.every((id) => setup.sides.some((ids) => ids.includes(id)))) return 'That player is not in this game.';
  return ruleFor(setup, call).problem?.(call) ?? null;
}

/** A call with each of its details and nothing else, so that two which mean the same are the same. */
export const wholeCall = (setup, call) => ({
  [kindOf(call)]: callerOf(call),
  ...Object.fromEntries(detailsOf(setup, call).map(([name, type]) => [name, call[name] ?? BLANK_DETAIL[type]])),
});

function meaningOf(setup, call) {
  const { meaning } = ruleFor(setup, call);
  if (meaning) return meaning(call, setup);
  return [callerOf(call), ...detailsOf(setup, call).map(([name]) => call[name])].join();
}

/** Reads a game's calls from a Round's log, as scores are read. Any that no longer fit the game are passed over. */
export function settleCalls(setup, log) {
  const fitting = log.filter((write) => write.gameId === setup.id && !callProblem(setup, write.call));
  const topics = groupedBy(fitting, (write) => `${write.number} ${topicOf(write.call)}`);
  const settled = [...topics.values()].map((writes) => {
    const { first, rivals, writeIds, held } = settleWrites(writes, (write) => meaningOf(setup, write.call));
    return {
      number: writes[0].number,
      topic: topicOf(writes[0].call),
      call: first?.call ?? null,
      writeIds,
      clash: rivals && rivals.map(({ call, authorId }) => ({ call, authorId })),
      held: held.map(({ writeId, call, cleared, authorId }) => ({ writeId, call, cleared, authorId })),
    };
  });
  return settled.sort((a, b) => a.number - b.number || (a.topic < b.topic ? -1 : 1));
}

/** The entry of a result's `calls` that this call would replace, if there is one. */
export const callStanding = (result, number, call) =>
  result.calls.find((made) => made.number === number && made.topic === topicOf(call));

export const callText = (result, call, nameOf) => ruleFor(result, call).text(nameOf(callerOf(call)), call, nameOf);

function offerOf(kind, rule, hole) {
  const { result, number } = hole;
  const made = result.calls.flatMap(({ call, number: on }) => (on === number && call?.[kind] ? call : []));
  const offer = rule.offer({ ...hole, made });
  if (!offer || offer.choices.length === 0) return [];
  const isSame = (a, b) => topicOf(a) === topicOf(b) && meaningOf(result, a) === meaningOf(result, b);
  const choices = offer.choices.map(({ label, call: given, chosen }) => {
    const call = wholeCall(result, given);
    return { label, call, chosen: chosen ?? made.some((other) => isSame(call, other)) };
  });
  const { prompt, asked = true, several = false, measure = null } = offer;
  const key = `${result.id} ${kind}`;
  return { key, gameId: result.id, number, prompt, asked: asked || made.length > 0, several, measure, choices };
}

/**
 * What can be called on a hole of a Card, in the games of the `players` being scored. One that is `asked` belongs on the
 * hole, and the rest in a menu.
 */
export function callsOffered(card, number, { nameOf, players = card.players }) {
  return card.games.flatMap((result) => {
    const here = withIds(result.sides.flat(), players);
    if (here.length === 0) return [];
    const everyone = withIds(result.sides.flat(), card.players);
    const hole = { result, number, order: card.order, players: everyone, here, nameOf };
    return Object.entries(GAMES[result.game].calls ?? {}).flatMap(([kind, rule]) => offerOf(kind, rule, hole));
  });
}
