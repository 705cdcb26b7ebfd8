-- Gives a group to its longest-standing member who can sign in and whom `former` has not blocked. False with none.
create or replace function pass_group_on(passed uuid, former uuid) returns boolean language plpgsql as $$
declare
  heir uuid;
begin
  perform from groups where id = passed for no key update;
  select user_id into heir from group_members join users on users.id = user_id
  where group_id = passed and not suspended
    and not exists (select from blocks where blocker_id = former and blocked_id = user_id)
  order by joined_at, user_id limit 1;
  if heir is null then
    return false;
  end if;
  update groups set owner_id = heir where id = passed;
  update group_admissions a set waiting = null where group_id = passed
    and (waiting = 'invited' or exists (select from hidden_users h where h.user_id = heir and hidden_id = a.user_id));
  return true;
end $$;

-- A group whose owner leaves it with no heir closes.
create or replace function hand_group_on() returns trigger language plpgsql as $$
begin
  perform from groups where id = old.group_id for no key update;
  if not exists (select from groups where id = old.group_id and coalesce(owner_id, old.user_id) = old.user_id) then
    return null;
  end if;
  if not pass_group_on(old.group_id, old.user_id) then
    delete from groups where id = old.group_id;
  end if;
  return null;
end $$;
create trigger hand_group_on after delete on group_members for each row execute function hand_group_on();

-- Lifting a suspension can give an heir to a group that had none.
create or replace function relieve_suspended_owners() returns trigger language plpgsql as $$
begin
  perform pass_group_on(g.id, owner_id) from group_members join groups g on g.id = group_id
  where user_id = new.id and (select suspended from users where id = owner_id) order by g.id;
  return null;
end $$;
create trigger relieve_suspended_owners after update of suspended on users
  for each row execute function relieve_suspended_owners();

-- Before the foreign keys act, while the blocks that rule out an heir are still there.
create or replace function leave_groups() returns trigger language plpgsql as $$
begin
  delete from group_members where user_id = old.id;
  return coalesce(new, old);
end $$;
create trigger leave_groups before delete or update of deleted on users
  for each row execute function leave_groups();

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
