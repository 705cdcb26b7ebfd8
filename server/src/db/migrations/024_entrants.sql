-- Whether a line has a score, counted or held, that no later write has taken away. The rules' `settleHole` decides which
-- score counts; this never denies one that does.
create function has_score(line uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from score_writes w where w.player_id = line and not w.cleared and not exists (
      select from score_writes later
      where later.player_id = line and later.number = w.number and later.seq > w.seq and (w.held or not later.held)
        and (later.correction
             or coalesce(w.write_id = any(later.replaces), later.author_id is not distinct from w.author_id))));
end $$;

create or replace function follow_entrant_index() returns trigger language plpgsql as $$
begin
  update round_players p set index = new.handicap_index from tournament_entries e
  where e.user_id = new.id and p.entry_id = e.id and e.declared_index is null and not p.finished and not has_score(p.id);
  return null;
end $$;

-- What a golfer with no index typed on joining. Unlike the organiser's `declared_index`, it gives way to an index.
alter table tournament_entries add column typed_index numeric(4, 1) check (typed_index between -10 and 54);
