-- Whether a line has been given a score since the rules' `hasScore` last found it to have none.
create or replace function has_score(line uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from score_writes
    where player_id = line and not cleared and seq > (select emptied_seq from round_players where id = line));
end $$;

create or replace function date_line() returns trigger language plpgsql as $$
begin
  new.finished_at = case when new.finished then now() end;
  new.round_started_at = (
    select started_at from rounds where id = new.round_id and tournament_id is null and owner_id <> new.user_id);
  return new;
end $$;
create trigger date_new_line before insert on round_players for each row execute function date_line();
create trigger date_line before update of finished on round_players
  for each row when (old.finished <> new.finished) execute function date_line();

create or replace function redate_lines() returns trigger language plpgsql as $$
begin
  update round_players set round_started_at = new.started_at where round_id = new.id and round_started_at is not null;
  return null;
end $$;
create trigger redate_lines after update of started_at on rounds
  for each row when (old.started_at <> new.started_at and new.tournament_id is null) execute function redate_lines();
