-- The ids under which a golfer sent a tee that proved to be a listed one, newest first.
create table former_tee_ids (
  tee_id uuid not null references tee_sets on delete cascade,
  user_id uuid not null references users on delete cascade,
  ids uuid[] not null,
  primary key (tee_id, user_id)
);
create index on former_tee_ids (user_id);
