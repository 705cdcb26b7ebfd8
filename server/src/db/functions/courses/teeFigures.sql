-- The parts of a tee that each have a source of their own. The pars come early, since the rest must fit them.
create or replace view tee_figure_kinds (turn, figure, columns) as values
  (1, 'name', '{name, gender}'::text[]),
  (2, 'pars', '{pars}'),
  (3, 'strokeIndexes', '{stroke_indexes}'),
  (4, 'rating', '{course_rating, slope}'),
  (5, 'frontRating', '{front_rating, front_slope}'),
  (6, 'backRating', '{back_rating, back_slope}'),
  (7, 'lengths', '{lengths, length_unit}');

-- The figures that a tee has, such as {"rating": {"course_rating": 71.9, "slope": 128}}.
create or replace function figures_of(tee tee_sets) returns jsonb language sql stable as $$
  select jsonb_object_agg(figure, (select jsonb_object_agg(name, stored -> name) from unnest(columns) name))
  from tee_figure_kinds, to_jsonb(tee) stored where stored ->> columns[1] is not null
$$;

create or replace function figures_showing(tee uuid) returns jsonb language sql stable as $$
  select coalesce(jsonb_object_agg(figure, value), '{}') from tee_figures where tee_id = tee
$$;

-- Figures from different hands must still make a tee that a round can be played from.
create or replace function figure_fits(figure text, value jsonb, others jsonb) returns boolean language sql immutable as $$
  select case figure
    when 'strokeIndexes' then jsonb_array_length(value -> 'stroke_indexes') = count(*)
    when 'lengths' then jsonb_array_length(value -> 'lengths') = count(*)
    when 'rating' then rating_fits(value -> 'course_rating', sum(par::int))
    when 'frontRating' then others ? 'rating' and count(*) = 18
      and rating_fits(value -> 'front_rating', sum(par::int) filter (where number <= 9))
    when 'backRating' then others ? 'rating' and count(*) = 18
      and rating_fits(value -> 'back_rating', sum(par::int) filter (where number > 9))
    else true end
  from jsonb_array_elements(others #> '{pars, pars}') with ordinality as hole (par, number)
$$;

-- True when `given` keeps each hole's figure that `shown` has, and so only completes a part-typed column.
create or replace function only_fills_gaps(shown jsonb, given jsonb) returns boolean language sql immutable as $$
  select coalesce(bool_or(item = 'null') and bool_and(item in ('null', given -> key -> (number::int - 1))), false)
    and shown -> 'length_unit' is not distinct from given -> 'length_unit'
  from unnest('{stroke_indexes, lengths}'::text[]) key, jsonb_array_elements(shown -> key) with ordinality as hole (item, number)
$$;

-- Starts a tee's history from what it shows now. Most of the directory's tees never need one.
create or replace function open_tee_history(tee tee_sets) returns void language sql as $$
  insert into course_changes (course_id, subject, subject_id, source, action, figures)
  select tee.course_id, 'tee', tee.id, tee.source, 'listed', figures_of(tee)
  where not exists (select from tee_figures where tee_id = tee.id)
$$;

-- Puts the editor's and the directory's own writes into the history.
create or replace function note_tee_edit() returns trigger language plpgsql as $$
declare
  by_editor boolean := new.revision = old.revision;
  takes_over boolean := by_editor and (old.owner_id is not null or new.source = 'editor' and old.source <> 'editor');
  -- Read again, since another trigger may have changed the row since.
  given jsonb := (select figures_of(t) from tee_sets t where id = new.id);
begin
  if not exists (select from courses where id = new.course_id and listed)
    or not by_editor and figures_showing(new.id) = '{}' then
    return null;
  end if;
  if not takes_over then
    select jsonb_object_agg(figure, given -> figure) into given
    from tee_figure_kinds, coalesce(nullif(figures_showing(new.id), '{}'), figures_of(old)) shown
    where given -> figure is distinct from shown -> figure;
    if given is null then
      return null;
    end if;
    perform open_tee_history(old);
  end if;
  insert into course_changes (course_id, subject, subject_id, source, action, figures)
  values (new.course_id, 'tee', new.id, case when by_editor then 'editor' else 'directory' end,
          case when takes_over then 'listed' else 'gave' end, given);
  return null;
end $$;
create trigger note_tee_edit after update on tee_sets for each row
  when (new.owner_id is null and (new.revision = old.revision or new.source = 'directory'))
  execute function note_tee_edit();

-- Starts the history of a tee made from these `parts`, which are tees of the club's other cards. Each figure is only as
-- sure as the least sure that it came from.
create or replace function open_history_from_nines(tee tee_sets, parts uuid[]) returns void language plpgsql as $$
begin
  with kinds as (
    select turn, figure, case when figure = 'name' then 'pars' when figure like '%Rating' then 'rating' else figure end as family
    from tee_figure_kinds
  ), origins as (
    select family, coalesce(f.source, t.source) as source, origin
    from tee_sets t join kinds k on figures_of(t) ? k.figure
      left join tee_figures f on (f.tee_id, f.figure) = (t.id, k.figure)
      left join standing_changes h on h.subject_id = t.id and f.source = 'golfer' and h.figures -> k.figure = f.value
      left join unnest(case when h.voice is null then h.made_from else array[h.id] end) origin on true
    where t.id = any (parts)
  )
  insert into course_changes (course_id, subject, subject_id, source, action, figures, made_from)
  select tee.course_id, 'tee', tee.id,
    (select source from origins where family = k.family order by array_position('{golfer, directory, editor}', source) limit 1),
    case when family = 'pars' then 'listed' else 'gave' end, jsonb_object_agg(figure, value),
    (select array_agg(distinct origin) from origins where family = k.family and origin is not null)
  from kinds k join jsonb_each(figures_of(tee)) on key = figure group by family order by min(turn);
end $$;
