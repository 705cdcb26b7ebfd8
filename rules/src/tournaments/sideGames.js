// Side games that the whole field plays. An event keeps each as `{ id, game, options }`.
import { BrokenRule } from '../common/brokenRule.js';
import { settleCalls } from '../games/calls.js';
import { GAMES } from '../games/games.js';
import { optionsProblem, wholeOptions } from '../games/options.js';
import { givesStrokes } from '../games/setup.js';
import { isMatchPlay } from './eventFormat.js';
import { lacksStrokeIndexes, teesInUse } from './eventTees.js';
import { eventHoles } from './tournament.js';

const MS_A_HOLE = 15 * 60_000;

/** Claimed on a flight's card, or given by the organiser. The others are read from the scores. */
export const isClaimed = ({ game }) => Boolean(GAMES[game].readsNoScores);

export const GAMES_ACROSS_FIELD = Object.keys(GAMES)
  .filter((game) => GAMES[game].acrossField)
  .sort((a, b) => isClaimed({ game: b }) - isClaimed({ game: a }));

export const sideGameName = ({ game, options }) => GAMES[game].acrossField.name?.(options) ?? GAMES[game].name;

export const withUsualOptions = ({ game, options }) => ({
  game,
  options: wholeOptions({ game, options: { ...GAMES[game].acrossField.usual, ...options } }),
});

export const claimedHoles = (event, { game, options }) =>
  GAMES[game].acrossField.numbers?.(eventHoles(event), options) ?? [];

/** "2.4 m" or "Net 2": what a hole was won with, or null. */
export const winningText = ({ game, options }, hole, unit) => GAMES[game].acrossField.text(hole, { options, unit });

/** Why this event, with its `entries`, cannot play a side game, or null. */
export function sideGameProblem(event, terms) {
  const name = sideGameName(terms);
  if (isClaimed(terms))
    return claimedHoles(event, terms).length > 0 ? null : `${name} needs a hole of this tournament.`;
  if (isMatchPlay(event)) return `${name} cannot be played across matches, where holes are conceded.`;
  const lacking = givesStrokes(terms) && teesInUse(event).find(lacksStrokeIndexes);
  return lacking ? `${name} cannot be worked out until the ${lacking.name} tee has stroke indexes.` : null;
}

/** A side game with all its options, or a BrokenRule. */
export function agreedSideGame(event, asked) {
  const terms = withUsualOptions(asked);
  const problem = optionsProblem(terms) ?? sideGameProblem(event, terms);
  if (problem) throw new BrokenRule('invalid', problem);
  return terms;
}

/** Those of its event that are claimed on a flight's card, on the same holes from every tee, and then its own. */
export function flightSideGames({ sideGames: own = [] }, event) {
  const onCard = (terms) => ({
    ...terms,
    options: { ...terms.options, holes: claimedHoles(event, terms) },
    play: null,
    allowance: 100,
    stake: null,
    sides: [],
    acrossField: true,
  });
  return [...event.sideGames.filter(isClaimed).map(onCard), ...own.filter((setup) => !setup.acrossField)];
}

/**
 * Answers `callsOn(number)`, a list for each flight, in the order in which the draw brings them to that hole. A call
 * stays with the flight that it was made in while that lasts, even if its player has since been moved.
 */
function callReader(terms, entries, cards) {
  const setup = { ...terms, sides: [entries.map(({ playerId }) => playerId)] };
  const called = cards.map((card) => ({ card, calls: settleCalls(setup, card.calls) }));
  return (number) => {
    const arrival = ({ card }) => Date.parse(card.startedAt) + card.order.indexOf(number) * MS_A_HOLE;
    return called
      .map(({ card, calls }) => ({ card, calls: calls.flatMap((made) => (made.number === number && made.call) || []) }))
      .filter(({ calls }) => calls.length > 0)
      .sort((a, b) => arrival(a) - arrival(b) || a.card.id.localeCompare(b.card.id))
      .map(({ calls }) => calls);
  };
}

export const mayWinSideGame = ({ status }) => status !== 'disqualified';

function holesWon(terms, { event, entries: field, rows, cards }) {
  const entries = field.filter(mayWinSideGame);
  const won = GAMES[terms.game].acrossField.winners({
    options: terms.options,
    holes: eventHoles(event),
    entries,
    rows: rows.filter((row) => row.line && mayWinSideGame(row)),
    callsOn: callReader(terms, entries, cards),
  });
  return won.map((hole) => {
    const award = event.awards.find(({ gameId, number }) => gameId === terms.id && number === hole.number);
    const winner = award && entries.find(({ id }) => id === award.entryId);
    if (!award || (award.entryId && !winner)) return { ...hole, awarded: false };
    return { ...hole, entryId: award.entryId, name: winner?.name ?? null, distance: award.distance, awarded: true };
  });
}

/**
 * Each side game with its `holes`: `{ number, entryId, name, awarded }` and what the game adds. The `cards` have their
 * log of `calls`, and the event has the organiser's `awards`, which overrule any claim.
 */
export function sideGameResults(standings) {
  const { event, entries } = standings;
  return event.sideGames.map((terms) => {
    const problem = sideGameProblem({ ...event, entries }, terms);
    return { ...terms, problem, holes: problem ? [] : holesWon(terms, standings) };
  });
}
