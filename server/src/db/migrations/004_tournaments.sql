create sequence tournament_versions;

-- A flight is a round with this event's id. The event is live from its first score, which so needs no lock here.
create table tournaments (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(name) between 1 and 80),
  course_id uuid references courses on delete set null,
  course_name text not null,
  time_zone text not null,
  -- The event's own copies of the course's tees, and the one that players use unless told otherwise.
  tees jsonb not null,
  tee_set_id uuid not null,
  layout text not null check (layout in ('all', 'front', 'back', 'twice')),
  date date not null,
  format text not null check (format in ('stroke', 'stableford')),
  allowance int not null check (allowance between 0 and 100),
  -- The highest handicap of each division but the last.
  division_limits jsonb not null default '[]',
  join_code text not null unique check (length(join_code) = 6),
  organiser_id uuid references users on delete set null,
  finished_at timestamptz,
  version bigint not null default nextval('tournament_versions')
);
create index on tournaments (course_id);
create index on tournaments (organiser_id);

create table tournament_entries (
  id uuid primary key default gen_random_uuid(),
  tournament_id uuid not null references tournaments on delete cascade,
  seq bigint generated always as identity,
  user_id uuid references users on delete set null,
  name text,
  tee_set_id uuid,
  -- When set, it is played off in place of the account's index.
  declared_index numeric(4, 1) check (declared_index between -10 and 54),
  status text not null default 'playing' check (status in ('playing', 'withdrawn', 'no_return', 'disqualified')),
  unique (tournament_id, user_id),
  -- An account's name is never copied here, so deleting the account leaves none behind.
  check (user_id is null or name is null)
);
create index on tournament_entries (user_id);

-- Where each line used to be, as a phone without signal may still send scores there. Both ids outlive what they name.
create table former_flights (
  round_id uuid not null,
  player_id uuid not null,
  tournament_id uuid not null references tournaments on delete cascade,
  entry_id uuid references tournament_entries on delete set null,
  primary key (round_id, player_id)
);
create index on former_flights (tournament_id);
create index on former_flights (entry_id);

create function can_see_tournament(event uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from tournament_entries where tournament_id = event and user_id = viewer)
    or exists (select from tournaments where id = event and organiser_id = viewer);
end $$;

-- These triggers move an event's version whoever makes the change, the editor's console included.
create function renew_tournament_version() returns trigger language plpgsql as $$
begin
  new.version = nextval('tournament_versions');
  return new;
end $$;
create trigger renew_version before update on tournaments for each row execute function renew_tournament_version();

create function touch_tournaments() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'users' then
    update tournaments set version = version
    where id = any(array(select tournament_id from tournament_entries where user_id = old.id))
      and (finished_at is null or old.display_name is distinct from new.display_name);
  else
    update tournaments set version = version where id in (old.tournament_id, new.tournament_id);
  end if;
  return null;
end $$;
create trigger touch_tournaments after insert or update or delete on tournament_entries
  for each row execute function touch_tournaments();
create trigger touch_tournaments after update of display_name, handicap_index on users
  for each row when ((old.display_name, old.handicap_index) is distinct from (new.display_name, new.handicap_index))
  execute function touch_tournaments();
