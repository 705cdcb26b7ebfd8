create or replace function count_tip_votes() returns trigger language plpgsql as $$
begin
  update hole_tips set helpful_count = helpful_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.tip_id, old.tip_id);
  return null;
end $$;
create trigger count_tip_votes after insert or delete on tip_votes for each row execute function count_tip_votes();

-- Whoever deletes a tip or a review, its photos stop being served.
create or replace function disown_course_photos() returns trigger language plpgsql as $$
begin
  execute format(
    'update media set uploader_id = null, %1$I = null where %1$I %2$s',
    tg_argv[0], case tg_op when 'TRUNCATE' then 'is not null' else '= $1' end)
  using old.id;
  return null;
end $$;
create trigger disown_photos after delete on hole_tips for each row execute function disown_course_photos('tip_id');
create trigger disown_photos after delete on reviews for each row execute function disown_course_photos('review_id');
create trigger disown_all_photos after truncate on hole_tips execute function disown_course_photos('tip_id');
create trigger disown_all_photos after truncate on reviews execute function disown_course_photos('review_id');
