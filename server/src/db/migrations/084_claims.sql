-- An account's request for a listed name in a tournament, or for a guest's line in a round.
create table claims (
  id uuid primary key default gen_random_uuid(),
  subject text not null,
  subject_id uuid not null,
  user_id uuid not null references users on delete cascade,
  entry_id uuid references tournament_entries on delete cascade,
  player_id uuid references round_players on delete cascade,
  created_at timestamptz not null default now(),
  unique (subject_id, subject, user_id),
  check ((entry_id is null) <> (player_id is null))
);
create index on claims (user_id);
create index on claims (entry_id);
create index on claims (player_id);

alter table tournament_entries
  -- What the list called a linked entry, for if it is unlinked. It goes with the account.
  add listed_name text,
  -- Once the organiser has unlinked a name, nobody takes it without their approval.
  add was_unlinked boolean not null default false;
