import { ANONYMOUS_NAME } from '@golf-community/rules/round/roundActions';

const ROUNDS_LOOKED_AT = 100;
const MOST_PARTNERS = 50;

/** The guests whom a golfer named in their recent rounds, latest first, each with the handicap last played off. */
export const listPartners = (db, userId) =>
  db.all(
    `select guest_name, declared_index, started_at as last_played_at from (
       select distinct on (lower(p.guest_name)) p.guest_name, p.declared_index, p.position, r.started_at
       from (select id, started_at from rounds where owner_id = $1 order by started_at desc limit $2) r
         join round_players p on p.round_id = r.id
       where p.named_by = $1 and p.shown and p.guest_name <> $3
       order by lower(p.guest_name), r.started_at desc) latest
     order by started_at desc, position limit $4`,
    [userId, ROUNDS_LOOKED_AT, ANONYMOUS_NAME, MOST_PARTNERS],
  );
