-- An import gives no places to a tee time on one of these days, which are on the course's own calendar.
create table closed_days (
  course_id uuid not null references courses on delete cascade,
  date date not null,
  primary key (course_id, date)
);

-- An edit of `booked` may give back only places booked by phone. Any more would sell a booking's places again.
create function keep_booked_places() returns trigger language plpgsql as $$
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
