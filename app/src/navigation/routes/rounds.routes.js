export default [
  {
    name: 'NewRound',
    path: 'new-round',
    reason: 'to keep score',
    load: () => import('../../screens/Rounds/NewRoundScreen'),
  },
  {
    name: 'RoundHistory',
    path: 'rounds',
    reason: 'to see your rounds',
    load: () => import('../../screens/Rounds/RoundHistoryScreen'),
  },
  {
    name: 'RoundSummary',
    path: 'rounds/:roundId',
    reason: 'to see this round',
    load: () => import('../../screens/Rounds/RoundSummaryScreen'),
  },
  {
    name: 'ShareRound',
    path: 'rounds/:roundId/share',
    reason: 'to share this round',
    load: () => import('../../screens/Rounds/ShareRoundScreen'),
  },
  {
    name: 'LiveRound',
    path: 'rounds/:roundId/live',
    reason: 'to follow this round',
    load: () => import('../../screens/Rounds/LiveRoundScreen'),
  },
  {
    name: 'Compare',
    path: 'rounds/:roundId/compare',
    reason: 'to see this round',
    load: () => import('../../screens/Rounds/CompareScreen'),
  },
  {
    name: 'Friends',
    path: 'friends',
    reason: 'to find your friends',
    load: () => import('../../screens/Friends/FriendsScreen'),
  },
  { name: 'Inbox', path: 'inbox', reason: 'to see your inbox', load: () => import('../../screens/Inbox/InboxScreen') },
];
