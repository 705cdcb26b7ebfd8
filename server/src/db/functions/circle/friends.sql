-- Each accepted friendship, once from either side.
create or replace view friends as
  select from_id as user_id, to_id as friend_id from friendships where status = 'accepted'
  union all
  select to_id, from_id from friendships where status = 'accepted';

-- A block hides both people from each other.
create or replace view hidden_users as
  select blocker_id as user_id, blocked_id as hidden_id from blocks
  union all
  select blocked_id, blocker_id from blocks;
