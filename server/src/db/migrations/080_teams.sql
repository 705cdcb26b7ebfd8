-- Where the organiser chose no team size or allowance, each follows the teams until play starts.
alter table tournaments
  add play text,
  add options jsonb not null default '{}',
  add team_size int not null default 1 check (team_size between 1 and 4),
  add team_size_follows boolean not null default true,
  add allowance_follows boolean not null default false,
  -- For each match that the organiser decided, by its flight's id: an entry of the winning side, or null for a half.
  add walkovers jsonb not null default '{}';

alter table tournament_entries add team text check (length(team) between 1 and 60);
