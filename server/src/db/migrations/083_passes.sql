-- `subject` is the kind of thing that was shared. Phones choose ids, so an id means nothing without its kind. A trigger
-- on that thing's table ends its passes when it is deleted.
create table passes (
  id uuid primary key,
  secret_hash text not null unique,
  subject text not null,
  subject_id uuid not null,
  role text not null check (role in ('watch', 'score')),
  -- What a scoring pass scores. A flight's id outlives the flight, as a phone without signal may still send scores there.
  round_id uuid,
  card int,
  created_at timestamptz not null default now(),
  check ((role = 'score') = (round_id is not null and card is not null))
);
create index on passes (subject_id);
create index on passes (round_id);

-- A holder is an account, or else a visitor, who exists only while they hold a pass.
create table pass_holders (
  holder_id uuid not null,
  pass_id uuid not null references passes on delete cascade,
  user_id uuid references users on delete cascade check (user_id = holder_id),
  token_hash text,
  primary key (holder_id, pass_id),
  check ((user_id is null) <> (token_hash is null))
);
create index on pass_holders (pass_id);
create index on pass_holders (user_id);
create index on pass_holders (token_hash);

-- Which player a holder says they are in an event or round. It outlives their pass, as their scores do.
create table marker_lines (
  holder_id uuid not null,
  subject text not null,
  subject_id uuid not null,
  player_id uuid not null references round_players on delete cascade,
  primary key (holder_id, subject, subject_id)
);
create index on marker_lines (player_id);

-- Spares every round that was never shared the search for its passes.
alter table rounds add has_passes boolean not null default false;

-- An author can now be a visitor, so a trigger blanks those of a deleted account.
alter table score_writes drop constraint score_writes_author_id_fkey;
alter table call_writes drop constraint call_writes_author_id_fkey;
alter table stray_scores drop constraint stray_scores_author_id_fkey;
