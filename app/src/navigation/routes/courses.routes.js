export default [
  { name: 'Course', path: 'courses/:courseId', guests: true, load: () => import('../../screens/Courses/CourseScreen') },
  {
    name: 'Scorecard',
    path: 'courses/:courseId/scorecard',
    guests: true,
    load: () => import('../../screens/Courses/ScorecardScreen'),
  },
  {
    name: 'HoleGuide',
    path: 'courses/:courseId/guide/:number?',
    parse: { number: Number },
    guests: true,
    load: () => import('../../screens/Courses/HoleGuideScreen'),
  },
  {
    name: 'Reviews',
    path: 'courses/:courseId/reviews',
    guests: true,
    load: () => import('../../screens/Courses/ReviewsScreen'),
  },
  {
    name: 'WriteReview',
    path: 'courses/:courseId/review',
    reason: 'to write a review',
    load: () => import('../../screens/Courses/WriteReviewScreen'),
  },
  {
    name: 'AddCourse',
    path: 'new-course',
    reason: 'to add a course',
    load: () => import('../../screens/Courses/AddCourseScreen'),
  },
  {
    name: 'AddTee',
    path: 'courses/:courseId/new-tee',
    reason: 'to add a scorecard',
    load: () => import('../../screens/Courses/AddTeeScreen'),
  },
];
