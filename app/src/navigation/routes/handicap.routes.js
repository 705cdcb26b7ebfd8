const reason = 'to keep a handicap';

export default [
  { name: 'Handicap', path: 'handicap', reason, load: () => import('../../screens/Handicap/HandicapScreen') },
  {
    name: 'RoundWorking',
    path: 'handicap/rounds/:roundId',
    reason,
    load: () => import('../../screens/Handicap/RoundWorkingScreen'),
  },
  {
    name: 'TargetScore',
    path: 'handicap/today',
    reason,
    load: () => import('../../screens/Handicap/TargetScoreScreen'),
  },
  { name: 'PastRound', path: 'past-round', reason, load: () => import('../../screens/Handicap/PastRoundScreen') },
  {
    name: 'ImportRounds',
    path: 'import-rounds',
    reason,
    load: () => import('../../screens/Handicap/ImportRoundsScreen'),
  },
  {
    name: 'Progress',
    path: 'progress',
    reason: 'to see your progress',
    load: () => import('../../screens/Handicap/ProgressScreen'),
  },
];
