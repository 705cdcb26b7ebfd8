-- One unread notification stands for a comment and its author's later ones, and goes with the last of them.
create view orphaned_comment_notifications as
  select * from notifications n where kind = 'post_comment' and not exists (
    select from comments c where c.post_id = n.subject_id and c.author_id = n.actor_id and c.created_at >= n.created_at);

create function clear_after_comment() returns trigger language plpgsql as $$
begin
  delete from orphaned_comment_notifications where actor_id = old.author_id and subject_id = old.post_id;
  return null;
end $$;
create trigger clear_after_comment after delete on comments for each row execute function clear_after_comment();

delete from orphaned_comment_notifications;
