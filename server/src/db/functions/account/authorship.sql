-- What no foreign key takes from a deleted account, since the same columns can name a visitor.
create or replace function forget_author() returns trigger language plpgsql as $$
begin
  update score_writes set author_id = null where author_id = old.id;
  update call_writes set author_id = null where author_id = old.id;
  update stray_scores set author_id = null where author_id = old.id;
  delete from marker_lines where holder_id = old.id;
  return null;
end $$;
create trigger forget_author after delete on users for each row execute function forget_author();
