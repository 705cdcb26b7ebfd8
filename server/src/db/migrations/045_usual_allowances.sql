-- Null where nobody chose one, so that the round has the usual allowance for those who start it.
alter table rounds alter column allowance drop not null;

-- Only where that gives the figure that the round already has.
update rounds r set allowance = null where tournament_id is null and allowance = case
  when game = 'match' then (
    select case when count(*) > 2 then 90 else 100 end from round_players p
    where round_id = r.id and join_hole is null and (not retired or exists (select from score_writes where player_id = p.id)))
  when game = 'skins' then 100
  when game in ('stroke', 'stableford') then case when mode = 'fourball' then 85 else 95 end
end;
