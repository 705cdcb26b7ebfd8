-- A social account is known by its provider's subject alone, never by an email address.
create table identities (
  issuer text not null,
  subject text not null,
  user_id uuid not null references users on delete cascade,
  primary key (issuer, subject)
);
create index on identities (user_id);

create table spent_id_tokens (
  token_hash text primary key,
  expires_at timestamptz not null
);
create index on spent_id_tokens (expires_at);

create table password_resets (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  expires_at timestamptz not null,
  guesses int not null default 0,
  codes_issued int not null default 1
);
