import { ROUTES } from '../../constants/routes.constants';

const LANDINGS = {
  round: (roundId) => [ROUTES.LIVE_ROUND, { roundId }],
  tournament: (tournamentId, tv) => [tv ? ROUTES.BIG_SCREEN : ROUTES.TOURNAMENT, { tournamentId }],
  series: (seriesId, tv) => [tv ? ROUTES.SERIES_BIG_SCREEN : ROUTES.SERIES, { seriesId }],
};

/** The screen that a pass opens, and its params. */
export const landingOf = ({ subject, subjectId, roundId, card }, tv) =>
  roundId ? [ROUTES.HOLE_ENTRY, { roundId, card }] : LANDINGS[subject](subjectId, tv);

export const televisionLink = ({ name }) => ({
  label: 'Clubhouse TV',
  job: { role: 'watch' },
  tv: true,
  heading: 'Open this in the TV’s browser',
  about: 'It goes straight to the clubhouse screen, which turns its own pages. Nobody has to sign in.',
  invitation: `The clubhouse screen for ${name}:`,
});

export const sharedEvent = (subjectId) => ({ subject: 'tournament', subjectId });

/** A flight's passes and claims are those of its tournament. */
export const sharedRound = ({ id, tournamentId }) =>
  tournamentId ? sharedEvent(tournamentId) : { subject: 'round', subjectId: id };

/** A Card's lines that have no account, each with the `id` by which it is claimed. */
export const guestLinesOf = (players) =>
  players
    .filter((line) => !line.userId && !line.strokesOnly)
    .map((line) => ({ id: line.entryId ?? line.id, name: line.name }));
