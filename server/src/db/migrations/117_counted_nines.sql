-- Null until its player says. A finished nine that they did not help to score waits for their word.
alter table round_players add nine_counts boolean;

update round_players p set nine_counts = true
where (result ->> 'thru')::int < 18 and exists (select from score_writes where player_id = p.id and author_id = p.user_id);

update round_players set result = result || '{"nine": null}' where nine_counts is null and result ->> 'nine' is not null;

-- A finished line with unplayed holes names its pick-ups, as both have null strokes.
update round_players p
set result = result || jsonb_build_object('pickUps', array(
  select number from (
    select distinct on (number) number, picked_up from score_writes where player_id = p.id and not held
    order by number, seq desc) latest
  where picked_up and result -> 'strokes' ->> (number - (result -> 'numbers' ->> 0)::int) is null))
where (result ->> 'thru')::int < jsonb_array_length(result -> 'numbers') and result ->> 'gross' is null;
