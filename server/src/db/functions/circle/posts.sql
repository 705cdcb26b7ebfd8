-- A group's post is for its members, even if its author is no longer one.
create or replace function can_see_post(post uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from posts p where p.id = post
      and not exists (select from hidden_users where user_id = viewer and hidden_id = p.author_id)
      and case when p.group_id is null
        then p.author_id = viewer or exists (select from friends where user_id = viewer and friend_id = p.author_id)
        else exists (select from group_members where group_id = p.group_id and user_id = viewer)
      end);
end $$;

-- Whoever deletes a post, its files stop being served and nobody is left a notification that leads nowhere.
create or replace function clear_after_post() returns trigger language plpgsql as $$
begin
  update media set uploader_id = null where post_id = old.id;
  delete from notifications where subject_id = old.id and old.author_id in (user_id, actor_id);
  return old;
end $$;
create trigger clear_after_post before delete on posts for each row execute function clear_after_post();

-- One unread notification stands for a comment and its author's later ones, and goes with the last of them.
create or replace view orphaned_comment_notifications as
  select * from notifications n where kind = 'post_comment' and not exists (
    select from comments c where c.post_id = n.subject_id and c.author_id = n.actor_id and c.created_at >= n.created_at);

create or replace function clear_after_comment() returns trigger language plpgsql as $$
begin
  delete from orphaned_comment_notifications where actor_id = old.author_id and subject_id = old.post_id;
  return null;
end $$;
create trigger clear_after_comment after delete on comments for each row execute function clear_after_comment();
