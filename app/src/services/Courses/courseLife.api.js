import { api } from '../Common/http.service';

export const ACTIVITY_KEYS = {
  all: ['courses', 'activity'],
  course: (courseId) => ['courses', 'activity', courseId],
  tips: (courseId, number) => ['courses', 'activity', courseId, 'tips', number],
};

const tipsOf = (courseId, number) => `/courses/${courseId}/holes/${number}/tips`;

export const fetchActivity = (courseId) => api.get(`/courses/${courseId}/activity`);
export const fetchTips = (courseId, number, cursor) => api.get(tipsOf(courseId, number), { cursor });
export const sendTip = (courseId, number, tip) => api.post(tipsOf(courseId, number), tip);
export const removeTip = (tipId) => api.delete(`/tips/${tipId}`);
export const voteOnTip = (tipId, isHelpful) =>
  isHelpful ? api.put(`/tips/${tipId}/helpful`, {}) : api.delete(`/tips/${tipId}/helpful`);
