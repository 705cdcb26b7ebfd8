alter function count_course_matches rename to count_indexed_matches;

-- The search index gathers every match before it gives the first, which is slow for "g" or "golf". Ids are random, so
-- the first hundred courses are a fair sample, and show at once when there are far more matches than `most`.
create function count_course_matches(terms tsquery, most int) returns int language plpgsql stable as $$
declare
  sampled int := (
    select count(*) from (select listed, search from courses order by id limit 100) sample where listed and search @@ terms
  );
  directory_size real := (select reltuples from pg_class where oid = 'courses'::regclass);
begin
  if sampled >= most or (sampled >= 10 and sampled * directory_size / 100 > 2 * most) then
    return most;
  end if;
  return count_indexed_matches(terms, most);
end $$;
