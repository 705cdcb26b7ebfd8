import { GAMES_BY_MODE } from '@golf-community/rules/games/games';
import { playersOn, SIDES } from '@golf-community/rules/games/sides';
import { chosenAllowance, PLACES_IN, withSides } from '@golf-community/rules/round/roundSetup';
import { newId } from '../helpers/Device/id.helper';
import { playersToRepeat } from '../helpers/Rounds/roundPlan.helper';

/** A null `teeId` is the round's tee, and a null `side` is left to the rules. */
export const draftPlayer = (player) => ({ teeId: null, side: null, card: 1, ...player, id: newId() });

/** A round being set up. Null for `allowance` or `startHole` means the usual one. */
export const freshDraft = (user, course, declaredIndex) => ({
  id: newId(),
  course,
  teeId: null,
  mode: 'individual',
  game: GAMES_BY_MODE.individual[0],
  allowance: null,
  layout: 'all',
  startHole: null,
  visibility: 'circle',
  players: [draftPlayer({ userId: user.id, name: user.displayName, declaredIndex })],
});

export function draftRepeating(card) {
  const { teeSetId, mode, game, layout, startHole, visibility } = card;
  const allowance = chosenAllowance(card);
  const players = playersToRepeat(card).map(
    ({ userId, guestName, name, index, declaredIndex, side, card: cardNumber, tee }) => {
      const teeId = tee.id === teeSetId ? null : tee.id;
      return draftPlayer({ userId, guestName, name, index, declaredIndex, side, card: cardNumber, teeId });
    },
  );
  const course = { id: card.courseId, name: card.courseName };
  return { id: newId(), course, teeId: teeSetId, mode, game, allowance, layout, startHole, visibility, players };
}

function withoutEmptyCards(players) {
  const numbers = [...new Set(players.map((player) => player.card))].sort((a, b) => a - b);
  return players.map((player) => ({ ...player, card: numbers.indexOf(player.card) + 1 }));
}

const changing = (players, id, changes) =>
  players.map((player) => (player.id === id ? { ...player, ...changes } : player));

/** Everyone keeps their side, unless that leaves one empty or overfull. */
function onPlayableSides(players) {
  const sizes = SIDES.map((side) => playersOn(side, players).length);
  const isPlayable = sizes.every((size) => size > 0 && size <= PLACES_IN.side);
  return isPlayable ? players : players.map((player) => ({ ...player, side: null }));
}

const CHANGES = {
  set: (_draft, { changes }) => changes,

  chooseMode: (draft, { mode }) => (mode === draft.mode ? {} : { mode, game: GAMES_BY_MODE[mode][0], allowance: null }),

  addPlayers: (draft, { players }) => ({ players: [...draft.players, ...players] }),

  changePlayer: ({ players }, { id, changes }) => ({ players: changing(players, id, changes) }),

  removePlayer({ mode, players }, { id }) {
    const asShown = mode === 'fourball' ? withSides(players) : players;
    return { players: withoutEmptyCards(onPlayableSides(asShown.filter((player) => player.id !== id))) };
  },

  /** Moving to a full side or card swaps places with its last player. */
  movePlayer(draft, { id, field, to }) {
    const players = field === 'side' ? withSides(draft.players) : draft.players;
    const from = players.find((player) => player.id === id)[field];
    const there = players.filter((player) => player[field] === to && player.id !== id);
    const swapped = there.length < PLACES_IN[field] ? players : changing(players, there.at(-1).id, { [field]: from });
    return { players: withoutEmptyCards(changing(swapped, id, { [field]: to })) };
  },

  /** Everyone who was on the tee `fromId` goes to its corrected copy. */
  replaceTee: ({ players }, { fromId, toId }) => ({
    players: players.map((player) => (player.teeId === fromId ? { ...player, teeId: toId } : player)),
  }),
};

export const reviseDraft = (draft, action) => ({ ...draft, ...CHANGES[action.type](draft, action) });
