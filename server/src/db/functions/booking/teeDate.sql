-- A tee time's date on its course's clock.
create or replace function tee_date(slot uuid) returns date language plpgsql stable as $$
begin
  return (select (start_at at time zone time_zone)::date from tee_slots s join courses c on c.id = course_id where s.id = slot);
end $$;
