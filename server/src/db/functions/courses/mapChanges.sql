-- Each transaction writes a row of its own, so that a golfer who shares a course never waits for an import.
create or replace function note_map_change() returns trigger language plpgsql as $$
begin
  insert into map_changes values (txid_current()) on conflict do nothing;
  if found then
    delete from map_changes where transaction_id = any(array(
      select transaction_id from map_changes where transaction_id <> txid_current() for update skip locked));
  end if;
  return null;
end $$;
create trigger note_course_on_map after insert on courses for each row when (new.listed)
  execute function note_map_change();
create trigger note_course_off_map after delete on courses for each row when (old.listed)
  execute function note_map_change();
create trigger note_course_moved_on_map after update on courses for each row
  when ((old.listed, old.searchable, old.country, old.lat, old.lng)
    is distinct from (new.listed, new.searchable, new.country, new.lat, new.lng))
  execute function note_map_change();
