/** A guest's line, a casual round's organiser and a departed owner are all null, which must match no actor. */
const isActor = (holderId, userId) => Boolean(userId) && holderId === userId;

export const lineOf = (round, userId) => round.players.find((player) => isActor(player.userId, userId));

/** Of a flight, or of the event itself. */
export const isOrganiser = ({ organiserId, secondOrganiserId }, userId) =>
  isActor(organiserId, userId) || isActor(secondOrganiserId, userId);

const runsRound = (round, userId) => isActor(round.ownerId, userId) || isOrganiser(round, userId);

/** True for those who play in a round or run it. */
export const belongsTo = (round, userId) => runsRound(round, userId) || lineOf(round, userId) !== undefined;

// A round that a phone stored before there were passes has no list.
export const markerOf = (round, userId) => round.markers?.find(({ id }) => id === userId);

/** The line that a pass's holder says is theirs. It gives them no right over it. */
export const markersLine = (round, userId) => round.players.find(({ id }) => id === markerOf(round, userId)?.playerId);

const holdsPassFor = (round, player, userId) =>
  round.markers?.some(({ id, card }) => id === userId && card === player.card) ?? false;

/** Someone who has only a scoring pass keeps the score, and decides nothing else. */
export const onlyMarks = (round, userId) => !belongsTo(round, userId) && markerOf(round, userId) !== undefined;

/** True for those who may change a round, as against friends who only watch it. */
export const takesPart = (round, userId) => belongsTo(round, userId) || markerOf(round, userId) !== undefined;

const sharesCard = (round, player, userId) => runsRound(round, userId) || lineOf(round, userId)?.card === player.card;

export const mayScoreFor = (round, player, userId) =>
  sharesCard(round, player, userId) || holdsPassFor(round, player, userId);

/** A pass for a casual round stops counting once every card is finished. A flight's lasts until the event's finish. */
export const hasPassRunOut = (round, player, userId) =>
  holdsPassFor(round, player, userId) &&
  !sharesCard(round, player, userId) &&
  !round.tournamentId &&
  round.players.every((line) => line.finished || line.retired);

// A round that a phone stored before blocks reached cards has no list.
export const isBlockedFrom = (player, userId) => player.blockedIds?.includes(userId) ?? false;

/** A day after play, a finished line changes only by its own player's hand. */
export const isSealedFrom = (player, userId) => Boolean(player.sealed) && !isActor(player.userId, userId);

export const isOutOfReach = (player, userId) => isBlockedFrom(player, userId) || isSealedFrom(player, userId);

/** After a tournament's finish, only its organiser can change a card. */
export const isClosedTo = (round, userId) => round.eventFinished && !isOrganiser(round, userId);

/** An entrant who is withdrawn, a no-return or disqualified can finish no card but their own. */
export const isOutOfEvent = (round, userId) =>
  Boolean(round.tournamentId && lineOf(round, userId)?.retired) && !isOrganiser(round, userId);

/** A disqualified player no longer marks for their partners. */
export function isBarredFrom(round, player, userId) {
  const own = lineOf(round, userId);
  return Boolean(round.disqualifiedIds?.includes(own?.id)) && own.id !== player.id && !isOrganiser(round, userId);
}

/** Why a golfer's write over a Card's score would be held, or null. An organiser's never is. */
export function lockOn(card, player, score, userId) {
  if (isOrganiser(card, userId)) return null;
  if (card.eventFinished) return 'event_finished';
  if (hasPassRunOut(card, player, userId)) return 'round_finished';
  if (isBarredFrom(card, player, userId)) return 'disqualified';
  if (score?.corrected) return 'corrected';
  if (isBlockedFrom(player, userId)) return 'blocked';
  return player.submitted ? 'submitted' : null;
}
