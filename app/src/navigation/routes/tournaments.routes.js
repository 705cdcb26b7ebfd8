const event = (page = '') => `tournaments/:tournamentId${page}`;

export default [
  { name: 'Tournaments', path: 'tournaments' },
  { name: 'JoinTournament', path: 'join/:code?' },
  { name: 'NewTournament', path: 'tournaments/new' },
  { name: 'Tournament', path: event() },
  { name: 'EditTournament', path: event('/edit') },
  { name: 'Entrants', path: event('/players') },
  { name: 'Entrant', path: event('/players/:entryId') },
  { name: 'PlayerList', path: event('/list') },
  { name: 'Flights', path: event('/flights') },
  { name: 'EntrantPaperCard', path: 'rounds/:roundId/paper/:playerId' },
  { name: 'Leaderboard', path: event('/leaderboard') },
  { name: 'BigScreen', path: event('/screen'), parse: { net: (text) => text === 'true' } },
  { name: 'Corrections', path: event('/corrections') },
  { name: 'CheckCards', path: event('/check') },
  { name: 'Prizes', path: event('/prizes') },
].map((route) => ({ ...route, reason: 'to play in a tournament' }));
