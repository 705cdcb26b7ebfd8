import { api } from './http.service';

export const findCourses = (q, cursor) => api.get('/courses', { q: q || undefined, cursor });
export const fetchChosenCourse = (courseId) => api.get(`/courses/${courseId}`);
