alter table score_writes
  add fairway_side text check (fairway_side is null or fairway_side in ('left', 'right') and fairway = 'miss');
