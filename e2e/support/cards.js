/** The sample course Gannet Point, which a new database is given. */
export const SAMPLE_COURSE_ID = '5a3b1e00-0000-4000-8000-000000000001';

/** Starts a round through the API. A player is a golfer, a guest's name, or the API's own player. */
export async function teeOff(golfer, { players = [golfer], mode = 'individual', ...setup } = {}) {
  const { teeSets } = await golfer.get(`/courses/${SAMPLE_COURSE_ID}`);
  const asPlayer = (player) => {
    if (typeof player === 'string') return { guestName: player };
    return player.token ? { userId: player.id } : player;
  };
  const card = await golfer.post('/rounds', {
    courseId: SAMPLE_COURSE_ID,
    teeSetId: teeSets[0].id,
    mode,
    players: players.map(asPlayer),
    ...setup,
  });
  const parOf = (number) => card.players[0].tee.holes.find((hole) => hole.number === number).par;

  return {
    ...card,
    parOf,
    path: `rounds/${card.id}/play`,
    live: () => golfer.get(`/rounds/${card.id}/live`),
    /** Scores these holes for each player in the card's order, as so many over par. Null leaves a player out. */
    async score(numbers, overPar = card.players.map(() => 0), marker = golfer) {
      for (const number of numbers) {
        const scores = overPar.flatMap((over, at) =>
          over === null ? [] : { playerId: card.players[at].id, strokes: parOf(number) + over },
        );
        await marker.put(`/rounds/${card.id}/holes/${number}`, { scores });
      }
    },
  };
}

export const holesFrom = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => first + at);
