import { api } from '../Common/http.service';

export const fetchPosts = (groupId, cursor) => api.get(groupId ? `/groups/${groupId}/posts` : '/feed', { cursor });
export const fetchPost = (postId) => api.get(`/posts/${postId}`);
export const sendPost = (post) => api.post('/posts', post);
export const removePost = (postId) => api.delete(`/posts/${postId}`);
export const sendLike = (postId, liked) => (liked ? api.put : api.delete)(`/posts/${postId}/like`);
export const fetchComments = (postId, cursor) => api.get(`/posts/${postId}/comments`, { cursor });
export const sendComment = (postId, comment) => api.post(`/posts/${postId}/comments`, comment);
export const removeComment = (commentId) => api.delete(`/comments/${commentId}`);
