create or replace function end_sessions_on_suspension() returns trigger language plpgsql as $$
begin
  delete from sessions where user_id = new.id;
  return null;
end $$;
create trigger end_sessions_on_suspension after update of suspended on users for each row when (new.suspended)
  execute function end_sessions_on_suspension();

create or replace function remember_deleted_sessions() returns trigger language plpgsql as $$
begin
  delete from deleted_sessions where expires_at < now();
  insert into deleted_sessions select token_hash, expires_at from sessions where user_id = old.id on conflict do nothing;
  return coalesce(new, old);
end $$;
create trigger remember_deleted_sessions before delete or update of deleted on users
  for each row execute function remember_deleted_sessions();
