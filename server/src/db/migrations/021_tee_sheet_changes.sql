-- No fee means that the course has none to offer. A fee of 0 means that it is included.
alter table tee_slots
  alter caddie_fee drop not null, alter caddie_fee drop default,
  alter cart_fee drop not null, alter cart_fee drop default;

-- The tee sheet's capacity, while more than that are booked. Places given back above it do not go on sale again.
alter table tee_slots add column wanted_capacity int check (wanted_capacity between 0 and 4);

create function shrink_to_wanted_capacity() returns trigger language plpgsql as $$
begin
  update tee_slots set capacity = greatest(wanted_capacity, booked),
    wanted_capacity = case when booked > wanted_capacity then wanted_capacity end
  where id = old.slot_id and wanted_capacity is not null;
  return null;
end $$;
-- Triggers fire in name order, so this one follows count_booked_places.
create trigger shrink_to_wanted_capacity after delete or update of status, players, slot_id on bookings
  for each row execute function shrink_to_wanted_capacity();

-- Set only by the golfer's own cancellation. Any other change is the course's, and the golfer is told of it.
alter table bookings add column withdrawn_at timestamptz;

create function tell_of_booking_change() returns trigger language plpgsql as $$
begin
  insert into notifications (user_id, kind, subject_id, detail)
  select new.user_id,
    case when new.status = 'cancelled' then 'booking_cancelled'
         when old.status = 'cancelled' then 'booking_restored' else 'booking_moved' end,
    new.id, c.name || to_char(new.start_at at time zone c.time_zone, ' "on" Dy FMDD Mon "at" HH24:MI')
  from tee_slots s join courses c on c.id = s.course_id, users u
  where s.id = new.slot_id and u.id = new.user_id and not 'bookings' = any(u.muted_notifications);
  return null;
end $$;
create trigger tell_of_booking_change after update on bookings for each row
  when (new.withdrawn_at is not distinct from old.withdrawn_at and greatest(old.start_at, new.start_at) > now()
    and ((old.status = 'cancelled') <> (new.status = 'cancelled')
      or new.status = 'confirmed' and (old.slot_id, old.start_at) <> (new.slot_id, new.start_at)))
  execute function tell_of_booking_change();
