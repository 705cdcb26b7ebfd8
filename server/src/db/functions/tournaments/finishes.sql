create or replace function remember_finish() returns trigger language plpgsql as $$
begin
  new.earlier_finishes = old.earlier_finishes || tstzrange(old.finished_at, greatest(old.finished_at, now()), '()');
  return new;
end $$;
create trigger remember_finish before update of finished_at on tournaments
  for each row when (old.finished_at is not null and new.finished_at is null) execute function remember_finish();
