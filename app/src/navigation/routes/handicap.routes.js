const reason = 'to keep a handicap';

export default [
  { name: 'Handicap', path: 'handicap', reason },
  { name: 'RoundWorking', path: 'handicap/rounds/:roundId', reason },
  { name: 'TargetScore', path: 'handicap/today', reason },
  { name: 'PastRound', path: 'past-round', reason },
  { name: 'ImportRounds', path: 'import-rounds', reason },
  { name: 'Progress', path: 'progress', reason: 'to see your progress' },
];
