-- When a player was taken off a flight that was out on the course. Null if it was not, as no scores can be on their way.
alter table former_flights add column left_in_play_at timestamptz;
