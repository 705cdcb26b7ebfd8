const reason = 'to keep score';

export default [
  {
    name: 'HoleEntry',
    path: 'rounds/:roundId/play',
    parse: { number: Number, card: Number },
    // A swipe to the right turns back a hole, so it must not also leave the screen.
    options: { gestureEnabled: false },
    reason,
  },
  { name: 'FullCard', path: 'rounds/:roundId/card', reason },
  { name: 'RoundPlayers', path: 'rounds/:roundId/players', parse: { card: Number }, reason },
  { name: 'RoundTee', path: 'rounds/:roundId/tees/:teeSetId', reason },
  { name: 'Unsent', path: 'unsent', reason },
];
