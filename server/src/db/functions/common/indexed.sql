-- Indexes, stored columns and checks are built on these. So a migration makes or changes each one, and rebuilds what
-- rests on it. A test holds this file to what the migrations made.

-- Text as it is searched: lower case and without accents.
create or replace function folded(text) returns text
language sql immutable strict parallel safe
return lower(public.unaccent('public.unaccent', $1));

-- Names and queries are cut into words the same way: "St. Andrew's" is "st andrews".
create or replace function search_words(text) returns text
language sql immutable strict parallel safe
return trim(regexp_replace(regexp_replace(public.folded($1), '[''`]', '', 'g'), '[\s!-/:-@[-`{-~]+', ' ', 'g'));

-- Names that start with a digit sort last, as many are a mapper's hole numbers rather than courses.
create or replace function sort_words(text) returns text
language sql immutable strict parallel safe
return regexp_replace(public.search_words($1), '^(\d)', '~\1');

-- American addresses give the state as a code, and golfers search for its name.
create or replace function us_state_name(code text) returns text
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

-- A place as a point on the unit sphere, so that one index finds the nearest across the poles and the date line.
-- No coordinates is a point far off the globe, which sorts last.
create or replace function globe_point(lat float8, lng float8) returns cube
language sql immutable parallel safe
return public.cube(case when lat is null or lng is null then '{0, 0, 10}'
  else array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)] end);

-- Two words are one typo apart (a letter added, dropped, changed or swapped) when these sets of theirs overlap.
create or replace function less_one_letter(word text) returns text[]
language sql immutable strict parallel safe
return array(select overlay(word placing '' from n for 1) from generate_series(1, length(word) + 1) n);

create or replace function has_no_repeats(int[]) returns boolean
language sql immutable strict parallel safe
return (select count(n) = count(distinct n) from unnest($1) n);
