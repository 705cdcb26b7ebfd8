import { api } from '../Common/http.service';

export const COURSE_KEYS = {
  all: ['courses'],
  search: (filters) => ['courses', 'search', filters],
  markers: (view) => ['courses', 'markers', view],
  countries: ['courses', 'countries'],
  suggested: ['courses', 'suggested'],
  alike: (filters) => ['courses', 'alike', filters],
  mine: ['courses', 'mine'],
  onPhone: ['courses', 'on-phone'],
  opened: ['courses', 'opened'],
  course: (courseId) => ['courses', 'opened', courseId],
  guide: (courseId) => ['courses', 'opened', courseId, 'guide'],
  reviews: (courseId, sort) => ['courses', courseId, 'reviews', sort],
};

export const searchDirectory = (filters, cursor) => api.get('/courses', { ...filters, cursor });
export const fetchCourseCountries = () => api.get('/courses/countries');
export const fetchSuggestions = (timeZone) => api.get('/courses/suggestions', { timeZone });
export const fetchMarkers = (view) => api.get('/courses/markers', view);
export const fetchCourse = (courseId) => api.get(`/courses/${courseId}`);
export const fetchGuide = (courseId) => api.get(`/courses/${courseId}/guide`);
export const fetchOwnCourses = () => api.get('/me/courses');
export const patchOwnCourse = (courseId, details) => api.patch(`/courses/${courseId}`, details);
export const removeOwnCourse = (courseId) => api.delete(`/courses/${courseId}`);
