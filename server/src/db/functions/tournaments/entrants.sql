create or replace function can_see_tournament(event uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from tournament_entries where tournament_id = event and user_id = viewer)
    or exists (select from tournaments t where id = event and (viewer in (organiser_id, second_organiser_id)
      or exists (select from series_members where series_id = t.series_id and user_id = viewer)));
end $$;

-- 'field' for the organiser and entrants, 'pass' for those who can only watch, and otherwise null.
create or replace function tournament_audience(event uuid, viewer uuid) returns text language plpgsql stable as $$
begin
  return case
    when can_see_tournament(event, viewer) then 'field'
    when holds_pass('tournament', event, viewer) then 'pass'
    when holds_pass('series', (select series_id from tournaments where id = event), viewer) then 'pass' end;
end $$;

create or replace function forget_listed_names() returns trigger language plpgsql as $$
begin
  update tournament_entries set listed_name = null
  where listed_name is not null and (user_id = old.id or former_user_id = old.id);
  return coalesce(new, old);
end $$;
create trigger forget_listed_names before delete or update of deleted on users
  for each row execute function forget_listed_names();

-- A flight can be drawn days ahead, so an entrant's line follows their index until their first score.
create or replace function follow_entrant_index() returns trigger language plpgsql as $$
begin
  update round_players p
  set index = new.playing_index, declared_index = case when new.playing_index is null then e.typed_index end
  from tournament_entries e
  where e.user_id = new.id and p.entry_id = e.id and e.declared_index is null and not p.finished
    and not exists (select from unnest(lines_on_ball(p.id)) as line where has_score(line));
  return null;
end $$;
create trigger follow_entrant_index after update of playing_index on users
  for each row when (old.playing_index is distinct from new.playing_index) execute function follow_entrant_index();
