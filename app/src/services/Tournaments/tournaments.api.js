import { api } from '../Common/http.service';
import { fetchVersioned } from '../Common/versioned.api';

// The server works through a large field a flight at a time, giving way to golfers on the course.
const WHOLE_FIELD = { timeout: 45_000 };

const eventUrl = (tournamentId) => `/tournaments/${tournamentId}`;
const entryUrl = (tournamentId, entryId) => `${eventUrl(tournamentId)}/entries/${entryId}`;
const flightUrl = (tournamentId, flightId) => `${eventUrl(tournamentId)}/flights/${flightId}`;
const awardUrl = (tournamentId, gameId, number) => `${eventUrl(tournamentId)}/games/${gameId}/holes/${number}`;

export const fetchTournaments = (cursor) => api.get('/tournaments', { cursor });
export const createTournament = (tournament) => api.post('/tournaments', tournament);
export const joinTournament = (entry) => api.post('/tournaments/join', entry);

/** `view` is `event`, `leaderboard`, `review` or `prizes`. */
export const fetchTournamentView = (view, id, last) =>
  fetchVersioned(view === 'event' ? eventUrl(id) : `${eventUrl(id)}/${view}`, last);
export const fetchCorrections = (id, cursor) => api.get(`${eventUrl(id)}/corrections`, { cursor });
export const fetchRemoved = (id) => api.get(`${eventUrl(id)}/removed`);
export const fetchResultsCsv = (id) => api.get(`${eventUrl(id)}/results.csv`);
export const fetchGroupPlayers = (id, groupId) => api.get(`${eventUrl(id)}/groups/${groupId}/players`);

/** Resolves to a PDF's bytes. A refusal arrives as bytes too, and is read here so that its message can be shown. */
export const fetchPaper = (id, paper) =>
  api.post(`${eventUrl(id)}/papers`, paper, {
    responseType: 'arraybuffer',
    timeout: 60_000,
    transformResponse: (bytes, headers) =>
      headers['content-type']?.includes('json') ? JSON.parse(new TextDecoder().decode(bytes)) : new Uint8Array(bytes),
  });

/** Each takes the tournament's id and then its own input. */
export const TOURNAMENT_WRITES = {
  change: (id, changes) => api.patch(eventUrl(id), changes),
  completeTee: (id, tee) => api.put(`${eventUrl(id)}/tees/${tee.id}`, tee),
  delete: (id) => api.delete(eventUrl(id)),
  finish: (id) => api.post(`${eventUrl(id)}/finish`, undefined, WHOLE_FIELD),
  reopen: (id) => api.post(`${eventUrl(id)}/reopen`, undefined, WHOLE_FIELD),
  takeOver: (id) => api.post(`${eventUrl(id)}/take-over`),
  newCode: (id) => api.post(`${eventUrl(id)}/new-code`),
  previewList: (id, list) => api.post(`${eventUrl(id)}/entries/preview`, list),
  addEntries: (id, players) => api.post(`${eventUrl(id)}/entries`, { players }),
  async enterList(id, players) {
    const fresh = players.filter(({ corrects }) => !corrects);
    for (const { corrects, declaredIndex } of players) {
      if (corrects) await api.patch(entryUrl(id, corrects.id), { declaredIndex });
    }
    if (fresh.length > 0) await TOURNAMENT_WRITES.addEntries(id, fresh);
  },
  changeEntry: (id, { entryId, ...changes }) => api.patch(entryUrl(id, entryId), changes),
  removeEntry: (id, entryId) => api.delete(entryUrl(id, entryId)),
  restoreEntry: (id, entryId) => api.post(`${entryUrl(id, entryId)}/restore`),
  turnDownScores: (id, entryId) => api.delete(`${entryUrl(id, entryId)}/held-scores`),
  linkEntry: (id, { entryId, otherId }) => api.post(`${entryUrl(id, entryId)}/link`, { entryId: otherId }),
  unlinkEntry: (id, entryId) => api.post(`${entryUrl(id, entryId)}/unlink`),
  swapEntries: (id, { entryId, otherId }) => api.post(`${entryUrl(id, entryId)}/swap`, { entryId: otherId }),
  moveEntry: (id, { entryId, ...to }) => api.post(`${entryUrl(id, entryId)}/move`, to),
  draw: (id, options) => api.post(`${eventUrl(id)}/draw`, options, WHOLE_FIELD),
  changeFlight: (id, { flightId, ...start }) => api.patch(flightUrl(id, flightId), start),
  breakUpFlight: (id, flightId) => api.delete(flightUrl(id, flightId)),
  awardHole: (id, { gameId, number, ...winner }) => api.put(awardUrl(id, gameId, number), winner),
  goByClaims: (id, { gameId, number }) => api.delete(awardUrl(id, gameId, number)),
  putTeam: (id, team) => api.post(`${eventUrl(id)}/teams`, team),
  drawTeams: (id, options) => api.post(`${eventUrl(id)}/teams/draw`, options),
  awardMatch: (id, { flightId, winner }) => api.put(`${flightUrl(id, flightId)}/walkover`, { winner }),
  takeAwardBack: (id, flightId) => api.delete(`${flightUrl(id, flightId)}/walkover`),
  startFlight: (tournamentId, { entryIds, startHole }) =>
    api.post('/rounds', {
      mode: 'tournament',
      tournamentId,
      startHole,
      players: entryIds.map((entryId) => ({ entryId })),
    }),
  async planFlight(tournamentId, { entryIds, time, startHole }) {
    const { id } = await TOURNAMENT_WRITES.startFlight(tournamentId, { entryIds, startHole });
    return TOURNAMENT_WRITES.changeFlight(tournamentId, { flightId: id, time, startHole });
  },
};
