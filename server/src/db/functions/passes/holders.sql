-- Any pass for a subject lets its holder watch it.
create or replace function holds_pass(kind text, shared uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from pass_holders join passes p on p.id = pass_id
    where holder_id = viewer and subject = kind and subject_id = shared);
end $$;

-- Who holds a scoring pass for a round, which is the subject `shared` or one of its flights.
create or replace function round_markers(round uuid, shared uuid) returns jsonb language plpgsql stable as $$
begin
  return (
    select coalesce(jsonb_agg(distinct jsonb_build_object('id', holder_id, 'card', card, 'playerId', player_id)), '[]')
    from passes p join pass_holders on pass_id = p.id left join marker_lines using (holder_id, subject, subject_id)
    where round_id = round and subject_id = shared);
end $$;

-- A visitor's name is only their word, so it is never shown as an account's is.
create or replace function visitor_name(kind text, shared uuid, visitor uuid) returns text
language plpgsql stable strict as $$
begin
  return coalesce((
    select coalesce(u.display_name, e.name, p.guest_name)
    from marker_lines m join round_players p on p.id = m.player_id left join tournament_entries e on e.id = p.entry_id
      left join users u on u.id = coalesce(p.user_id, e.user_id)
    where m.holder_id = visitor and m.subject = kind and m.subject_id = shared), 'A marker') || ' (by link)';
end $$;

-- Takes the kind of subject, and a role if only those passes are to end.
create or replace function end_passes() returns trigger language plpgsql as $$
begin
  delete from passes where subject_id = old.id and subject = tg_argv[0] and role = coalesce(tg_argv[1], role);
  return null;
end $$;
create trigger end_passes after delete on tournaments for each row execute function end_passes('tournament');
create trigger end_passes after delete on rounds for each row execute function end_passes('round');
-- A watching link shows the owner's line, and a new owner has not agreed to that.
create trigger end_owners_passes after update of owner_id on rounds
  for each row when (old.owner_id is distinct from new.owner_id) execute function end_passes('round', 'watch');

-- Who holds a scoring pass is part of a round's set-up. The round is locked before its pass, as when a pass is ended.
create or replace function touch_passed_round() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    update rounds r set has_passes = true from passes p
    where p.id = new.pass_id and r.id = coalesce(p.round_id, p.subject_id) and (p.role = 'score' or not r.has_passes);
  elsif tg_table_name = 'passes' then
    update rounds set version = version where id = old.round_id and has_passes;
  else
    update rounds set version = version where id = (select round_id from passes where id = old.pass_id);
  end if;
  return new;
end $$;
create trigger touch_round_on_opening before insert on pass_holders for each row execute function touch_passed_round();
create trigger touch_passed_round after delete on pass_holders for each row execute function touch_passed_round();
create trigger touch_passed_round after delete on passes for each row execute function touch_passed_round();
