-- A round with no full card: a total, or imported strokes that wait for their course's pars.
create table past_scores (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  -- Scores of one day count in the order that they were entered.
  seq bigint generated always as identity,
  date date not null,
  course_id uuid references courses on delete set null,
  course_name text not null,
  tee_name text,
  holes int not null check (holes in (9, 18)),
  gross int check (gross between holes and 15 * holes),
  par int check (par between 3 * holes and 5 * holes),
  -- Half of an eighteen's rating needs the second decimal.
  course_rating numeric(4, 2) check (course_rating between 20 and 90),
  slope int check (slope between 55 and 155),
  for_handicap boolean not null default true,
  hole_scores json,
  constraint rating_comes_with_slope check ((course_rating is null) = (slope is null)),
  constraint a_total_or_holes check (gross is not null or hole_scores is not null)
);
create index on past_scores (user_id, date, seq);
create index on past_scores (course_id);
