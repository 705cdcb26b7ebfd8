-- The nines that each course is played over, with how many holes come before each.
create or replace view course_nines as
  select id as course_id, id as nine_id, 0 as holes_before from courses where nine_name is not null
  union all
  select id, front_nine_id, 0 from courses where front_nine_id is not null
  union all
  select id, back_nine_id, 9 from courses where back_nine_id is not null;

-- Each hole of a course, with every course and number that it is played as, its own included.
create or replace function same_holes(course uuid) returns table (number int, course_id uuid, course_number int)
language sql stable as $$
  select n, course, n from generate_series(1, 18) n
  union all
  select own.holes_before + n, other.course_id, other.holes_before + n
  from course_nines own,
    lateral (select * from course_nines where nine_id = own.nine_id and course_id <> course offset 0) other,
    generate_series(1, 9) n
  where own.course_id = course
$$;

-- The id of a course's club. A course with none starts one, under its own name unless given another.
create or replace function club_of(course uuid, club_name text default null) returns uuid language sql as $$
  with club as (
    insert into clubs (name) select coalesce(club_name, name) from courses where id = course and club_id is null
    returning id
  )
  update courses set club_id = club.id from club where courses.id = course;
  select club_id from courses where id = course;
$$;

-- Lists another course at a course's club, with the same address and contact details.
create or replace function add_club_course(beside uuid, course_name text) returns uuid language sql as $$
  select club_of(beside);
  insert into courses (name, club_id, club_position, sample, country, region, town, address, postcode, lat, lng,
    time_zone, phone, email, website, access, credits)
  select left(course_name, 200), club_id, (select max(club_position) + 1 from courses where club_id = c.club_id), sample,
    country, region, town, address, postcode, lat, lng, time_zone, phone, email, website, access, credits
  from courses c where id = beside
  returning id;
$$;

create or replace function name_nines(club uuid) returns void language sql as $$
  update courses c set name = left(clubs.name || ' – ' || (
    select string_agg(nine.nine_name, ' / ' order by holes_before)
    from course_nines join courses nine on nine.id = nine_id where course_id = c.id
  ), 200)
  from clubs where clubs.id = club and c.club_id = club and num_nonnulls(c.nine_name, c.front_nine_id) > 0
$$;

create or replace function rename_nines() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'clubs' then perform name_nines(new.id); else perform name_nines(new.club_id); end if;
  return null;
end $$;
create trigger rename_nines after update of nine_name on courses for each row execute function rename_nines();
create trigger rename_nines after update of name on clubs for each row execute function rename_nines();

-- Gives a course's club these nines and every pairing of them, and answers the nines' ids. The course itself, with its
-- card, reviews and tee times, becomes the pairing of the nines at `front` and `back`.
create or replace function set_up_nines(course uuid, names text[], front int default 1, back int default 2) returns uuid[]
language plpgsql as $$
declare
  club uuid := club_of(course);
  total int := cardinality(names);
  nines uuid[];
  made uuid;
begin
  if total not between 3 and 6 or total <> (select count(distinct lower(name)) from unnest(names) name) then
    raise 'Name from three to six different nines.';
  end if;
  if not exists (select from courses where id = course and listed and nine_name is null)
    or exists (select from tee_sets where course_id = course and owner_id is null and cardinality(pars) = 9) then
    raise 'Start from a listed course of 18 holes, which becomes a pairing of two nines.';
  end if;

  for n in 1..total loop
    select id into made from courses where club_id = club and lower(nine_name) = lower(names[n]);
    if not found then
      made := add_club_course(course, names[n]);
      update courses set nine_name = names[n], hole_count = 9, searchable = false where id = made;
    end if;
    nines[n] := made;
  end loop;

  update courses set front_nine_id = nines[front], back_nine_id = nines[back], hole_count = 18
  where id = course and front_nine_id is null;
  -- In the customary rotation first (A/B, B/C, C/A), since search shows only the first way round of any two nines.
  for step in 1..total - 1 loop
    for n in 1..total loop
      back := (n + step - 1) % total + 1;
      continue when exists (select from courses where front_nine_id = nines[n] and back_nine_id = nines[back]);
      made := add_club_course(course, names[n]);
      update courses set front_nine_id = nines[n], back_nine_id = nines[back], hole_count = 18,
        searchable = not exists (select from courses where front_nine_id = nines[back] and back_nine_id = nines[n])
      where id = made;
    end loop;
  end loop;
  perform name_nines(club);
  return nines;
end $$;

-- A par or length belongs to the nine, so the editor's correction reaches that tee wherever the nine is played.
create or replace function correct_same_holes() returns trigger language plpgsql as $$
declare
  hole record;
begin
  for hole in
    select course_id, course_number as there, nullif(new.pars[number], old.pars[number]) as par,
      nullif(new.lengths[number], old.lengths[number]) as length
    from same_holes(new.course_id) where course_id <> new.course_id
  loop
    update tee_sets set
      pars[hole.there] = coalesce(hole.par, pars[hole.there]),
      lengths = case when length_unit = new.length_unit and num_nulls(lengths, hole.length) = 0
        then lengths[:hole.there - 1] || hole.length || lengths[hole.there + 1:] else lengths end
    where course_id = hole.course_id and owner_id is null and num_nonnulls(hole.par, hole.length) > 0
      and lower(name) = lower(new.name) and gender is not distinct from new.gender and hole.there <= cardinality(pars);
  end loop;
  return null;
end $$;
create trigger correct_same_holes after update of pars, lengths on tee_sets for each row
  when (pg_trigger_depth() = 0 and new.owner_id is null and new.revision = old.revision
    and (new.pars, new.lengths) is distinct from (old.pars, old.lengths))
  execute function correct_same_holes();
