-- Lists draw each course from its lines of play, and would otherwise unpack every hole's whole map to find them.
alter table holes add column line_of_play jsonb generated always as (shapes -> 'line') stored;
