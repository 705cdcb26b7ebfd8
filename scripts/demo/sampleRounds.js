const DAY_MS = 24 * 60 * 60_000;
const HOLE_MS = 14 * 60_000;

// Park and Miller's generator, so that every demo shows the same scores.
let seed = 1894;
const chance = () => (seed = (seed * 16807) % 2147483647) / 2147483647;

/** One hole by a golfer who usually drops `form` shots in a round, with stats that agree with the score. */
function playHole({ par, strokeIndex }, form) {
  const expected = form / 18 + (9.5 - strokeIndex) / 30;
  const strokes = par + Math.max(-1, Math.round(expected + 1.8 * (chance() - chance())));
  const luck = chance();
  const putts = strokes < par || luck < 0.2 ? 1 : strokes > par && luck > 0.85 ? 3 : 2;
  return {
    strokes,
    putts,
    gir: strokes - putts <= par - 2,
    fairway: par === 3 ? 'na' : chance() < (strokes > par ? 0.4 : 0.75) ? 'hit' : 'miss',
    penalties: strokes - putts > par - 1 && chance() < 0.4 ? 1 : 0,
  };
}

/** Starts a round as `owner` and scores its first `holes`, each player to the form at their place in `forms`. */
export async function play(owner, course, { forms, holes = 18, daysAgo = 0, ...setup }) {
  const card = await owner.post('/rounds', {
    courseId: course.id,
    teeSetId: course.teeSets[1].id,
    mode: 'individual',
    players: [{ userId: owner.id }],
    startedAt: new Date(Date.now() - daysAgo * DAY_MS - holes * HOLE_MS).toISOString(),
    ...setup,
  });
  const saves = card.players[0].tee.holes.slice(0, holes).map((hole) => {
    const scores = card.players.map(({ id }, at) => ({ playerId: id, ...playHole(hole, forms[at]) }));
    return owner.put(`/rounds/${card.id}/holes/${hole.number}`, { scores });
  });
  await Promise.all(saves);
  return card;
}

export async function playAndSubmit(owner, course, round) {
  const card = await play(owner, course, round);
  await owner.post(`/rounds/${card.id}/finish`, {});
  await owner.post(`/rounds/${card.id}/submit`, {});
  return card;
}
