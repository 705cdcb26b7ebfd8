-- A golfer's course is confirmed along with any of its cards.
create or replace function is_unconfirmed(course uuid, author uuid) returns boolean language plpgsql stable as $$
begin
  return not exists (
    select from standing_changes where course_id = course and action = 'confirmed' and (user_id = author) is not true);
end $$;

-- A shared course shows the last name and place that stand. If its sharing is undone, it is its author's own again.
create or replace function follow_course_change() returns trigger language plpgsql as $$
declare
  listing course_changes := last_listing('course', new.subject_id);
begin
  if exists (select from standing_changes where id = listing.id) then
    update courses set (name, town, country, lat, lng, time_zone, credits) = (
      select name, town, country, lat, lng, time_zone, array(select distinct unnest(courses.credits || credits) order by 1)
      from jsonb_populate_record(null::courses, (
        select figures from standing_changes where subject = 'course' and subject_id = new.subject_id
        order by id desc limit 1)))
    where id = new.subject_id and from_golfer;
  else
    update courses set listed = false, owner_id = shared_by, shared_by = null, from_golfer = false
    where id = new.subject_id and from_golfer;
  end if;
  return null;
end $$;
create trigger follow_course_change after insert on course_changes for each row when (new.subject = 'course')
  execute function follow_course_change();

create or replace function take_course_over() returns trigger language plpgsql as $$
begin
  new.from_golfer = false;
  return new;
end $$;
create trigger take_course_over before update of name, country, lat, lng on courses for each row
  when (old.from_golfer and pg_trigger_depth() = 0
    and (new.name, new.country, new.lat, new.lng) is distinct from (old.name, old.country, old.lat, old.lng))
  execute function take_course_over();
