-- Changes to the `{ index, tee }` of a player who had started. They share the score log's order, to be listed with it.
create table entry_corrections (
  seq bigint primary key default nextval('score_writes_seq_seq'),
  entry_id uuid not null references tournament_entries on delete cascade,
  was jsonb not null,
  became jsonb not null,
  author_id uuid references users on delete set null,
  created_at timestamptz not null default now()
);
create index on entry_corrections (entry_id);
create index on entry_corrections (author_id);
