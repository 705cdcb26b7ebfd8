-- Everything that can be reported, in one shape. `post_id` is the post that a reader must be able to see.
create view reportable (kind, id, author_id, text, post_id) as
  select 'post', id, author_id, text, id from posts
  union all select 'comment', id, author_id, text, post_id from comments
  union all select 'review', id, user_id, text, null from reviews
  union all select 'thread', id, author_id, title, null from forum_threads
  union all select 'reply', id, author_id, text, null from forum_replies
  union all select 'profile', id, id, display_name, null from users;

-- Nothing is copied here, so what its author deletes is gone for the editor too.
create table reports (
  id bigint generated always as identity primary key,
  kind text not null,
  subject_id uuid not null,
  author_id uuid not null references users on delete cascade,
  reporter_id uuid references users on delete set null,
  reason text not null,
  created_at timestamptz not null default now(),
  closed_at timestamptz
);
create unique index on reports (subject_id, kind, reporter_id) where closed_at is null;
create index on reports (author_id);
create index on reports (reporter_id);

create view open_reports as
  select min(r.id) as report, r.kind, item.text,
    array(select media_link(name) from media where r.kind = 'post' and post_id = r.subject_id
          union all select media_link(author.avatar) where r.kind = 'profile' and author.avatar is not null) as media,
    author.display_name as author, author.id as author_id, count(*) as reporters,
    string_agg(distinct r.reason, ', ') as reasons, min(r.created_at) as first_reported
  from reports r
    join reportable item on item.kind = r.kind and item.id = r.subject_id
    join users author on author.id = r.author_id
  where r.closed_at is null
  group by r.kind, r.subject_id, item.text, author.id;

-- Closes every open report about the same thing.
create function close_report(report bigint, remove boolean default false) returns void language plpgsql as $$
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
    when 'thread' then delete from forum_threads where id = chosen.subject_id;
    when 'reply' then delete from forum_replies where id = chosen.subject_id;
    when 'profile' then
      update media set uploader_id = null where uploader_id = chosen.subject_id and audience = 'avatar';
      update users set display_name = null, avatar = null where id = chosen.subject_id;
  end case;
end $$;

-- Whoever deletes a post, its files stop being served and nobody is left a notification that leads nowhere.
create function clear_after_post() returns trigger language plpgsql as $$
begin
  update media set uploader_id = null where post_id = old.id;
  delete from notifications where subject_id = old.id and old.author_id in (user_id, actor_id);
  return old;
end $$;
create trigger clear_after_post before delete on posts for each row execute function clear_after_post();

-- A block stops one golfer watching the other. It never takes away a card or an event that they share.
create or replace function can_see_round(round uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from rounds r where r.id = round and (
      r.owner_id = viewer
      or exists (select from round_players where round_id = round and user_id = viewer)
      or r.tournament_id is not null and can_see_tournament(r.tournament_id, viewer)
      or (r.tournament_id is null and r.visibility = 'circle'
            and exists (select from friends where user_id = r.owner_id and friend_id = viewer)
          or exists (
            select from round_tags t join friends f on f.user_id = t.tagger_id and f.friend_id = t.user_id
            where t.round_id = round and t.user_id = viewer))
        and not exists (
          select from hidden_users where user_id = viewer
            and (hidden_id = r.owner_id or exists (select from round_players where round_id = round and user_id = hidden_id)))));
end $$;
