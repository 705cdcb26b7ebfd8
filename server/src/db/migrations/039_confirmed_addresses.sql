alter table users add column email_confirmed boolean not null default false;

create table email_confirmations (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  expires_at timestamptz not null,
  guesses int not null default 0
);

-- Requests are counted by address in `guesses`, so that one with no account is refused alike.
alter table password_resets drop column codes_issued;
