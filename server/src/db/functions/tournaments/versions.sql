-- These triggers move an event's version whoever makes the change, the editor's console included.
create or replace function renew_tournament_version() returns trigger language plpgsql as $$
begin
  new.version = nextval('tournament_versions');
  return new;
end $$;
create trigger renew_version before update on tournaments for each row execute function renew_tournament_version();

create or replace function touch_tournaments() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'users' then
    update tournaments set version = version
    where id = any(array(select tournament_id from tournament_entries where user_id = old.id))
      and (finished_at is null or old.display_name is distinct from new.display_name);
  else
    update tournaments set version = version where id in (old.tournament_id, new.tournament_id);
  end if;
  return null;
end $$;
create trigger touch_tournaments after insert or update or delete on side_game_awards
  for each row execute function touch_tournaments();
create trigger touch_tournaments after update of display_name, playing_index on users
  for each row when ((old.display_name, old.playing_index) is distinct from (new.display_name, new.playing_index))
  execute function touch_tournaments();

-- Once a statement, since one can enter a whole field.
create or replace function touch_entered_tournaments() returns trigger language plpgsql as $$
begin
  update tournaments set version = version where id = any(array(select distinct tournament_id from changed));
  return null;
end $$;
create trigger touch_tournaments_for_insert after insert on tournament_entries
  referencing new table as changed for each statement execute function touch_entered_tournaments();
create trigger touch_tournaments_for_update after update on tournament_entries
  referencing new table as changed for each statement execute function touch_entered_tournaments();
create trigger touch_tournaments after delete or update of tournament_id on tournament_entries
  for each row execute function touch_tournaments();

-- An event shows no organiser while they are suspended.
create or replace function touch_organised_tournaments() returns trigger language plpgsql as $$
begin
  update tournaments set version = version where organiser_id = new.id;
  return null;
end $$;
create trigger touch_organised_tournaments after update of suspended on users
  for each row execute function touch_organised_tournaments();
