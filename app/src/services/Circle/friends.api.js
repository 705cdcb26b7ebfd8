import { api } from '../Common/http.service';

export const fetchFriendships = () => api.get('/friendships');
export const findGolfers = (q) => api.get('/golfers', { q });
export const fetchGolfer = (golferId) => api.get(`/golfers/${golferId}`);
export const askToBeFriends = (toId) => api.post('/friendships', { toId });
export const acceptFriendship = (friendshipId) => api.post(`/friendships/${friendshipId}/accept`);
export const declineFriendship = (friendshipId) => api.post(`/friendships/${friendshipId}/decline`);
export const endFriendship = (friendshipId) => api.delete(`/friendships/${friendshipId}`);
