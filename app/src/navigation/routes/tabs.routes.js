export default [
  {
    name: 'Book',
    path: 'book',
    icon: 'calendar-clock',
    reason: 'to book a tee time',
    load: () => import('../../screens/Book/BookScreen'),
  },
  {
    name: 'Courses',
    path: 'courses',
    icon: 'map-marker',
    guests: true,
    load: () => import('../../screens/Courses/CoursesScreen'),
  },
  {
    name: 'Score',
    path: 'score',
    icon: 'flag-variant',
    reason: 'to keep score',
    load: () => import('../../screens/Score/ScoreScreen'),
  },
  {
    name: 'Circle',
    path: 'circle',
    icon: 'account-group',
    reason: 'to join your friends',
    load: () => import('../../screens/Circle/CircleScreen'),
  },
  {
    name: 'News',
    path: 'news',
    icon: 'newspaper-variant',
    guests: true,
    load: () => import('../../screens/News/NewsScreen'),
  },
];
