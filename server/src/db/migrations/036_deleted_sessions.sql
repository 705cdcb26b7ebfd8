-- Lets a deleted account's other phones learn that it has gone, and erase their copies. It names nobody.
create table deleted_sessions (
  token_hash text primary key,
  expires_at timestamptz not null
);
create index on deleted_sessions (expires_at);

create function remember_deleted_sessions() returns trigger language plpgsql as $$
begin
  delete from deleted_sessions where expires_at < now();
  insert into deleted_sessions select token_hash, expires_at from sessions where user_id = old.id on conflict do nothing;
  return old;
end $$;
create trigger remember_deleted_sessions before delete on users for each row execute function remember_deleted_sessions();
