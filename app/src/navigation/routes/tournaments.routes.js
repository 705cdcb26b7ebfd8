import { ROUTES } from '../../constants/routes.constants.js';

const event = (page = '') => `tournaments/:tournamentId${page}`;

export default [
  { name: ROUTES.TOURNAMENTS, screen: 'Tournaments/TournamentsScreen', path: 'tournaments' },
  { name: ROUTES.JOIN_TOURNAMENT, screen: 'Tournaments/JoinTournamentScreen', path: 'join/:code?' },
  { name: ROUTES.NEW_TOURNAMENT, screen: 'Tournaments/NewTournamentScreen', path: 'tournaments/new' },
  {
    name: ROUTES.TOURNAMENT,
    upFront: () => require('../../screens/Tournaments/TournamentScreen'),
    path: event(),
    visitors: true,
  },
  { name: ROUTES.EDIT_TOURNAMENT, screen: 'Tournaments/EditTournamentScreen', path: event('/edit') },
  { name: ROUTES.ENTRANTS, screen: 'Tournaments/EntrantsScreen', path: event('/players') },
  { name: ROUTES.ENTRANT, screen: 'Tournaments/EntrantScreen', path: event('/players/:entryId'), visitors: true },
  { name: ROUTES.PLAYER_LIST, screen: 'Tournaments/PlayerListScreen', path: event('/list') },
  { name: ROUTES.TEAMS, screen: 'Tournaments/TeamsScreen', path: event('/teams') },
  { name: ROUTES.TEAM, screen: 'Tournaments/TeamScreen', path: event('/teams/:entryId'), visitors: true },
  {
    name: ROUTES.EVENT_MATCH,
    screen: 'Tournaments/EventMatchScreen',
    path: event('/matches/:entryId'),
    visitors: true,
  },
  { name: ROUTES.FLIGHTS, screen: 'Tournaments/FlightsScreen', path: event('/flights') },
  {
    name: ROUTES.ENTRANT_PAPER_CARD,
    screen: 'Tournaments/EntrantPaperCardScreen',
    path: 'rounds/:roundId/paper/:playerId',
  },
  {
    name: ROUTES.LEADERBOARD,
    upFront: () => require('../../screens/Tournaments/LeaderboardScreen'),
    path: event('/leaderboard'),
    visitors: true,
  },
  {
    name: ROUTES.BIG_SCREEN,
    upFront: () => require('../../screens/Tournaments/ClubhouseScreen'),
    path: event('/screen'),
    visitors: true,
    parse: { net: (text) => text === 'true' },
  },
  { name: ROUTES.TOURNAMENT_LINK, screen: 'Tournaments/TournamentLinkScreen', path: event('/link') },
  { name: ROUTES.SIDE_GAMES, screen: 'Tournaments/SideGamesScreen', path: event('/side-games') },
  { name: ROUTES.PRINT, screen: 'Tournaments/PrintScreen', path: event('/print') },
  { name: ROUTES.CORRECTIONS, screen: 'Tournaments/CorrectionsScreen', path: event('/corrections') },
  { name: ROUTES.CHECK_CARDS, screen: 'Tournaments/CheckCardsScreen', path: event('/check') },
  { name: ROUTES.PRIZES, screen: 'Tournaments/PrizesScreen', path: event('/prizes') },
].map((route) => ({ ...route, reason: 'to play in a tournament' }));
