create index on users (playing_index) where playing_index is not null;
