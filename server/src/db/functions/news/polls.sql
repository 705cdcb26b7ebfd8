create or replace function count_votes() returns trigger language plpgsql as $$
begin
  if tg_op = 'TRUNCATE' then
    delete from poll_counts;
  end if;
  if tg_op in ('UPDATE', 'DELETE') then
    update poll_counts set count = count - 1 where item_id = old.item_id and choice = old.choice;
  end if;
  if tg_op in ('INSERT', 'UPDATE') then
    insert into poll_counts values (new.item_id, new.choice, 1)
    on conflict (item_id, choice) do update set count = poll_counts.count + 1;
  end if;
  return null;
end $$;
create trigger count_votes after insert or update or delete on poll_votes for each row execute function count_votes();
create trigger clear_votes after truncate on poll_votes execute function count_votes();
