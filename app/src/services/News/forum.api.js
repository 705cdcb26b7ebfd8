import { api } from '../Common/http.service';

export const fetchThreads = (cursor) => api.get('/forum/threads', { cursor });
export const fetchThread = (threadId) => api.get(`/forum/threads/${threadId}`);
export const sendThread = (thread) => api.post('/forum/threads', thread);
export const removeThread = (threadId) => api.delete(`/forum/threads/${threadId}`);
export const fetchReplies = (threadId, cursor) => api.get(`/forum/threads/${threadId}/replies`, { cursor });
export const sendReply = (threadId, reply) => api.post(`/forum/threads/${threadId}/replies`, reply);
export const removeReply = (replyId) => api.delete(`/forum/replies/${replyId}`);
