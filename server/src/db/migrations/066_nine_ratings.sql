alter table tee_sets
  add column front_rating numeric(4, 1) check (front_rating between 20 and 90),
  add column front_slope int check (front_slope between 55 and 155),
  add column back_rating numeric(4, 1) check (back_rating between 20 and 90),
  add column back_slope int check (back_slope between 55 and 155),
  add constraint a_nines_rating_comes_with_its_slope check (
    (front_rating is null) = (front_slope is null) and (back_rating is null) = (back_slope is null)
  );

-- A finished line's result names the rated nine that it holds.
update round_players p
set result = result || jsonb_build_object('nine', jsonb_build_object(
  'from', first, 'slope', result -> 'slope',
  'courseRating', round((result ->> 'courseRating')::numeric * 9 / jsonb_array_length(result -> 'pars'), 2)))
from (values (0), (9)) nines (first)
where (result ->> 'thru')::int between 9 and 17 and first < jsonb_array_length(result -> 'pars')
  and result ->> 'courseRating' is not null and result -> 'ranks' ->> 0 is not null
  and (jsonb_array_length(result -> 'pars') = 9
       or not exists (select from generate_series(first, first + 8) hole where result -> 'strokes' ->> hole is null));
