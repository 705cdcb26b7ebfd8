export default [
  { name: 'Book', path: 'book', icon: 'calendar-clock', reason: 'to book a tee time' },
  {
    name: 'Courses',
    path: 'courses',
    icon: 'map-marker',
    guests: true,
    upFront: () => require('../../screens/Courses/CoursesScreen'),
  },
  {
    name: 'Score',
    path: 'score',
    icon: 'flag-variant',
    reason: 'to keep score',
    upFront: () => require('../../screens/Rounds/ScoreScreen'),
  },
  { name: 'Circle', path: 'circle', icon: 'account-group', reason: 'to join your friends' },
  { name: 'News', path: 'news', icon: 'newspaper-variant', guests: true },
];
