import { ROUTES } from '../../constants/routes.constants.js';

const reason = 'to keep a handicap';

export default [
  { name: ROUTES.HANDICAP, path: 'handicap', reason },
  { name: ROUTES.ROUND_WORKING, path: 'handicap/rounds/:roundId', reason },
  { name: ROUTES.TARGET_SCORE, path: 'handicap/today', reason },
  { name: ROUTES.PAST_ROUND, path: 'past-round', reason },
  { name: ROUTES.IMPORT_ROUNDS, path: 'import-rounds', reason },
  { name: ROUTES.PROGRESS, path: 'progress', reason: 'to see your progress' },
];
