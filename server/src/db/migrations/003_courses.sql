create extension if not exists cube;

-- A place as a point on the unit sphere, so that one index finds the nearest across the poles and the date line.
-- No coordinates is a point far off the globe, which sorts last.
create function globe_point(lat float8, lng float8) returns cube
language sql immutable parallel safe
return public.cube(case when lat is null or lng is null then '{0, 0, 10}'
  else array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)] end);

-- Names and queries are cut into words the same way: "St. Andrew's" is "st andrews".
create function search_words(text) returns text
language sql immutable strict parallel safe
return trim(regexp_replace(regexp_replace(public.folded($1), '[''`]', '', 'g'), '[\s!-/:-@[-`{-~]+', ' ', 'g'));

-- American addresses give the state as a code, and golfers search for its name.
create function us_state_name(code text) returns text
language sql immutable strict parallel safe
return jsonb '{
  "AL": "Alabama", "AK": "Alaska", "AZ": "Arizona", "AR": "Arkansas", "CA": "California", "CO": "Colorado",
  "CT": "Connecticut", "DE": "Delaware", "DC": "District of Columbia", "FL": "Florida", "GA": "Georgia",
  "HI": "Hawaii", "ID": "Idaho", "IL": "Illinois", "IN": "Indiana", "IA": "Iowa", "KS": "Kansas", "KY": "Kentucky",
  "LA": "Louisiana", "ME": "Maine", "MD": "Maryland", "MA": "Massachusetts", "MI": "Michigan", "MN": "Minnesota",
  "MS": "Mississippi", "MO": "Missouri", "MT": "Montana", "NE": "Nebraska", "NV": "Nevada", "NH": "New Hampshire",
  "NJ": "New Jersey", "NM": "New Mexico", "NY": "New York", "NC": "North Carolina", "ND": "North Dakota",
  "OH": "Ohio", "OK": "Oklahoma", "OR": "Oregon", "PA": "Pennsylvania", "RI": "Rhode Island", "SC": "South Carolina",
  "SD": "South Dakota", "TN": "Tennessee", "TX": "Texas", "UT": "Utah", "VT": "Vermont", "VA": "Virginia",
  "WA": "Washington", "WV": "West Virginia", "WI": "Wisconsin", "WY": "Wyoming"
}' ->> code;

-- Names that start with a digit sort last, as many are a mapper's hole numbers rather than courses.
create function sort_words(text) returns text
language sql immutable strict parallel safe
return regexp_replace(public.search_words($1), '^(\d)', '~\1');

create table courses (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(trim(name)) between 1 and 200),
  -- A golfer's own course is unlisted, and stays so when their account goes.
  listed boolean not null default true,
  owner_id uuid references users on delete set null,
  sample boolean not null default false,
  bookable boolean not null default false,
  country text not null check (country ~ '^[A-Z]{2}$'),
  region text,
  town text,
  address text,
  postcode text,
  lat float8 check (lat between -90 and 90),
  lng float8 check (lng between -180 and 180),
  time_zone text check (timezone(time_zone, timestamptz '2000-01-01Z') is not null or time_zone is null),
  phone text,
  email text,
  website text check (website ~* '^https?://'),
  -- For a course with no card; a card's own length wins.
  hole_count int check (hole_count in (9, 18)),
  access text,
  architect text,
  year_built int,
  description text,
  credits text[] not null default '{}',
  -- How many reviews gave one star, two stars and so on. Only the trigger on reviews writes it.
  star_counts int[] not null default '{0, 0, 0, 0, 0}',
  review_count int generated always as (
    star_counts[1] + star_counts[2] + star_counts[3] + star_counts[4] + star_counts[5]
  ) stored,
  avg_rating numeric(3, 2) generated always as (
    (star_counts[1] + 2 * star_counts[2] + 3 * star_counts[3] + 4 * star_counts[4] + 5 * star_counts[5])::numeric
    / nullif(star_counts[1] + star_counts[2] + star_counts[3] + star_counts[4] + star_counts[5], 0)
  ) stored,
  sort_name text collate "C" generated always as (sort_words(name)) stored,
  search tsvector generated always as (
    setweight(to_tsvector('simple', search_words(name)), 'A')
    || to_tsvector('simple', search_words(
      coalesce(town, '') || ' ' || coalesce(region, '') || ' ' || coalesce(postcode, '') || ' '
      || coalesce(case when country = 'US' then us_state_name(region) end, '')
    ))
  ) stored,
  point cube generated always as (globe_point(lat, lng)) stored,
  created_at timestamptz not null default now(),
  constraint coordinates_come_in_pairs check ((lat is null) = (lng is null)),
  constraint listed_course_has_no_owner check (not (listed and owner_id is not null)),
  constraint bookable_course_has_time_zone check (not bookable or time_zone is not null)
);
create index on courses (owner_id) where owner_id is not null;
create index on courses (sort_name, id) where listed;
create index on courses (country, sort_name, id) where listed;
create index on courses ((-coalesce(avg_rating, 0)), (-review_count), sort_name, id) where listed;
create index on courses using gin (search) with (fastupdate = off) where listed;
create index on courses using gist (point) where listed;
create index on courses (lng, lat) where listed;

