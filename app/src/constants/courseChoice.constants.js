export const COURSE_CHOICE_KEYS = {
  search: (text) => ['courses', 'choice', 'search', text],
  chosen: (courseId) => ['courses', 'choice', courseId],
};
