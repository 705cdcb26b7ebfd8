-- An entry that is taken off the list is kept, so that a removal holds and scores still on a phone have a player.
-- Its account moves to `former_user_id`, which gives no rights.
alter table tournament_entries
  add column gone text check (gone in ('left', 'removed')),
  add column former_user_id uuid references users on delete set null,
  add check (case when gone is null then former_user_id is null else user_id is null end),
  add unique (former_user_id, tournament_id);

-- Scores for an entry that has no line to log them on, with the card and line that the phone sent them to.
create table stray_scores (
  entry_id uuid not null references tournament_entries on delete cascade,
  write_id uuid not null,
  seq bigint generated always as identity,
  round_id uuid not null,
  player_id uuid not null,
  author_id uuid references users on delete set null,
  score jsonb not null,
  primary key (entry_id, player_id, write_id)
);
create index on stray_scores (author_id);

-- A card says who on it is disqualified.
create trigger touch_rounds_for_status after update of status on tournament_entries
  for each row when (old.status <> new.status) execute function touch_rounds();
