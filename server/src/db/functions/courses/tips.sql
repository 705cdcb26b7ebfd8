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
  if tg_table_name = 'reviews' then
    update media set uploader_id = null where review_id = old.id;
  else
    update media set uploader_id = null where tip_id = old.id;
  end if;
  return old;
end $$;
create trigger disown_photos before delete on hole_tips for each row execute function disown_course_photos();
create trigger disown_photos before delete on reviews for each row execute function disown_course_photos();
