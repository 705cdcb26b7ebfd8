-- Places booked by phone are given back by an edit of `booked`, which must not put a closed slot on sale again. A
-- booking's own changes, made from a trigger, are left to shrink_to_wanted_capacity.
create function keep_to_wanted_capacity() returns trigger language plpgsql as $$
begin
  new.capacity = greatest(new.wanted_capacity, new.booked);
  new.wanted_capacity = case when new.booked > new.wanted_capacity then new.wanted_capacity end;
  return new;
end $$;
create trigger keep_to_wanted_capacity before update of booked on tee_slots for each row
  when (pg_trigger_depth() = 0 and new.booked < old.booked and new.wanted_capacity is not null)
  execute function keep_to_wanted_capacity();

-- PostgreSQL also takes "BST" or "GMT+1", which ignore summer time and mean other places to a phone.
create function refuse_zone_abbreviation() returns trigger language plpgsql as $$
begin
  raise 'The time zone "%" is not the name of a place. Write it like Europe/London.', new.time_zone
    using errcode = 'check_violation';
end $$;
create trigger refuse_zone_abbreviation before insert or update of time_zone on courses for each row
  when (new.time_zone !~ '/' and new.time_zone <> 'UTC')
  execute function refuse_zone_abbreviation();
