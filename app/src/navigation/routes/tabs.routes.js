import { ROUTES } from '../../constants/routes.constants.js';

export default [
  {
    name: ROUTES.BOOK,
    screen: 'Booking/BookScreen',
    path: 'book',
    icon: 'calendar-clock',
    reason: 'to book a tee time',
  },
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
  {
    name: ROUTES.CIRCLE,
    screen: 'Circle/CircleScreen',
    path: 'circle',
    icon: 'account-group',
    reason: 'to join your friends',
  },
  { name: ROUTES.NEWS, screen: 'News/NewsScreen', path: 'news', icon: 'newspaper-variant', guests: true },
];
