alter table users
  add column club_index numeric(4, 1) check (club_index between -10 and 54),
  add column club_index_at timestamptz,
  add column whs_index numeric(4, 1) check (whs_index <= 54),
  add column chosen_index text not null default 'club' check (chosen_index in ('club', 'app', 'whs'));

-- What a golfer plays off: the index that they chose, or else the first that they have.
alter table users add column playing_index numeric(4, 1) generated always as (
  coalesce(case chosen_index when 'app' then handicap_index when 'whs' then whs_index end,
           club_index, handicap_index, whs_index)
) stored;
