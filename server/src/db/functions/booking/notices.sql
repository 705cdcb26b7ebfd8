create or replace function tell_of_booking_change() returns trigger language plpgsql as $$
begin
  insert into notifications (user_id, kind, subject_id, detail)
  select new.user_id,
    case when new.status = 'cancelled' then 'booking_cancelled'
         when old.status = 'cancelled' then 'booking_restored' else 'booking_moved' end,
    new.id, c.name || to_char(new.start_at at time zone c.time_zone, ' "on" Dy FMDD Mon "at" HH24:MI')
      || coalesce(' from hole ' || s.start_hole, '')
  from tee_slots s join courses c on c.id = s.course_id, users u
  where s.id = new.slot_id and u.id = new.user_id and not 'bookings' = any(u.muted_notifications);
  return null;
end $$;
create trigger tell_of_booking_change after update on bookings for each row
  when (new.withdrawn_at is not distinct from old.withdrawn_at and greatest(old.start_at, new.start_at) > now()
    and ((old.status = 'cancelled') <> (new.status = 'cancelled')
      or new.status = 'confirmed' and (old.slot_id, old.start_at) <> (new.slot_id, new.start_at)))
  execute function tell_of_booking_change();
