-- The one place where places are taken and given back, whether by the API, the editor or a deleted account. Racing
-- bookings queue on the slot's row, and booked_fits_capacity turns away those that no longer fit.
create or replace function count_booked_places() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' and old.status <> 'cancelled' then
    update tee_slots set booked = greatest(0, booked - old.players) where id = old.slot_id;
  end if;
  if tg_op <> 'DELETE' and new.status <> 'cancelled' then
    update tee_slots set booked = booked + new.players where id = new.slot_id;
  end if;
  return null;
end $$;
create trigger count_booked_places after insert or delete or update of status, players, slot_id on bookings
  for each row execute function count_booked_places();

create or replace function shrink_to_wanted_capacity() returns trigger language plpgsql as $$
begin
  update tee_slots set capacity = greatest(wanted_capacity, booked),
    wanted_capacity = case when booked > wanted_capacity then wanted_capacity end
  where id = old.slot_id and wanted_capacity is not null;
  return null;
end $$;
-- Triggers fire in name order, so this one follows count_booked_places.
create trigger shrink_to_wanted_capacity after delete or update of status, players, slot_id on bookings
  for each row execute function shrink_to_wanted_capacity();

-- Places booked by phone are given back by an edit of `booked`, which must not put a closed slot on sale again. A
-- booking's own changes, made from a trigger, are left to shrink_to_wanted_capacity.
create or replace function keep_to_wanted_capacity() returns trigger language plpgsql as $$
begin
  new.capacity = greatest(new.wanted_capacity, new.booked);
  new.wanted_capacity = case when new.booked > new.wanted_capacity then new.wanted_capacity end;
  return new;
end $$;
create trigger keep_to_wanted_capacity before update of booked on tee_slots for each row
  when (pg_trigger_depth() = 0 and new.booked < old.booked and new.wanted_capacity is not null)
  execute function keep_to_wanted_capacity();

-- An edit of `booked` may give back only places booked by phone. Any more would sell a booking's places again.
create or replace function keep_booked_places() returns trigger language plpgsql as $$
declare
  in_app int = (select sum(players) from bookings where slot_id = old.id and status <> 'cancelled');
begin
  if new.booked < in_app then
    raise 'This tee time has % booked in the app and % by phone, so % cannot be given back. Check the date and time.',
      in_app, greatest(0, old.booked - in_app), old.booked - new.booked using errcode = 'check_violation';
  end if;
  return new;
end $$;
create trigger keep_booked_places before update of booked on tee_slots for each row
  when (pg_trigger_depth() = 0 and new.booked < old.booked)
  execute function keep_booked_places();
