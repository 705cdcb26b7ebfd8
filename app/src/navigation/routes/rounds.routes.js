import { ROUTES } from '../../constants/routes.constants.js';

export default [
  { name: ROUTES.NEW_ROUND, path: 'new-round', reason: 'to keep score' },
  { name: ROUTES.ROUND_HISTORY, path: 'rounds', reason: 'to see your rounds' },
  { name: ROUTES.ROUND_SUMMARY, path: 'rounds/:roundId', reason: 'to see this round' },
  { name: ROUTES.SHARE_ROUND, path: 'rounds/:roundId/share', reason: 'to share this round' },
  { name: ROUTES.LIVE_ROUND, path: 'rounds/:roundId/live', reason: 'to follow this round' },
  { name: ROUTES.COMPARE, path: 'rounds/:roundId/compare', reason: 'to see this round' },
];
