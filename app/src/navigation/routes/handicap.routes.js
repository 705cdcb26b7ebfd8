import { ROUTES } from '../../constants/routes.constants.js';

const reason = 'to keep a handicap';

export default [
  { name: ROUTES.HANDICAP, screen: 'Handicap/HandicapScreen', path: 'handicap', reason },
  { name: ROUTES.ROUND_WORKING, screen: 'Handicap/RoundWorkingScreen', path: 'handicap/rounds/:roundId', reason },
  { name: ROUTES.WHS_WORKING, screen: 'Handicap/WhsWorkingScreen', path: 'handicap/whs/:scoreId', reason },
  { name: ROUTES.PAST_SCORE, screen: 'Handicap/PastScoreScreen', path: 'past-scores/:scoreId', reason },
  { name: ROUTES.TARGET_SCORE, screen: 'Handicap/TargetScoreScreen', path: 'handicap/today', reason },
  { name: ROUTES.PAST_ROUND, screen: 'Handicap/PastRoundScreen', path: 'past-round', reason },
  { name: ROUTES.IMPORT_ROUNDS, screen: 'Handicap/ImportRoundsScreen', path: 'import-rounds', reason },
  { name: ROUTES.PROGRESS, screen: 'Handicap/ProgressScreen', path: 'progress', reason: 'to see your progress' },
];
