import { ROUTES } from '../../constants/routes.constants.js';

const reason = 'to keep score';

export default [
  {
    name: ROUTES.HOLE_ENTRY,
    upFront: () => require('../../screens/Scoring/HoleEntryScreen'),
    path: 'rounds/:roundId/play',
    visitors: true,
    parse: { number: Number, card: Number },
    // A swipe to the right turns back a hole, so it must not also leave the screen.
    options: { gestureEnabled: false },
    reason,
  },
  {
    name: ROUTES.FULL_CARD,
    upFront: () => require('../../screens/Scoring/FullCardScreen'),
    path: 'rounds/:roundId/card',
    visitors: true,
    reason,
  },
  {
    name: ROUTES.ROUND_GAMES,
    upFront: () => require('../../screens/Games/RoundGamesScreen'),
    path: 'rounds/:roundId/games',
    visitors: true,
    reason,
  },
  {
    name: ROUTES.ROUND_PLAYERS,
    screen: 'Scoring/RoundPlayersScreen',
    path: 'rounds/:roundId/players',
    parse: { card: Number },
    reason,
  },
  { name: ROUTES.ROUND_TEE, screen: 'Scoring/RoundTeeScreen', path: 'rounds/:roundId/tees/:teeSetId', reason },
  {
    name: ROUTES.UNSENT,
    upFront: () => require('../../screens/Scoring/UnsentScreen'),
    path: 'unsent',
    visitors: true,
    outlastsPass: true,
    reason,
  },
];
