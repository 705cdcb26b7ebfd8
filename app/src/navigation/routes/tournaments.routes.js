const event = (page = '') => `tournaments/:tournamentId${page}`;

export default [
  { name: 'Tournaments', path: 'tournaments', load: () => import('../../screens/Tournaments/TournamentsScreen') },
  { name: 'JoinTournament', path: 'join/:code?', load: () => import('../../screens/Tournaments/JoinTournamentScreen') },
  {
    name: 'NewTournament',
    path: 'tournaments/new',
    load: () => import('../../screens/Tournaments/NewTournamentScreen'),
  },
  { name: 'Tournament', path: event(), load: () => import('../../screens/Tournaments/TournamentScreen') },
  {
    name: 'EditTournament',
    path: event('/edit'),
    load: () => import('../../screens/Tournaments/EditTournamentScreen'),
  },
  { name: 'Entrants', path: event('/players'), load: () => import('../../screens/Tournaments/EntrantsScreen') },
  { name: 'Entrant', path: event('/players/:entryId'), load: () => import('../../screens/Tournaments/EntrantScreen') },
  { name: 'PlayerList', path: event('/list'), load: () => import('../../screens/Tournaments/PlayerListScreen') },
  { name: 'Flights', path: event('/flights'), load: () => import('../../screens/Tournaments/FlightsScreen') },
  {
    name: 'EntrantPaperCard',
    path: 'rounds/:roundId/paper/:playerId',
    load: () => import('../../screens/Tournaments/EntrantPaperCardScreen'),
  },
  {
    name: 'Leaderboard',
    path: event('/leaderboard'),
    load: () => import('../../screens/Tournaments/LeaderboardScreen'),
  },
  {
    name: 'BigScreen',
    path: event('/screen'),
    parse: { net: (text) => text === 'true' },
    load: () => import('../../screens/Tournaments/ClubhouseScreen'),
  },
  {
    name: 'Corrections',
    path: event('/corrections'),
    load: () => import('../../screens/Tournaments/CorrectionsScreen'),
  },
  { name: 'CheckCards', path: event('/check'), load: () => import('../../screens/Tournaments/CheckCardsScreen') },
  { name: 'Prizes', path: event('/prizes'), load: () => import('../../screens/Tournaments/PrizesScreen') },
].map((route) => ({ ...route, reason: 'to play in a tournament' }));
