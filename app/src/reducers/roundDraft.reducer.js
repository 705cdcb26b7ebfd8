import { GAMES_BY_MODE } from '@golf-community/rules/games/games';
import { gameProblem } from '@golf-community/rules/games/setup';
import { largestOf, sidesAmong } from '@golf-community/rules/games/sides';
import { chosenAllowance, PLACES_IN } from '@golf-community/rules/round/roundSetup';
import { newId } from '../helpers/Device/id.helper';
import { asDrafted, mainGameOf, onSides } from '../helpers/Games/draftGames.helper';
import { termsOn } from '../helpers/Games/terms.helper';
import { carriedHandicap } from '../helpers/Handicap/playingIndex.helper';
import { playersToRepeat } from '../helpers/Rounds/roundPlan.helper';

/** A null `teeId` is the round's tee, and a null `side` is left to the rules. */
export const draftPlayer = (player) => ({ teeId: null, side: null, card: 1, ...player, id: newId() });

const onUsualTerms = (game) => ({ game, options: {}, stake: null, allowance: null });

/** A round being set up. Null for `allowance` or `startHole` means the usual one, and so does having no `play`. */
export const freshDraft = (user, course, lastLine) => ({
  id: newId(),
  course,
  teeId: null,
  mode: 'individual',
  ...onUsualTerms(GAMES_BY_MODE.individual[0]),
  currency: null,
  sideGames: [],
  layout: 'all',
  startHole: null,
  visibility: 'circle',
  players: [draftPlayer({ userId: user.id, name: user.displayName, ...(lastLine && carriedHandicap(lastLine)) })],
});

/** The games of a Card for the `players` who take the places of its `lines`. One that has lost its players is dropped. */
function gamesRepeating(card, lines, players) {
  const successorOf = (id) => players[lines.findIndex((line) => line.id === id)]?.id ?? [];
  const [main, ...others] = termsOn(card).map((terms) => ({
    ...terms,
    id: newId(),
    sides: terms.sides.map((side) => side.flatMap(successorOf)).filter((side) => side.length > 0),
  }));
  const { game, play, options, stake } = main;
  const sideGames = others.filter((terms) => !gameProblem(terms)).map((terms) => asDrafted(terms, players, main));
  return { game, play, options, stake, sideGames, currency: card.currency, allowance: chosenAllowance(card) };
}

export function draftRepeating(card) {
  const { teeSetId, mode, layout, startHole, visibility } = card;
  const lines = playersToRepeat(card);
  const players = lines.map((line) => {
    const { userId, guestName, name, side, card: cardNumber, tee } = line;
    const teeId = tee.id === teeSetId ? null : tee.id;
    return draftPlayer({ userId, guestName, name, ...carriedHandicap(line), side, card: cardNumber, teeId });
  });
  const course = { id: card.courseId, name: card.courseName };
  const games = gamesRepeating(card, lines, players);
  return { id: newId(), course, teeId: teeSetId, mode, ...games, layout, startHole, visibility, players };
}

function withoutEmptyCards(players) {
  const numbers = [...new Set(players.map((player) => player.card))].sort((a, b) => a - b);
  return players.map((player) => ({ ...player, card: numbers.indexOf(player.card) + 1 }));
}

const changing = (players, id, changes) =>
  players.map((player) => (player.id === id ? { ...player, ...changes } : player));

const withoutSides = (players) => players.map((player) => ({ ...player, side: null }));

const CHANGES = {
  set: (_draft, { changes }) => changes,

  chooseMode: ({ players }, { mode }) =>
    mode === 'tournament'
      ? { mode }
      : { mode, ...onUsualTerms(GAMES_BY_MODE[mode][0]), play: undefined, players: withoutSides(players) },

  /** Everyone keeps their side, unless the new game cannot be played that way. */
  chooseGame(draft, { game, play = draft.play }) {
    const changes = { ...onUsualTerms(game), play };
    return gameProblem(mainGameOf({ ...draft, ...changes }))
      ? { ...changes, players: withoutSides(draft.players) }
      : changes;
  },

  /** Golfers who play alone go on the card in the order agreed. */
  agreeMainGame(draft, { terms, currency }) {
    const { play, options, stake, sides } = terms;
    const players = play ? draft.players : sides.map(([id]) => draft.players.find((player) => player.id === id));
    const allowance = play === mainGameOf(draft).play ? draft.allowance : null;
    return { play, options, stake, allowance, currency, players: onSides(players, terms) };
  },

  agreeSideGame(draft, { terms, currency }) {
    const drafted = asDrafted(terms, draft.players, mainGameOf(draft));
    const sideGames = draft.sideGames.map((other) => (other.id === terms.id ? drafted : other));
    return { currency, sideGames: sideGames.includes(drafted) ? sideGames : [...sideGames, drafted] };
  },

  dropGame: ({ sideGames }, { id }) => ({ sideGames: sideGames.filter((terms) => terms.id !== id) }),

  addPlayers: (draft, { players }) => ({
    mode: players.some((player) => player.card > 1) ? 'group' : draft.mode,
    players: [...draft.players, ...players],
  }),

  changePlayer: ({ players }, { id, changes }) => ({ players: changing(players, id, changes) }),

  /** The others keep their sides, unless that leaves one empty. */
  removePlayer(draft, { id }) {
    const main = mainGameOf(draft);
    const staying = onSides(draft.players, main).filter((player) => player.id !== id);
    return {
      players: withoutEmptyCards(sidesAmong(staying).length < main.sides.length ? withoutSides(staying) : staying),
    };
  },

  /** Moving to a full side or card swaps places with its last player. */
  movePlayer(draft, { id, field, to }) {
    const main = mainGameOf(draft);
    const players = field === 'side' ? onSides(draft.players, main) : draft.players;
    const places = Math.max(PLACES_IN[field], largestOf(main.sides));
    const from = players.find((player) => player.id === id)[field];
    const there = players.filter((player) => player[field] === to && player.id !== id);
    const swapped = there.length < places ? players : changing(players, there.at(-1).id, { [field]: from });
    return { players: withoutEmptyCards(changing(swapped, id, { [field]: to })) };
  },

  /** Everyone who was on the tee `fromId` goes to its corrected copy. */
  replaceTee: ({ players }, { fromId, toId }) => ({
    players: players.map((player) => (player.teeId === fromId ? { ...player, teeId: toId } : player)),
  }),
};

export const reviseDraft = (draft, action) => ({ ...draft, ...CHANGES[action.type](draft, action) });
