create table handicap_records (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  index numeric(4, 1),
  round_ids uuid[] not null,
  computed_at timestamptz not null default now()
);
create index on handicap_records (user_id, id desc);
