-- The ids of lines merged into this one, under which a phone may still send scores.
alter table round_players add former_ids uuid[] not null default '{}';
