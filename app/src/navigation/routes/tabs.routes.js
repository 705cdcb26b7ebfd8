import { ROUTES } from '../../constants/routes.constants.js';

export default [
  { name: ROUTES.BOOK, path: 'book', icon: 'calendar-clock', reason: 'to book a tee time' },
  {
    name: ROUTES.COURSES,
    path: 'courses',
    icon: 'map-marker',
    guests: true,
    upFront: () => require('../../screens/Courses/CoursesScreen'),
  },
  {
    name: ROUTES.SCORE,
    path: 'score',
    icon: 'flag-variant',
    reason: 'to keep score',
    upFront: () => require('../../screens/Rounds/ScoreScreen'),
  },
  { name: ROUTES.CIRCLE, path: 'circle', icon: 'account-group', reason: 'to join your friends' },
  { name: ROUTES.NEWS, path: 'news', icon: 'newspaper-variant', guests: true },
];
