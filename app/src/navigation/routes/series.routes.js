import { ROUTES } from '../../constants/routes.constants.js';

const series = (page = '') => `series/:seriesId${page}`;

export default [
  { name: ROUTES.NEW_SERIES, screen: 'Tournaments/NewSeriesScreen', path: 'series/new' },
  { name: ROUTES.SERIES, screen: 'Tournaments/SeriesScreen', path: series(), visitors: true },
  { name: ROUTES.EDIT_SERIES, screen: 'Tournaments/EditSeriesScreen', path: series('/edit') },
  { name: ROUTES.ROSTER, screen: 'Tournaments/RosterScreen', path: series('/players'), visitors: true },
  { name: ROUTES.ROSTER_LIST, screen: 'Tournaments/RosterListScreen', path: series('/list') },
  { name: ROUTES.NEW_SERIES_ROUND, screen: 'Tournaments/NewSeriesRoundScreen', path: series('/new-round') },
  { name: ROUTES.PAIRINGS, screen: 'Tournaments/PairingsScreen', path: 'tournaments/:tournamentId/pairings' },
  { name: ROUTES.STANDINGS, screen: 'Tournaments/StandingsScreen', path: series('/standings'), visitors: true },
  {
    name: ROUTES.SERIES_BIG_SCREEN,
    screen: 'Tournaments/SeriesClubhouseScreen',
    path: series('/screen'),
    visitors: true,
  },
  { name: ROUTES.SERIES_LINK, screen: 'Tournaments/SeriesLinkScreen', path: series('/link') },
  { name: ROUTES.SHARE_SERIES, screen: 'Tournaments/ShareSeriesScreen', path: series('/share') },
].map((route) => ({ ...route, reason: 'to follow a series' }));
