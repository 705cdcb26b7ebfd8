import { ROUTES } from '../../constants/routes.constants';

const LANDINGS = {
  round: (roundId) => [ROUTES.LIVE_ROUND, { roundId }],
  tournament: (tournamentId, tv) => [tv ? ROUTES.BIG_SCREEN : ROUTES.TOURNAMENT, { tournamentId }],
};

/** The screen that a pass opens, and its params. */
export const landingOf = ({ subject, subjectId, roundId, card }, tv) =>
  roundId ? [ROUTES.HOLE_ENTRY, { roundId, card }] : LANDINGS[subject](subjectId, tv);

export const sharedEvent = (subjectId) => ({ subject: 'tournament', subjectId });

/** A flight's passes and claims are those of its tournament. */
export const sharedRound = ({ id, tournamentId }) =>
  tournamentId ? sharedEvent(tournamentId) : { subject: 'round', subjectId: id };

/** A Card's lines that have no account, each with the `id` by which it is claimed. */
export const guestLinesOf = (players) =>
  players
    .filter((line) => !line.userId && !line.strokesOnly)
    .map((line) => ({ id: line.entryId ?? line.id, name: line.name }));
