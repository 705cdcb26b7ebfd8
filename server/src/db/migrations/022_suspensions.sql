alter table users add column suspended boolean not null default false;

create function end_sessions_on_suspension() returns trigger language plpgsql as $$
begin
  delete from sessions where user_id = new.id;
  return null;
end $$;
create trigger end_sessions_on_suspension after update of suspended on users for each row when (new.suspended)
  execute function end_sessions_on_suspension();
