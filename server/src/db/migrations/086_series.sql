create table series (
  id uuid primary key,
  name text not null check (length(name) between 1 and 80),
  scoring text not null check (scoring in ('total', 'cup', 'merit', 'eclectic')),
  options jsonb not null,
  organiser_id uuid references users on delete set null,
  second_organiser_id uuid references users on delete set null,
  group_id uuid references groups on delete set null,
  finished boolean not null default false,
  created_at timestamptz not null default now(),
  version bigint not null default nextval('tournament_versions')
);
create index on series (organiser_id);
create index on series (second_organiser_id);
create index on series (group_id);

create table series_members (
  id uuid primary key,
  series_id uuid not null references series on delete cascade,
  seq bigint generated always as identity,
  user_id uuid references users on delete set null,
  name text,
  declared_index numeric(4, 1) check (declared_index between -10 and 54),
  team text check (length(team) between 1 and 60),
  unique (series_id, user_id),
  -- An account's name is never copied here, so deleting the account leaves none behind.
  check (user_id is null or name is null)
);
create index on series_members (user_id);

alter table tournaments
  add second_organiser_id uuid references users on delete set null,
  add series_id uuid references series on delete set null,
  -- Orders the rounds of one day.
  add series_position int,
  add series_weight numeric(3, 1) not null default 1 check (series_weight between 0 and 10);
create index on tournaments (series_id) where series_id is not null;
create index on tournaments (second_organiser_id) where second_organiser_id is not null;

alter table tournament_entries add member_id uuid references series_members on delete set null;
create index on tournament_entries (member_id) where member_id is not null;
