import { ROUTES } from '../../constants/routes.constants.js';

export default [
  { name: ROUTES.COURSE, screen: 'Courses/CourseScreen', path: 'courses/:courseId', guests: true },
  { name: ROUTES.SCORECARD, screen: 'Courses/ScorecardScreen', path: 'courses/:courseId/scorecard', guests: true },
  {
    name: ROUTES.HOLE_GUIDE,
    screen: 'Courses/HoleGuideScreen',
    path: 'courses/:courseId/guide/:number?',
    parse: { number: Number },
    // From iOS 26 a swipe anywhere leaves the screen. Here it turns back a hole, so only the edge leaves.
    options: { fullScreenGestureEnabled: false },
    guests: true,
  },
  { name: ROUTES.REVIEWS, screen: 'Courses/ReviewsScreen', path: 'courses/:courseId/reviews', guests: true },
  {
    name: ROUTES.WRITE_REVIEW,
    screen: 'Courses/WriteReviewScreen',
    path: 'courses/:courseId/review',
    reason: 'to write a review',
  },
  { name: ROUTES.ADD_COURSE, screen: 'Courses/AddCourseScreen', path: 'new-course', reason: 'to add a course' },
  {
    name: ROUTES.ADD_TEE,
    screen: 'Courses/AddTeeScreen',
    path: 'courses/:courseId/new-tee',
    reason: 'to add a scorecard',
  },
];
