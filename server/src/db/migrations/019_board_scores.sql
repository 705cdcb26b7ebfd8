-- What a golfer's groups may know of their rounds: the totals of each finished line that is not private.
create view shared_totals as
  select line.id as player_id, line.user_id, r.started_at, totals.thru, totals.par, totals.gross, totals."toPar" as to_par
  from round_players line join rounds r on r.id = line.round_id,
    jsonb_to_record(line.result) as totals (thru int, par int, gross int, "toPar" int)
  where line.finished and line.user_id is not null and r.visibility = 'circle';

-- A copy that triggers keep right, so that a board reads one period from an index and not every member's whole history.
create table board_scores as table shared_totals;
alter table board_scores add primary key (player_id),
  add foreign key (player_id) references round_players on delete cascade,
  add foreign key (user_id) references users on delete cascade;
create index on board_scores (user_id, started_at) include (thru, par, gross, to_par);

create function copy_board_scores() returns trigger language plpgsql as $$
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
create trigger copy_board_scores after update of visibility, started_at on rounds
  for each row when ((old.visibility, old.started_at) is distinct from (new.visibility, new.started_at))
  execute function copy_board_scores();
