import { ROUTES } from '../../constants/routes.constants.js';

const event = (page = '') => `tournaments/:tournamentId${page}`;

export default [
  { name: ROUTES.TOURNAMENTS, path: 'tournaments' },
  { name: ROUTES.JOIN_TOURNAMENT, path: 'join/:code?' },
  { name: ROUTES.NEW_TOURNAMENT, path: 'tournaments/new' },
  { name: ROUTES.TOURNAMENT, path: event() },
  { name: ROUTES.EDIT_TOURNAMENT, path: event('/edit') },
  { name: ROUTES.ENTRANTS, path: event('/players') },
  { name: ROUTES.ENTRANT, path: event('/players/:entryId') },
  { name: ROUTES.PLAYER_LIST, path: event('/list') },
  { name: ROUTES.FLIGHTS, path: event('/flights') },
  { name: ROUTES.ENTRANT_PAPER_CARD, path: 'rounds/:roundId/paper/:playerId' },
  { name: ROUTES.LEADERBOARD, path: event('/leaderboard') },
  { name: ROUTES.BIG_SCREEN, path: event('/screen'), parse: { net: (text) => text === 'true' } },
  { name: ROUTES.CORRECTIONS, path: event('/corrections') },
  { name: ROUTES.CHECK_CARDS, path: event('/check') },
  { name: ROUTES.PRIZES, path: event('/prizes') },
].map((route) => ({ ...route, reason: 'to play in a tournament' }));
