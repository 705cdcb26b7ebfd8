alter table tournaments add side_games jsonb not null default '[]';

-- The organiser's word on who won a hole, whatever was claimed. With no entry, nobody did.
create table side_game_awards (
  tournament_id uuid not null references tournaments on delete cascade,
  game_id uuid not null,
  number int not null check (number between 1 and 18),
  entry_id uuid references tournament_entries on delete cascade,
  distance double precision check (distance >= 0),
  primary key (tournament_id, game_id, number)
);
create index on side_game_awards (entry_id);
