create table clubs (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(trim(name)) between 1 and 200)
);

-- A nine is a course with a `nine_name`, so it has tees, a guide and rounds like any other. A pairing names two of them.
alter table courses
  add column club_id uuid references clubs on delete set null,
  add column club_position int not null default 0,
  add column nine_name text check (length(trim(nine_name)) between 1 and 40),
  add column front_nine_id uuid references courses,
  add column back_nine_id uuid references courses,
  -- False for a course that is reached from its club's other courses, so that one club does not fill a list.
  add column searchable boolean not null default true,
  add constraint pairing_has_two_nines check (
    num_nonnulls(front_nine_id, back_nine_id) in (0, 2) and front_nine_id <> back_nine_id
  ),
  add constraint nine_is_not_a_pairing check (nine_name is null or front_nine_id is null),
  add constraint nines_belong_to_a_club check (club_id is not null or num_nonnulls(nine_name, front_nine_id) = 0);
create unique index on courses (club_id, lower(nine_name)) where club_id is not null;
create unique index on courses (front_nine_id, back_nine_id) where front_nine_id is not null;
create index on courses (back_nine_id) where back_nine_id is not null;

-- What the map says of a hole. The figures start a golfer's card where the map has too few for a whole one.
alter table holes
  add column name text check (length(trim(name)) between 1 and 100),
  add column mapped_par int,
  add column mapped_stroke_index int;
