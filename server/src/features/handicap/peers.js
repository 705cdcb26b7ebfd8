import { FEWEST_PEERS, peerFigures, peerRange } from '@golf-community/rules/handicap/peers';

// These bound the work, however many rounds the server holds.
const MOST_PEERS = 40;
const ROUNDS_EACH = 10;

const nearest = (condition, order) => `(
  select id, playing_index from users
  where ${condition} and id <> $1 and not suspended
    and (select true from board_scores where user_id = users.id and thru >= 9 limit 1)
  order by playing_index ${order} limit ${MOST_PEERS})`;

/** The latest lines that are not private, of each of the golfers nearest the middle of a range. */
const PEERS_LINES = `
  select (select json_agg((select result_text from round_players where id = latest.player_id))
          from (select player_id from board_scores where user_id = peer.id and thru >= 9
                order by started_at desc limit ${ROUNDS_EACH}) latest) as lines
  from (select id from (${nearest('playing_index between $3 and $4', 'asc')}
          union all ${nearest('playing_index >= $2 and playing_index < $3', 'desc')}) either_side
        order by abs(playing_index - $3), id limit ${MOST_PEERS}) peer`;

export async function readPeers(db, userId) {
  const { playingIndex } = await db.one('select playing_index from users where id = $1', [userId]);
  if (playingIndex === null) return { range: null, golfers: null, figures: null };
  const { middle, from, to } = peerRange(playingIndex);
  const peers = await db.all(PEERS_LINES, [userId, from, middle, to]);
  if (peers.length < FEWEST_PEERS) return { range: { from, to }, golfers: null, figures: null };
  return { range: { from, to }, golfers: peers.length, figures: peerFigures(peers.map((peer) => peer.lines)) };
}
