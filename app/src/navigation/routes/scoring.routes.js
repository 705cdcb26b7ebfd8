const reason = 'to keep score';

export default [
  {
    name: 'HoleEntry',
    path: 'rounds/:roundId/play',
    parse: { number: Number, card: Number },
    // A swipe to the right turns back a hole, so it must not also leave the screen.
    options: { gestureEnabled: false },
    reason,
    load: () => import('../../screens/Play/HoleEntryScreen'),
  },
  { name: 'FullCard', path: 'rounds/:roundId/card', reason, load: () => import('../../screens/Play/FullCardScreen') },
  {
    name: 'RoundPlayers',
    path: 'rounds/:roundId/players',
    parse: { card: Number },
    reason,
    load: () => import('../../screens/Play/RoundPlayersScreen'),
  },
  {
    name: 'RoundTee',
    path: 'rounds/:roundId/tees/:teeSetId',
    reason,
    load: () => import('../../screens/Play/RoundTeeScreen'),
  },
  { name: 'Unsent', path: 'unsent', reason, load: () => import('../../screens/Play/UnsentScreen') },
];
