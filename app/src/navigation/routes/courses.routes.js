export default [
  { name: 'Course', path: 'courses/:courseId', guests: true },
  { name: 'Scorecard', path: 'courses/:courseId/scorecard', guests: true },
  {
    name: 'HoleGuide',
    path: 'courses/:courseId/guide/:number?',
    parse: { number: Number },
    // From iOS 26 a swipe anywhere leaves the screen. Here it turns back a hole, so only the edge leaves.
    options: { fullScreenGestureEnabled: false },
    guests: true,
  },
  { name: 'Reviews', path: 'courses/:courseId/reviews', guests: true },
  { name: 'WriteReview', path: 'courses/:courseId/review', reason: 'to write a review' },
  { name: 'AddCourse', path: 'new-course', reason: 'to add a course' },
  { name: 'AddTee', path: 'courses/:courseId/new-tee', reason: 'to add a scorecard' },
];
