import { api } from '../Common/http.service';

const URLS = { round: '/rounds', tournament: '/tournaments', series: '/series' };

/** Each `shared` is `{ subject, subjectId }`. */
const urlOf = ({ subject, subjectId }) => `${URLS[subject]}/${subjectId}`;

export const redeemPass = (secret) => api.post('/auth/pass', { secret });
export const createPass = (shared, job) => api.post(`${urlOf(shared)}/passes`, job);
export const endPasses = (shared, job) => api.delete(`${urlOf(shared)}/passes`, undefined, { params: job });

export const fetchClaims = (shared) => api.get(`${urlOf(shared)}/claims`);
export const claimLine = (shared, lineId) =>
  api.post(`${urlOf(shared)}/${shared.subject === 'round' ? 'players' : 'entries'}/${lineId}/claim`);
export const answerClaim = (shared, { id, answer }) => api.post(`${urlOf(shared)}/claims/${id}/${answer}`);
