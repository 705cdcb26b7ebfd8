-- Everything that can be reported, in one shape. `post_id` is the post that a reader must be able to see.
create or replace view reportable (kind, id, author_id, text, post_id) as
  select 'post', id, author_id, text, id from posts
  union all select 'comment', id, author_id, text, post_id from comments
  union all select 'review', id, user_id, text, null from reviews
  union all select 'tip', id, author_id, text, null from hole_tips
  union all select 'thread', id, author_id, title, null from forum_threads
  union all select 'reply', id, author_id, text, null from forum_replies
  union all select 'course', id, null, concat_ws(', ', name, town, country), null from courses where listed
  union all select 'tee', t.id, null, format('%s: %s tee', c.name, concat_ws(' ', t.name, t.gender)), null
    from tee_sets t join courses c on c.id = t.course_id where c.listed and t.owner_id is null
  union all select 'profile', id, id, display_name, null from users;

create or replace view open_reports as
  select min(r.id) as report, r.kind, item.text,
    array(select media_link(name) from media where r.kind = 'post' and post_id = r.subject_id
          union all select media_link(name) from media where r.kind = 'review' and review_id = r.subject_id
          union all select media_link(name) from media where r.kind = 'tip' and tip_id = r.subject_id
          union all select media_link(author.avatar) where r.kind = 'profile' and author.avatar is not null) as media,
    author.display_name as author, author.id as author_id, count(*) as reporters,
    string_agg(distinct r.reason, ', ') as reasons, min(r.created_at) as first_reported
  from reports r
    join reportable item on item.kind = r.kind and item.id = r.subject_id
    left join users author on author.id = coalesce(r.author_id, (
      select user_id from standing_changes where subject_id = r.subject_id and voice is not null and figures <> '{}'
      order by id desc limit 1))
  where r.closed_at is null
  group by r.kind, r.subject_id, item.text, author.id;

-- Closes every open report about the same thing.
create or replace function close_report(report bigint, remove boolean default false) returns void language plpgsql as $$
declare
  chosen reports;
begin
  select * into chosen from reports where id = report and closed_at is null;
  if not found then
    raise 'There is no open report %.', report;
  end if;
  update reports set closed_at = now() where subject_id = chosen.subject_id and kind = chosen.kind and closed_at is null;
  if not remove then
    return;
  end if;
  case chosen.kind
    when 'post' then delete from posts where id = chosen.subject_id;
    when 'comment' then delete from comments where id = chosen.subject_id;
    when 'review' then delete from reviews where id = chosen.subject_id;
    when 'tip' then delete from hole_tips where id = chosen.subject_id;
    when 'thread' then delete from forum_threads where id = chosen.subject_id;
    when 'reply' then delete from forum_replies where id = chosen.subject_id;
    when 'course', 'tee' then perform undo_golfers_changes_to(chosen.subject_id);
    when 'profile' then
      update media set uploader_id = null where uploader_id = chosen.subject_id and audience = 'avatar';
      update users set display_name = null, avatar = null where id = chosen.subject_id;
  end case;
end $$;
