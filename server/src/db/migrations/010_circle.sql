create table groups (
  id uuid primary key,
  name text not null check (length(name) between 1 and 60),
  owner_id uuid references users on delete set null,
  created_at timestamptz not null default now()
);
create index on groups (owner_id);
create index on groups (folded(name), id);
create index on groups using gin (folded(name) gin_trgm_ops);

create table group_members (
  group_id uuid not null references groups on delete cascade,
  user_id uuid not null references users on delete cascade,
  joined_at timestamptz not null default now(),
  primary key (group_id, user_id)
);
create index on group_members (user_id);

-- However an owner goes, the longest-standing member takes over. The last one out closes the group.
create function hand_group_on() returns trigger language plpgsql as $$
declare
  heir uuid;
begin
  perform from groups where id = old.group_id for no key update;
  select user_id into heir from group_members join users on users.id = user_id
  where group_id = old.group_id order by joined_at, user_id limit 1;
  if heir is null then
    delete from groups where id = old.group_id;
  else
    update groups set owner_id = heir where id = old.group_id and coalesce(owner_id, old.user_id) = old.user_id;
  end if;
  return null;
end $$;
create trigger hand_group_on after delete on group_members for each row execute function hand_group_on();

create table posts (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  group_id uuid references groups on delete cascade,
  text text not null check (length(text) <= 2000),
  round_id uuid references rounds on delete set null,
  -- A copy, since a later round can take the achievement's place.
  achievement jsonb,
  created_at timestamptz not null default now()
);
create index on posts (author_id, created_at, id) where group_id is null;
create index on posts (group_id, created_at, id) where group_id is not null;
create index on posts (author_id);
create index on posts (round_id) where round_id is not null;

alter table media add column post_id uuid references posts on delete set null, add column position int;
create index on media (post_id) where post_id is not null;
create index on media (created_at) where post_id is null and audience = 'private';

create table post_tags (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (post_id, user_id)
);
create index on post_tags (user_id);

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (post_id, user_id)
);
create index on post_likes (user_id);

create table comments (
  id uuid primary key,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null check (length(text) between 1 and 1000),
  created_at timestamptz not null default now()
);
create index on comments (post_id, created_at, id);
create index on comments (author_id);

create function can_see_post(post uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from posts p where p.id = post and (
      p.author_id = viewer
      or not exists (select from hidden_users where user_id = viewer and hidden_id = p.author_id)
        and case when p.group_id is null
          then exists (select from friends where user_id = viewer and friend_id = p.author_id)
          else exists (select from group_members where group_id = p.group_id and user_id = viewer)
        end));
end $$;