alter table users add foreign key (home_course_id) references courses on delete set null;
create index on users (home_course_id);

-- Two words are one typo apart (a letter added, dropped, changed or swapped) when these sets of theirs overlap.
create function less_one_letter(word text) returns text[]
language sql immutable strict parallel safe
return array(select overlay(word placing '' from n for 1) from generate_series(1, length(word) + 1) n);

-- Every word of the directory, once. Looking for a typo's neighbours here is far quicker than comparing whole names.
create table course_words (word text primary key);
create index on course_words using gin (less_one_letter(word)) with (fastupdate = off);

create function learn_course_words() returns trigger language plpgsql as $$
begin
  insert into course_words
  select distinct word from changed, unnest(tsvector_to_array(search)) word where listed and word !~ '\d' order by word
  on conflict do nothing;
  return null;
end $$;
create trigger learn_new_words after insert on courses
  referencing new table as changed for each statement execute function learn_course_words();
create trigger learn_changed_words after update on courses
  referencing new table as changed for each statement execute function learn_course_words();

-- What a golfer typed, as a query on courses.search: every word must start a word of the name or place, in any order.
-- Words that most names share are optional, and typos are forgiven only when nothing matches as typed.
create function course_query(typed text) returns tsquery language plpgsql stable as $$
declare
  all_words text[] := tsvector_to_array(to_tsvector('simple', search_words(typed)));
  words text[] := coalesce(nullif(array(
    select word from unnest(all_words) word
    where word !~ '^(the|and|at|of|gc|cc|golf?|golfclub|club?|cou(rs?e?|nt?r?y?)?|links)$'
  ), '{}'), all_words);
  as_typed tsquery := (
    select string_agg(format(case when word in ('st', 'saint') then '(%L:* | st | saint)' else '%L:*' end, word), ' & ')
    from unnest(words) word
  );
begin
  -- Counted, since "exists" would tempt the planner to read the whole table for a word that is not there.
  if length(typed) < 3 or (select count(*) from courses where listed and search @@ as_typed) > 0 then
    return as_typed;
  end if;
  return (
    select string_agg(format('(%L:*%s)', asked, (
      select string_agg(format(' | %L', word), '') from course_words
      where length(asked) > 2 and less_one_letter(word) && less_one_letter(asked)
    )), ' & ')
    from unnest(words) asked
  )::tsquery || plainto_tsquery('simple', replace(search_words(typed), ' ', ''));
end $$;

create function has_no_repeats(int[]) returns boolean
language sql immutable strict parallel safe
return (select count(n) = count(distinct n) from unnest($1) n);

