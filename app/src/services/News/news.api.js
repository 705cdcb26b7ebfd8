import { api } from '../Common/http.service';

export const fetchNews = (category, cursor) => api.get('/news', { category, cursor });
export const fetchNewsItem = (itemId) => api.get(`/news/${itemId}`);
export const sendVote = (pollId, choice) => api.post(`/polls/${pollId}/vote`, { choice });
export const sendQuizAnswers = (quizId, answers) => api.post(`/quizzes/${quizId}/attempts`, { answers });
