-- Where the score log stood when the rules last found that every score of this line had been taken away.
alter table round_players add column emptied_seq bigint not null default 0;

with cleared as materialized (
  select player_id, max(seq) as seq from score_writes group by player_id having bool_or(cleared))
update round_players set emptied_seq = seq from cleared where id = player_id and not has_score(player_id);
