-- A series' version covers its own row and its roster. Its rounds have theirs.
create trigger renew_version before update on series for each row execute function renew_tournament_version();

create or replace function touch_series() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'users' then
    update series set version = version
    where id = any(array(select series_id from series_members where user_id = old.id));
  else
    update series set version = version where id in (old.series_id, new.series_id);
  end if;
  return null;
end $$;
create trigger touch_series after insert or update or delete on series_members
  for each row execute function touch_series();
create trigger touch_series after update of display_name on users
  for each row when (old.display_name is distinct from new.display_name) execute function touch_series();

create or replace function hand_rounds_over() returns trigger language plpgsql as $$
begin
  update tournaments set organiser_id = new.organiser_id, second_organiser_id = new.second_organiser_id
  where series_id = new.id;
  return null;
end $$;
create trigger hand_rounds_over after update of organiser_id, second_organiser_id on series
  for each row when ((old.organiser_id, old.second_organiser_id) is distinct from (new.organiser_id, new.second_organiser_id))
  execute function hand_rounds_over();