-- A tee's card is three arrays in hole order, so that one row's constraints hold the whole card right.
create table tee_sets (
  id uuid primary key default gen_random_uuid(),
  course_id uuid not null references courses on delete cascade,
  -- Set on a tee that a golfer added to a course that is not theirs. Others see it only as a round's copy.
  owner_id uuid references users on delete cascade,
  name text not null check (length(trim(name)) between 1 and 60),
  gender text check (gender in ('men', 'women')),
  course_rating numeric(4, 1) check (course_rating between 20 and 90),
  slope int check (slope between 55 and 155),
  pars int[] not null,
  stroke_indexes int[],
  lengths int[],
  length_unit text not null default 'yards' check (length_unit in ('yards', 'metres')),
  position int not null default 0,
  created_at timestamptz not null default now(),
  constraint rating_comes_with_slope check ((course_rating is null) = (slope is null)),
  constraint nine_or_eighteen_pars_from_3_to_5 check (
    array_dims(pars) in ('[1:9]', '[1:18]') and pars <> '{}' and pars <@ '{3, 4, 5}'
  ),
  constraint each_hole_has_its_own_stroke_index check (
    array_dims(stroke_indexes) = array_dims(pars) and has_no_repeats(stroke_indexes)
    and 1 <= all (stroke_indexes) and 18 >= all (stroke_indexes)
  ),
  constraint each_hole_has_a_length_up_to_1200 check (
    array_dims(lengths) = array_dims(pars) and 1 <= all (lengths) and 1200 >= all (lengths)
  )
);
create index on tee_sets (course_id, owner_id);
create index on tee_sets (owner_id) where owner_id is not null;

-- What each directory source last said of a course. A value that no source gave is an editor's and outlives the next
-- import, and releases that each omit different holes add up to a card.
create table course_sources (
  key text primary key,
  course_id uuid not null references courses on delete cascade,
  facts jsonb not null
);
create index on course_sources (course_id);

-- One row once samples have been added or removed, after which a start never adds them unasked.
create table samples_decided (decided boolean primary key default true check (decided));

-- The guide booklet. A hole needs a row only once there is something to show.
create table holes (
  course_id uuid not null references courses on delete cascade,
  number int not null check (number between 1 and 18),
  guide_image_url text,
  guide_notes text,
  shapes jsonb,
  primary key (course_id, number)
);

create table hole_notes (
  user_id uuid not null references users on delete cascade,
  course_id uuid not null references courses on delete cascade,
  number int not null check (number between 1 and 18),
  text text not null check (length(text) between 1 and 1000),
  primary key (user_id, course_id, number)
);
create index on hole_notes (course_id);

create table reviews (
  id uuid primary key default gen_random_uuid(),
  course_id uuid not null references courses on delete cascade,
  user_id uuid not null references users on delete cascade,
  stars int not null check (stars between 1 and 5),
  text text not null default '' check (length(text) <= 1000),
  created_at timestamptz not null default now(),
  edited_at timestamptz,
  unique (user_id, course_id)
);
create index on reviews (course_id, created_at desc, id desc);
create index on reviews (course_id, stars desc, created_at desc, id desc);
create index on reviews (course_id, (-stars) desc, created_at desc, id desc);

-- Counting up and down under the course's row lock stays right when reviews race, as a recount would not.
create function count_stars() returns trigger language plpgsql as $$
begin
  if tg_op = 'TRUNCATE' then
    update courses set star_counts = default where review_count > 0;
  end if;
  if tg_op in ('UPDATE', 'DELETE') then
    update courses set star_counts[old.stars] = star_counts[old.stars] - 1 where id = old.course_id;
  end if;
  if tg_op in ('INSERT', 'UPDATE') then
    update courses set star_counts[new.stars] = star_counts[new.stars] + 1 where id = new.course_id;
  end if;
  return null;
end $$;
create trigger count_stars after insert or delete or update of stars, course_id on reviews
  for each row execute function count_stars();
create trigger clear_stars after truncate on reviews execute function count_stars();

create function refuse_star_counts() returns trigger language plpgsql as $$
begin
  raise 'A course''s rating follows its reviews. Edit or delete those instead.';
end $$;
create trigger refuse_star_counts before update of star_counts on courses
  for each row when (pg_trigger_depth() = 0 and new.star_counts <> old.star_counts)
  execute function refuse_star_counts();
