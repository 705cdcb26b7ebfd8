import { api } from '../Common/http.service';

const IMPORT_PATIENCE_MS = 300_000;

const phoneTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** What a retry finds missing was taken away by the first try, whose answer was lost. */
function unlessMissing(error) {
  if (error.code !== 'missing') throw error;
}

/** No screen shows the log of recalculations, so it stays out of the phone's cache. */
export const fetchHandicap = () => api.get('/me/handicap').then(({ history, ...record }) => record);

export const fetchWorking = (roundId) => api.get(`/me/handicap/rounds/${roundId}`);

export const fetchWhsWorking = (id) => api.get(`/me/handicap/whs/${id}`);

export const fetchPastScores = (cursor) => api.get('/me/scores', { cursor });
export const fetchPastScore = (scoreId) => api.get(`/me/scores/${scoreId}`);
export const addTotal = (total) => api.post('/me/scores', total);
export const replacePastScore = (scoreId, score) => api.put(`/me/scores/${scoreId}`, score);
export const deletePastScore = (scoreId) => api.delete(`/me/scores/${scoreId}`).catch(unlessMissing);

export async function makeCardOfScore(scoreId, score, card) {
  await replacePastScore(scoreId, score).catch(unlessMissing);
  return api.post(`/me/scores/${scoreId}/card`, card);
}

export const fetchProgress = () => api.get('/me/progress');

export const fetchPeers = () => api.get('/me/progress/peers');

export const fetchRoundsCsv = () => api.get('/me/rounds.csv', { timeZone: phoneTimeZone() });

export const sendRoundsFile = ({ importId, ...file }) =>
  api.put(`/me/imports/${importId}`, { ...file, timeZone: phoneTimeZone() }, { timeout: IMPORT_PATIENCE_MS });

export const fetchImports = () => api.get('/me/imports');

/** Answers the golfer's `handicapIndex` afterwards. */
export async function undoImport(importId) {
  const undoing = api.delete(`/me/imports/${importId}`, undefined, { timeout: IMPORT_PATIENCE_MS });
  return (await undoing.catch(unlessMissing)) ?? api.get('/me');
}
