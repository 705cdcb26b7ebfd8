-- What a golfer's groups may know of their rounds: the totals of each finished line that is their own, and not private.
create or replace view shared_totals as
  select line.id as player_id, line.user_id, r.started_at, totals.thru, totals.par, totals.gross, totals."toPar" as to_par,
    r.course_id
  from round_players line join rounds r on r.id = line.round_id join users u on u.id = line.user_id,
    jsonb_to_record(line.result) as totals (thru int, par int, gross int, "toPar" int)
  where line.finished and r.visibility = 'circle' and line.shown is not false and u.shows_rounds
    and not line.result ? 'sharedPlay';

-- Keeps board_scores a copy of shared_totals, so that a board reads one period, and a course its rounds, from an index.
create or replace function copy_board_scores() returns trigger language plpgsql as $$
declare
  lines uuid[] = array[new.id];
begin
  if tg_table_name = 'rounds' then
    lines = array(select id from round_players where round_id = new.id);
  end if;
  delete from board_scores where player_id = any(lines);
  insert into board_scores select * from shared_totals where player_id = any(lines);
  return null;
end $$;
create trigger copy_new_board_score after insert on round_players
  for each row when (new.finished) execute function copy_board_scores();
create trigger copy_board_score after update of result, user_id, round_id on round_players
  for each row when (old.finished or new.finished) execute function copy_board_scores();
create trigger copy_board_scores after update of visibility, started_at, course_id on rounds for each row
  when ((old.visibility, old.started_at, old.course_id) is distinct from (new.visibility, new.started_at, new.course_id))
  execute function copy_board_scores();
create trigger copy_shown_board_score after update of shown on round_players
  for each row when (new.finished and old.shown is distinct from new.shown) execute function copy_board_scores();

create or replace function copy_golfers_board_scores() returns trigger language plpgsql as $$
begin
  delete from board_scores where user_id = new.id;
  insert into board_scores select * from shared_totals where user_id = new.id on conflict do nothing;
  return null;
end $$;
create trigger copy_board_scores after update of shows_rounds on users
  for each row when (old.shows_rounds <> new.shows_rounds) execute function copy_golfers_board_scores();
