import { ROUTES } from '../../constants/routes.constants.js';

export default [
  { name: ROUTES.NEW_ROUND, screen: 'Rounds/NewRoundScreen', path: 'new-round', reason: 'to keep score' },
  { name: ROUTES.ROUND_HISTORY, screen: 'Rounds/RoundHistoryScreen', path: 'rounds', reason: 'to see your rounds' },
  {
    name: ROUTES.ROUND_SUMMARY,
    upFront: () => require('../../screens/Rounds/RoundSummaryScreen'),
    path: 'rounds/:roundId',
    visitors: true,
    reason: 'to see this round',
  },
  {
    name: ROUTES.SHARE_ROUND,
    screen: 'Rounds/ShareRoundScreen',
    path: 'rounds/:roundId/share',
    reason: 'to share this round',
  },
  {
    name: ROUTES.ROUND_LINK,
    screen: 'Rounds/RoundLinkScreen',
    path: 'rounds/:roundId/link',
    reason: 'to share this round',
  },
  {
    name: ROUTES.LIVE_ROUND,
    upFront: () => require('../../screens/Rounds/LiveRoundScreen'),
    path: 'rounds/:roundId/live',
    visitors: true,
    reason: 'to follow this round',
  },
  {
    name: ROUTES.COMPARE,
    screen: 'Rounds/CompareScreen',
    path: 'rounds/:roundId/compare',
    reason: 'to see this round',
  },
];
