import { listCourse } from './testCourses.js';

/**
 * A series run by a new golfer, with these players on its roster. A player is a name, or `{ name, declaredIndex, team }`.
 * Its rounds are stroke play at full allowance unless they say otherwise.
 */
export async function startTestSeries({ db, golfer }, scoring, players, options) {
  const organiser = await golfer('Sample Organiser');
  const course = await organiser.get(`/courses/${await listCourse(db)}`);
  const { id } = await organiser.post('/series', { name: 'Sample Series', scoring, options });
  const url = `/series/${id}`;
  const listed = players.map((player) => (typeof player === 'string' ? { name: player } : player));
  const { items: members } = await organiser.post(`${url}/members`, { players: listed });
  const venue = { seriesId: id, courseId: course.id, teeSetId: course.teeSets[0].id };
  const roundOf = (more) => ({
    name: 'Sample Round',
    date: '2026-06-05',
    format: 'stroke',
    allowance: 100,
    ...venue,
    ...more,
  });
  const draw = (round, more) =>
    organiser.post(`/tournaments/${round.id}/draw`, { start: 'interval', time: '09:00', ...more });

  /** Stores each drawn player's `strokesOf(entry)` from the first hole on, in one statement. Null is a pick-up. */
  async function score({ entries }, strokesOf) {
    const writes = entries
      .filter((entry) => entry.playerId)
      .flatMap((entry) =>
        (strokesOf(entry) ?? []).map((strokes, at) => ({ player: entry.playerId, number: at + 1, strokes })),
      );
    await db.run(
      `insert into score_writes (write_id, player_id, number, strokes, author_id, picked_up, cleared, correction, held)
       select gen_random_uuid(), player, number, strokes, $2, strokes is null, false, false, false
       from jsonb_to_recordset($1) as given (player uuid, number int, strokes int)`,
      [JSON.stringify(writes), organiser.id],
    );
    await db.run('update rounds set version = version where id = any($1)', [entries.map((entry) => entry.roundId)]);
  }

  return {
    id,
    url,
    organiser,
    members,
    roundOf,
    draw,
    score,
    addRound: (more) => organiser.post('/tournaments', roundOf(more)),
    board: () => organiser.get(`${url}/standings`),
    /** Adds a round, draws it, scores these cards by name and finishes it. */
    async play(cards, more) {
      const round = await draw(await organiser.post('/tournaments', roundOf(more)));
      await score(round, ({ name }) => cards[name]);
      await organiser.post(`/tournaments/${round.id}/finish`, {});
      return round;
    },
  };
}
