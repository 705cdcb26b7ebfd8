-- What a file called a round, by which it is known again after an edit or from another time zone.
create table imported_rounds (
  round_id uuid primary key references rounds on delete cascade,
  date date not null,
  source_id text
);
