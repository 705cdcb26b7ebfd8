import { api } from '../Common/http.service';

const IMPORT_PATIENCE_MS = 300_000;

const phoneTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** No screen shows the log of recalculations, so it stays out of the phone's cache. */
export const fetchHandicap = () => api.get('/me/handicap').then(({ history, ...record }) => record);

export const fetchWorking = (roundId) => api.get(`/me/handicap/rounds/${roundId}`);

export const fetchWhsWorking = (id) => api.get(`/me/handicap/whs/${id}`);

export const fetchPastScores = (cursor) => api.get('/me/scores', { cursor });
export const fetchPastScore = (scoreId) => api.get(`/me/scores/${scoreId}`);
export const addTotal = (total) => api.post('/me/scores', total);
export const replacePastScore = (scoreId, score) => api.put(`/me/scores/${scoreId}`, score);
export const makeCardOfScore = (scoreId, card) => api.post(`/me/scores/${scoreId}/card`, card);
export const deletePastScore = (scoreId) => api.delete(`/me/scores/${scoreId}`);

export const fetchProgress = () => api.get('/me/progress');

export const fetchPeers = () => api.get('/me/progress/peers');

export const fetchRoundsCsv = () => api.get('/me/rounds.csv', { timeZone: phoneTimeZone() });

export const sendRoundsFile = ({ importId, ...file }) =>
  api.put(`/me/imports/${importId}`, { ...file, timeZone: phoneTimeZone() }, { timeout: IMPORT_PATIENCE_MS });

export const fetchImports = () => api.get('/me/imports');

export const undoImport = (importId) =>
  api.delete(`/me/imports/${importId}`, undefined, { timeout: IMPORT_PATIENCE_MS });
