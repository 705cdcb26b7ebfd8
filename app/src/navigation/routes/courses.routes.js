import { ROUTES } from '../../constants/routes.constants.js';

export default [
  { name: ROUTES.COURSE, path: 'courses/:courseId', guests: true },
  { name: ROUTES.SCORECARD, path: 'courses/:courseId/scorecard', guests: true },
  {
    name: ROUTES.HOLE_GUIDE,
    path: 'courses/:courseId/guide/:number?',
    parse: { number: Number },
    // From iOS 26 a swipe anywhere leaves the screen. Here it turns back a hole, so only the edge leaves.
    options: { fullScreenGestureEnabled: false },
    guests: true,
  },
  { name: ROUTES.REVIEWS, path: 'courses/:courseId/reviews', guests: true },
  { name: ROUTES.WRITE_REVIEW, path: 'courses/:courseId/review', reason: 'to write a review' },
  { name: ROUTES.ADD_COURSE, path: 'new-course', reason: 'to add a course' },
  { name: ROUTES.ADD_TEE, path: 'courses/:courseId/new-tee', reason: 'to add a scorecard' },
];
