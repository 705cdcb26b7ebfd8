create table friendships (
  id uuid primary key default gen_random_uuid(),
  from_id uuid not null references users on delete cascade,
  to_id uuid not null references users on delete cascade,
  status text not null default 'requested' check (status in ('requested', 'accepted', 'declined')),
  created_at timestamptz not null default now(),
  check (from_id <> to_id)
);
create unique index friendships_pair on friendships (least(from_id, to_id), greatest(from_id, to_id));
create index on friendships (from_id, to_id);
create index on friendships (to_id, from_id);

-- Each accepted friendship, once from either side.
create view friends as
  select from_id as user_id, to_id as friend_id from friendships where status = 'accepted'
  union all
  select to_id, from_id from friendships where status = 'accepted';

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);

-- A block hides both people from each other.
create view hidden_users as
  select blocker_id as user_id, blocked_id as hidden_id from blocks
  union all
  select blocked_id, blocker_id from blocks;

-- No name is stored here: the inbox joins the actor's, so a deleted account leaves nothing behind.
create table notifications (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  actor_id uuid references users on delete cascade,
  subject_id uuid,
  detail text,
  read boolean not null default false,
  created_at timestamptz not null default now()
);
create index on notifications (user_id, id desc);
create index on notifications (user_id) where not read;
create index on notifications (actor_id);
