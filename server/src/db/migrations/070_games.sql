-- Stakes and payments are in the currency, or in whole points where it is null.
alter table rounds
  add play text,
  add options jsonb not null default '{}',
  add stake numeric(12, 3) check (stake > 0),
  add currency text check (currency ~ '^[A-Z]{3}$'),
  add side_games jsonb not null default '[]',
  add payments jsonb not null default '[]';
update rounds set play = 'betterBall' where mode = 'fourball';

alter table round_players drop constraint round_players_side_check, add check (side ~ '^[A-Z]$');

-- Append-only, and read as score_writes is. The main game has its round's id.
create table call_writes (
  round_id uuid not null references rounds on delete cascade,
  write_id uuid not null,
  seq bigint generated always as identity,
  game_id uuid not null,
  number int not null check (number between 1 and 18),
  call jsonb not null,
  cleared boolean not null,
  replaces uuid[],
  author_id uuid references users on delete set null,
  correction boolean not null,
  held boolean not null,
  created_at timestamptz not null default now(),
  primary key (round_id, write_id)
);
create index on call_writes (author_id);
