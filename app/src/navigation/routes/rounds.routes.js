export default [
  { name: 'NewRound', path: 'new-round', reason: 'to keep score' },
  { name: 'RoundHistory', path: 'rounds', reason: 'to see your rounds' },
  { name: 'RoundSummary', path: 'rounds/:roundId', reason: 'to see this round' },
  { name: 'ShareRound', path: 'rounds/:roundId/share', reason: 'to share this round' },
  { name: 'LiveRound', path: 'rounds/:roundId/live', reason: 'to follow this round' },
  { name: 'Compare', path: 'rounds/:roundId/compare', reason: 'to see this round' },
  { name: 'Friends', path: 'friends', reason: 'to find your friends' },
  { name: 'Inbox', path: 'inbox', reason: 'to see your inbox' },
];
