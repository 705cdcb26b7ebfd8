import { GAMES, playOf } from '@golf-community/rules/games/games';
import { gamesFor, playsFor, usualSides } from '@golf-community/rules/games/offers';
import { optionsOf, stakeOf } from '@golf-community/rules/games/options';
import { gameProblem, ownGames, usualAllowance } from '@golf-community/rules/games/setup';
import { dotted, namesText } from '../Common/wording.helper';
import { nameIn } from '../Scoring/cardText.helper';
import { amountText } from './stakes.helper';

// A game's terms are what its players agree: `{ game, play, sides, options, stake, allowance }`.
// A `round` here is `{ players, currency, main }`, the last being the main game's terms, in set-up or in play.

/** A side game starts on the main game's sides where it can, and with one ball a side it must. */
export function startingSides(terms, playerIds, { main }) {
  const roundSides = main.sides.filter((side) => side.every((id) => playerIds.includes(id)));
  const sharesSides = terms.play && main.play && roundSides.length > 1 && roundSides.flat().length === playerIds.length;
  return sharesSides || playOf(terms).oneBall ? roundSides : usualSides(terms, playerIds);
}

export const sidePlays = (game, playerCount, { main }) => playsFor(game, playerCount, { roundPlay: main.play });

/** A side game among these players, keeping its play while that suits so many. */
export function sideGameAmong(terms, playerIds, round) {
  const plays = sidePlays(terms.game, playerIds.length, round).map(({ play }) => play);
  const suits = plays.length === 0 || plays.includes(terms.play);
  const played = suits ? terms : { ...terms, play: plays[0], options: {} };
  return { ...played, sides: startingSides(played, playerIds, round) };
}

/** The side games that these players can start, each with its usual `terms`. */
export const sideGameOffers = (playerIds, round) =>
  gamesFor(playerIds.length, { roundPlay: round.main.play })
    .map((offer) => ({ ...offer, terms: sideGameAmong({ game: offer.game, stake: null }, playerIds, round) }))
    .filter(({ terms }) => terms.sides.length > 1 && !gameProblem(terms));

export const playingIds = ({ players }) => players.filter((player) => !player.retired).map((player) => player.id);

function playersText({ play, sides }, round) {
  const nameOf = nameIn(round);
  if (play && sides.length <= 3) return sides.map((side) => side.map(nameOf).join(' & ')).join(' v ');
  return sides.length > 0 && sides.flat().length < round.players.length && namesText(sides.flat().map(nameOf));
}

/** What was agreed beyond the game's name. The rule follows, unless it has been read on the way to agreeing that. */
export function termsText(terms, round) {
  const switchedOn = optionsOf(terms).filter(({ kind, value, usual }) => kind === 'switch' && value && !usual);
  const agreed = dotted([
    playersText(terms, round),
    terms.stake && `${stakeOf(terms).label}: ${amountText(terms.stake, round.currency)}`,
    ...switchedOn.map(({ label }) => label),
  ]);
  const needsRule = !agreed || (terms === round.main && !terms.stake);
  return [agreed, needsRule && GAMES[terms.game].rule].filter(Boolean).join('\n');
}

/** The terms of each game on a Card, the main one first. A usual allowance is left out, so that it follows the players. */
export const termsOn = (card) =>
  ownGames(card).map((result) => {
    const { id, game, play, sides, options, stake, allowance } = result;
    return { id, game, play, sides, options, stake, ...(allowance !== usualAllowance(result) && { allowance }) };
  });
