import { api } from '../Common/http.service';
import { fetchVersioned } from '../Common/versioned.api';

export const fetchRoundHistory = (cursor) => api.get('/rounds', { cursor });
export const fetchPlayingNow = (cursor) => api.get('/playing-now', { cursor });
export const fetchCircleRounds = (cursor) => api.get('/circle-rounds', { cursor });
export const fetchNewFlight = (roundId) => api.get(`/rounds/${roundId}/new-flight`);
export const fetchLiveCard = (roundId, last) => fetchVersioned(`/rounds/${roundId}/live`, last);
export const tagFriendsIn = (roundId, taggedUserIds) => api.post(`/rounds/${roundId}/share`, { taggedUserIds });
export const fetchPartners = () => api.get('/me/partners');
