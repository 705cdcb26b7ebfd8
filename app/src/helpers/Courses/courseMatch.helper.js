import { matchesSearch } from '@golf-community/rules/courses/courseSearch';
import { placeOf } from './courseText.helper';

export const matchingCourses = (courses, { q = '', country }) =>
  courses.filter(
    (course) =>
      (!country || course.country === country) &&
      matchesSearch([course.name, placeOf(course), course.postcode].join(' '), q),
  );
