import { PLAYS } from '@golf-community/rules/games/games';

const ONE_BALL = Object.keys(PLAYS).filter((play) => PLAYS[play].oneBall);

/** A side that plays one ball has its scores logged under any of its lines. */
export default `
create or replace function lines_on_ball(line uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(
    select mate.id from round_players p join rounds r on r.id = p.round_id join round_players mate on mate.round_id = r.id
    where p.id = line and (mate.id = line or mate.side = p.side and r.play = any('{${ONE_BALL}}'))
    order by mate.position);
end $$;`;
