-- The flights of a draw whose players have yet to be seated. Rows stay only while a large draw is being carried out.
create table drawn_flights (
  tournament_id uuid not null references tournaments on delete cascade,
  position int not null,
  first_time time not null,
  minutes_after int not null,
  start_hole int not null,
  entry_ids uuid[] not null,
  primary key (tournament_id, position)
);
