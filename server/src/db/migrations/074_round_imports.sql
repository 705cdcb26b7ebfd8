create table round_imports (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  file_name text,
  created_at timestamptz not null default now()
);
create index on round_imports (user_id, created_at);

-- What an import added, and what its file called it. `id` is a round's or a past score's, and a score that is given a
-- card becomes a round of the same id.
create table import_entries (
  id uuid primary key,
  import_id uuid not null references round_imports on delete cascade,
  date date not null,
  source_id text,
  -- While a round's version is still this one, it holds nothing that the file did not.
  round_version bigint
);
create index on import_entries (import_id);

alter table imported_rounds drop column source_id;
