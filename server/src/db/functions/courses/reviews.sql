-- Counting up and down under the course's row lock stays right when reviews race, as a recount would not.
create or replace function count_stars() returns trigger language plpgsql as $$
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

create or replace function refuse_star_counts() returns trigger language plpgsql as $$
begin
  raise 'A course''s rating follows its reviews. Edit or delete those instead.';
end $$;
create trigger refuse_star_counts before update of star_counts on courses
  for each row when (pg_trigger_depth() = 0 and new.star_counts <> old.star_counts)
  execute function refuse_star_counts();
