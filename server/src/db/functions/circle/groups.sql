-- The longest-standing member whom the owner has not blocked takes over. With no such member, the group closes.
create or replace function hand_group_on() returns trigger language plpgsql as $$
declare
  heir uuid;
begin
  perform from groups where id = old.group_id for no key update;
  if not exists (select from groups where id = old.group_id and coalesce(owner_id, old.user_id) = old.user_id) then
    return null;
  end if;
  select user_id into heir from group_members
  where group_id = old.group_id and not exists (select from blocks where blocker_id = old.user_id and blocked_id = user_id)
  order by joined_at, user_id limit 1;
  if heir is null then
    delete from groups where id = old.group_id;
  else
    update groups set owner_id = heir where id = old.group_id;
    update group_admissions a set waiting = null where group_id = old.group_id
      and (waiting = 'invited' or exists (select from hidden_users h where h.user_id = heir and hidden_id = a.user_id));
  end if;
  return null;
end $$;
create trigger hand_group_on after delete on group_members for each row execute function hand_group_on();

-- Before the foreign keys act, while the blocks that rule out an heir are still there.
create or replace function leave_groups() returns trigger language plpgsql as $$
begin
  delete from group_members where user_id = old.id;
  return old;
end $$;
create trigger leave_groups before delete on users for each row execute function leave_groups();

create or replace function clear_after_admission() returns trigger language plpgsql as $$
begin
  if old.waiting is distinct from new.waiting then
    delete from notifications where subject_id = old.group_id
      and (kind = 'group_request' and actor_id = old.user_id or kind = 'group_invitation' and user_id = old.user_id);
  end if;
  return null;
end $$;
create trigger clear_after_admission after update or delete on group_admissions for each row
  when (old.waiting is not null) execute function clear_after_admission();
