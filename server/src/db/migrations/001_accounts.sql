create extension if not exists unaccent;
create extension if not exists pg_trgm;

-- Text as it is searched: lower case and without accents.
create function folded(text) returns text
language sql immutable strict parallel safe
return lower(public.unaccent('public.unaccent', $1));

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique check (email = lower(email)),
  password_hash text,
  display_name text check (length(display_name) between 1 and 60),
  country text check (country ~ '^[A-Z]{2}$'),
  home_course_id uuid,
  handicap_index numeric(4, 1) check (handicap_index <= 54),
  muted_notifications text[] not null default '{}',
  created_at timestamptz not null default now()
);
create index on users using gin (folded(display_name) gin_trgm_ops);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null default now() + interval '1 year'
);
create index on sessions (user_id);

-- Guesses at passwords and codes, counted here so that every API process shares the count.
create table guesses (
  key_hash text primary key,
  count int not null,
  resets_at timestamptz not null
);
create index on guesses (resets_at);
