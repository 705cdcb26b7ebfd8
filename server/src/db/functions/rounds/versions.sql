-- These triggers move a round's versions whoever makes the change, the editor's console included.
create or replace function renew_round_versions() returns trigger language plpgsql as $$
begin
  new.version = nextval('round_versions');
  new.setup_version = new.version;
  return new;
end $$;
create trigger renew_versions before update on rounds
  for each row when (new.version = old.version) execute function renew_round_versions();

create or replace function touch_rounds() returns trigger language plpgsql as $$
declare
  touched uuid[];
begin
  case tg_table_name
    when 'round_players' then touched = array[old.round_id, new.round_id];
    when 'call_writes' then touched = array[old.round_id];
    when 'tournament_entries' then touched = array(select round_id from round_players where entry_id = old.id);
    when 'tournaments' then touched = array(select id from rounds where tournament_id = old.id);
    when 'users' then touched = array(
      select round_id from round_players where user_id = old.id
      union select id from rounds where owner_id = old.id
      union select p.round_id from tournament_entries e join round_players p on p.entry_id = e.id where e.user_id = old.id
      union select r.id from tournaments t join rounds r on r.tournament_id = t.id where t.organiser_id = old.id);
  end case;
  update rounds set version = version where id = any(touched);
  return null;
end $$;
create trigger touch_rounds after insert or update or delete on round_players
  for each row execute function touch_rounds();
create trigger touch_rounds after update or delete on call_writes
  for each row execute function touch_rounds();
create trigger touch_rounds after update of name, user_id, team on tournament_entries
  for each row execute function touch_rounds();
create trigger touch_rounds after update of organiser_id, second_organiser_id, finished_at on tournaments
  for each row execute function touch_rounds();
create trigger touch_rounds after update of display_name on users
  for each row when (old.display_name is distinct from new.display_name) execute function touch_rounds();
-- A card says who on it is disqualified.
create trigger touch_rounds_for_status after update of status on tournament_entries
  for each row when (old.status <> new.status) execute function touch_rounds();

-- Once a statement, since one can change thousands of scores.
create or replace function touch_scored_rounds() returns trigger language plpgsql as $$
begin
  update rounds set version = version where id = any(array(
    select round_id from round_players where id = any(array(select distinct player_id from changed))));
  return null;
end $$;
create trigger touch_rounds_for_update after update on score_writes
  referencing old table as changed for each statement execute function touch_scored_rounds();
create trigger touch_rounds_for_delete after delete on score_writes
  referencing old table as changed for each statement execute function touch_scored_rounds();

-- A block changes who may score for whom, which is part of a round's set-up.
create or replace function touch_shared_rounds() returns trigger language plpgsql as $$
declare
  one uuid = coalesce(new.blocker_id, old.blocker_id);
  other uuid = coalesce(new.blocked_id, old.blocked_id);
begin
  update rounds set version = version where id = any(array(
    select id from rounds where id = any(array(
      select round_id from unnest(array[one, other]) golfer, lateral (
        select round_id from round_players where user_id = golfer
        union select id from rounds where owner_id = golfer
        union select round_id from pass_holders join passes on id = pass_id where holder_id = golfer
        union select round_id from tournament_entries e join round_players on entry_id = e.id where e.user_id = golfer) own
      group by round_id having count(*) = 2))
    order by id for no key update));
  return null;
end $$;
create trigger touch_shared_rounds after insert or delete on blocks for each row execute function touch_shared_rounds();
