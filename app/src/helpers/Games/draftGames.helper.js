import { GAMES, usualPlay } from '@golf-community/rules/games/games';
import { modeFor, playsFor, usualSides } from '@golf-community/rules/games/offers';
import { idsOf, playersOn, SIDE_LETTERS } from '@golf-community/rules/games/sides';
import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { sideGameAmong } from './terms.helper';

// A draft holds only what the golfer chose. The rest of its games follows from who is playing now.

/** A four-ball that is still short of players keeps its sides, so that it can be set up in either order. */
function playIn({ game, play, mode, players }) {
  const plays = playsFor(game, players.length).map((offer) => offer.play);
  if (plays.includes(play)) return play;
  const usual = GAMES[game].alone ? null : usualPlay(mode, game);
  return usual || plays.length === 0 || plays.includes(usual) ? usual : plays[0];
}

/** Everyone keeps a side that they were given, and the others fill the usual sides in turn. */
function sidesIn(format, players) {
  const usual = usualSides(format, idsOf(players));
  if (!format.play) return usual;
  const sides = SIDE_LETTERS.map((letter) => idsOf(playersOn(letter, players)));
  for (const { id } of playersOn(null, players)) {
    sides.find((side, at) => side.length < (usual[at]?.length ?? Infinity)).push(id);
  }
  return sides.filter((side) => side.length > 0);
}

export const onSides = (players, { play, sides }) =>
  players.map((player) => ({
    ...player,
    side: play ? SIDE_LETTERS[sides.findIndex((side) => side.includes(player.id))] : null,
  }));

export function mainGameOf(draft) {
  const { id, game, options, stake, players } = draft;
  const play = playIn(draft);
  const sides = sidesIn({ game, play }, players);
  // Options were chosen for a play, and may mean nothing to the one that has taken its place.
  return { id, game, play, sides, options: play === draft.play ? options : {}, stake: sides.length > 1 ? stake : null };
}

/** The mode follows the game, except that a group holds any game and that no other holds a second card. */
export function modeOf({ mode, players }, main) {
  if (mode === 'group' || players.length > PLAYERS_ON_A_CARD) return mode;
  return main.play && players.length === 1 ? 'fourball' : modeFor(main);
}

/** A side game with null `sides` is for everyone, whoever comes or goes. */
export function sideGamesOf({ sideGames, players }, main) {
  const everyone = idsOf(players);
  return sideGames.map((terms) => {
    if (!terms.sides) return sideGameAmong(terms, everyone, { main });
    const sides = terms.sides.map((side) => side.filter((id) => everyone.includes(id))).filter((side) => side.length);
    return { ...terms, sides };
  });
}

/** A side game as a draft holds it. */
export function asDrafted(terms, players, main) {
  const isUsual = sideGameAmong(terms, idsOf(players), { main }).sides.join(';') === terms.sides.join(';');
  return { ...terms, sides: isUsual ? null : terms.sides };
}
