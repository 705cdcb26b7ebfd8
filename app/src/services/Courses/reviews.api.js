import { api } from '../Common/http.service';

export const fetchReviews = (courseId, sort, cursor) => api.get(`/courses/${courseId}/reviews`, { sort, cursor });
export const putReview = (courseId, review) => api.put(`/courses/${courseId}/review`, review);
export const removeReview = (courseId) => api.delete(`/courses/${courseId}/review`);
export const giveStars = (courseId, stars) => api.patch(`/courses/${courseId}/review`, { stars });
