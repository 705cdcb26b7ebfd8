-- A golfer's course that a directory, a map or the editor has since given a listing, a card, a guide or tee times.
create or replace function is_vouched_for(course uuid) returns boolean language sql stable as $$
  select exists (select from courses where id = course and (bookable or club_id is not null))
    or exists (select from course_sources where course_id = course)
    or exists (select from holes where course_id = course)
    or exists (select from tee_sets t left join tee_figures f on (tee_id, figure) = (t.id, 'pars')
               where course_id = course and coalesce(f.source, t.source) <> 'golfer')
$$;

-- A golfer's course is confirmed along with any of its cards.
create or replace function is_unconfirmed(course uuid, author uuid) returns boolean language plpgsql stable as $$
begin
  return not is_vouched_for(course) and not exists (
    select from standing_changes where course_id = course and action = 'confirmed' and (user_id = author) is not true);
end $$;

-- A shared course shows the last name and place that stand. If its sharing is undone, it is its author's own again,
-- unless it is vouched for: then it stays, under a directory's name and place if it has them.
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
  elsif is_vouched_for(new.subject_id) then
    update courses set (name, town, country, lat, lng, time_zone) = (
      shown ->> 'name', shown ->> 'town', shown ->> 'country', (shown ->> 'lat')::float8, (shown ->> 'lng')::float8,
      shown ->> 'timeZone')
    from (select facts || coalesce(facts -> 'tidied', '{}') as shown from course_sources
          where course_id = new.subject_id order by key limit 1) source
    where id = new.subject_id and from_golfer;
    update courses set shared_by = null, from_golfer = false where id = new.subject_id and from_golfer;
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
