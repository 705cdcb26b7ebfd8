-- Names that start with what was typed.
create index on users ((folded(display_name) collate "C"));
create index on groups ((folded(name) collate "C"));

-- So that a poll's result costs the same however many have voted. Only the trigger on poll_votes writes it.
create table poll_counts (
  item_id uuid not null references news_items on delete cascade,
  choice int not null,
  count int not null,
  primary key (item_id, choice)
);
insert into poll_counts select item_id, choice, count(*) from poll_votes group by item_id, choice;
drop index poll_votes_item_id_choice_idx;

create function count_votes() returns trigger language plpgsql as $$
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
