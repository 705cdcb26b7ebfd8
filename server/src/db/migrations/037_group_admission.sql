alter table groups add column open boolean not null default false;

-- Golfers outside a group who have asked or been invited to join, and those whom it has removed.
create table group_admissions (
  group_id uuid not null references groups on delete cascade,
  user_id uuid not null references users on delete cascade,
  waiting text check (waiting in ('asked', 'invited')),
  removed boolean not null default false,
  primary key (group_id, user_id)
);
create index on group_admissions (user_id);

create function clear_after_admission() returns trigger language plpgsql as $$
begin
  if old.waiting is distinct from new.waiting then
    delete from notifications where subject_id = old.group_id
      and (kind = 'group_request' and actor_id = old.user_id or kind = 'group_invitation' and user_id = old.user_id);
  end if;
  return null;
end $$;
create trigger clear_after_admission after update or delete on group_admissions for each row
  when (old.waiting is not null) execute function clear_after_admission();

-- The longest-standing member whom the owner has not blocked takes over. With no such member, the group closes.
create or replace function hand_group_on() returns trigger language plpgsql as $$
declare
  heir uuid;
begin
  perform from groups where id = old.group_id for no key update;
  if not exists (select from groups where id = old.group_id and coalesce(owner_id, old.user_id) = old.user_id) then
    return null;
  end if;
  select user_id into heir from group_members
  where group_id = old.group_id and not exists (select from blocks where blocker_id = old.user_id and blocked_id = user_id)
  order by joined_at, user_id limit 1;
  if heir is null then
    delete from groups where id = old.group_id;
  else
    update groups set owner_id = heir where id = old.group_id;
    update group_admissions a set waiting = null where group_id = old.group_id
      and (waiting = 'invited' or exists (select from hidden_users h where h.user_id = heir and hidden_id = a.user_id));
  end if;
  return null;
end $$;

-- Before the foreign keys act, while the blocks that rule out an heir are still there.
create function leave_groups() returns trigger language plpgsql as $$
begin
  delete from group_members where user_id = old.id;
  return old;
end $$;
create trigger leave_groups before delete on users for each row execute function leave_groups();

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
