import { api } from '../Common/http.service';
import { fetchVersioned } from '../Common/versioned.api';

const seriesUrl = (seriesId) => `/series/${seriesId}`;

export const fetchSeriesList = (groupId, cursor) => api.get('/series', { groupId, cursor });
export const createSeries = (series) => api.post('/series', series);
export const fetchSeries = (id) => api.get(seriesUrl(id));
export const fetchStandings = (id, last) => fetchVersioned(`${seriesUrl(id)}/standings`, last);
export const fetchStandingsCsv = (id) => api.get(`${seriesUrl(id)}/standings.csv`);

/** Each takes the series' id and then its own input. */
export const SERIES_WRITES = {
  change: (id, changes) => api.patch(seriesUrl(id), changes),
  delete: (id) => api.delete(seriesUrl(id)),
  takeOver: (id) => api.post(`${seriesUrl(id)}/take-over`),
  weighRound: (id, { tournamentId, weight }) => api.patch(`${seriesUrl(id)}/rounds/${tournamentId}`, { weight }),
  previewList: (id, list) => api.post(`${seriesUrl(id)}/members/preview`, list),
  addMembers: (id, players) => api.post(`${seriesUrl(id)}/members`, { players }),
  changeMember: (id, { memberId, ...changes }) => api.patch(`${seriesUrl(id)}/members/${memberId}`, changes),
  removeMember: (id, memberId) => api.delete(`${seriesUrl(id)}/members/${memberId}`),
};
