import { api } from '../Common/http.service';

export const sendReport = (report) => api.post('/reports', report);
export const fetchBlocked = (cursor) => api.get('/blocks', { cursor });
export const blockGolfer = (golferId) => api.put(`/blocks/${golferId}`);
export const unblockGolfer = (golferId) => api.delete(`/blocks/${golferId}`);
