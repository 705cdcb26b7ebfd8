import { api } from '../Common/http.service';

export const fetchOwnGroups = () => api.get('/me/groups', { waiting: true });
export const findGroups = (q, cursor) => api.get('/groups', { q, cursor });
export const fetchGroup = (groupId) => api.get(`/groups/${groupId}`);
export const startGroup = (group) => api.post('/groups', group);
export const joinGroup = (groupId) => api.post(`/groups/${groupId}/join`);
export const leaveGroup = (groupId) => api.post(`/groups/${groupId}/leave`);
export const fetchGroupMembers = (groupId, cursor) => api.get(`/groups/${groupId}/members`, { cursor });
export const fetchGroupBoard = (groupId, days, cursor) => api.get(`/groups/${groupId}/leaderboard`, { days, cursor });
export const changeGroup = (groupId, settings) => api.patch(`/groups/${groupId}`, settings);
export const fetchAdmissions = (groupId, cursor) => api.get(`/groups/${groupId}/admissions`, { cursor });
export const admitToGroup = (groupId, userId) => api.put(`/groups/${groupId}/members/${userId}`);
export const turnAwayFromGroup = (groupId, userId) => api.delete(`/groups/${groupId}/members/${userId}`);
