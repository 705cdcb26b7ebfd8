const REQUESTS = {
  addCourse: ({ course }) => ['post', '/courses', course],
  addTee: ({ courseId, tee }) => ['put', `/courses/${courseId}/tees/${tee.id}`, tee],
  removeTee: ({ courseId, tee }) => ['delete', `/courses/${courseId}/tees/${tee.id}`],
  confirmTee: ({ courseId, tee }) => ['post', `/courses/${courseId}/tees/${tee.id}/confirm`, { seen: tee }],
  answerProposal: ({ courseId, tee, proposalId, agrees }) => [
    'put',
    `/courses/${courseId}/tees/${tee.id}/proposals/${proposalId}`,
    { agrees },
  ],
  noteHole: ({ courseId, number, text }) => ['put', `/courses/${courseId}/holes/${number}/note`, { text }],
  markHole: ({ courseId, number, spot, mark }) => [
    mark ? 'put' : 'delete',
    `/courses/${courseId}/holes/${number}/${spot}`,
    mark ?? undefined,
  ],
  start: ({ request }) => ['post', '/rounds', request],
  score: ({ roundId, number, scores }) => ['put', `/rounds/${roundId}/holes/${number}`, { scores }],
  addPlayer: ({ roundId, player }) => ['post', `/rounds/${roundId}/players`, player],
  changePlayer: ({ roundId, playerId, changes }) => ['patch', `/rounds/${roundId}/players/${playerId}`, changes],
  mergeGuests: ({ roundId, playerIds }) => ['post', `/rounds/${roundId}/players/merge`, { playerIds }],
  changeTee: ({ roundId, tee }) => ['put', `/rounds/${roundId}/tees/${tee.id}`, tee],
  putGame: ({ roundId, gameId, terms }) => ['put', `/rounds/${roundId}/games/${gameId}`, terms],
  dropGame: ({ roundId, gameId }) => ['delete', `/rounds/${roundId}/games/${gameId}`],
  call: ({ roundId, gameId, number, call, cleared, writeId, replaces }) => [
    'put',
    `/rounds/${roundId}/games/${gameId}/holes/${number}`,
    { call, cleared, writeId, replaces },
  ],
  pay: ({ roundId, payment }) => ['put', `/rounds/${roundId}/payments/${payment.id}`, payment],
  unpay: ({ roundId, paymentId }) => ['delete', `/rounds/${roundId}/payments/${paymentId}`],
  nameMarker: ({ roundId, playerId }) => ['put', `/rounds/${roundId}/marker`, { playerId }],
  changeVisibility: ({ roundId, visibility }) => ['patch', `/rounds/${roundId}`, { visibility }],
  showLine: ({ roundId, shown }) => ['put', `/rounds/${roundId}/shown`, { shown }],
  finish: ({ roundId, card, justMe }) => ['post', `/rounds/${roundId}/finish`, { card, justMe }],
  submit: ({ roundId }) => ['post', `/rounds/${roundId}/submit`, {}],
  countNine: ({ roundId, counts }) => ['put', `/rounds/${roundId}/nine`, { counts }],
  withdraw: ({ roundId }) => ['post', `/rounds/${roundId}/withdraw`, {}],
  leave: ({ roundId }) => ['delete', `/rounds/${roundId}`],
};

/** A clubhouse Wi-Fi login page answers 200 too, and must not pass for the server having the score. */
function fromOurServer({ data }) {
  if (typeof data !== 'object') throw new Error('Something other than the server answered.');
  return data;
}

export async function deliverEntry(http, entry) {
  const [method, url, data] = REQUESTS[entry.type](entry);
  try {
    return fromOurServer(await http.request({ method, url, data }));
  } catch (error) {
    // Someone who has left a friend's round can still see it, but no longer change it.
    const wasAlreadyLeft = entry.type === 'leave' && ['missing', 'not_allowed'].includes(error.code);
    if (wasAlreadyLeft) return {};
    throw error;
  }
}

/** `{ round, etag }`, or null when it has not changed since `etag`. */
export async function fetchRound(http, roundId, etag) {
  const response = await http.request({
    url: `/rounds/${roundId}`,
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  return response.status === 304 ? null : { round: fromOurServer(response), etag: response.headers.etag };
}
