-- `shown_since` is when an older account's lines first had the choice, so that a round which a phone has kept since
-- before then is seen by nobody new either.
alter table users add column shows_rounds boolean not null default true, add column shown_since timestamptz default now();
alter table users alter column shown_since drop default;

alter table round_players
  -- Null where a partner never had the choice: hidden from their friends, yet still on their groups' boards.
  add column shown boolean default true,
  add column finished_at timestamptz,
  -- Who typed the guest's name and the tee's, since a block hides their words.
  add column named_by uuid references users on delete set null,
  add column tee_named_by uuid references users on delete set null,
  -- Only on a partner's line outside a tournament, so that friends' rounds page from an index whoever started them.
  add column round_started_at timestamptz;

alter table round_players disable trigger touch_rounds;
update round_players p set
  shown = case when p.guest_name <> 'Guest' and p.user_id is null then true end,
  named_by = case when p.user_id is null and r.tournament_id is null then r.owner_id end,
  round_started_at = case when p.user_id is not null and r.tournament_id is null then r.started_at end
from rounds r where r.id = p.round_id and (p.user_id = r.owner_id) is not true;
set constraints all immediate;
alter table round_players enable trigger touch_rounds;

create index on round_players (named_by) where named_by is not null;
create index on round_players (tee_named_by) where tee_named_by is not null;
create index on round_players (user_id, round_started_at, round_id) where shown and round_started_at is not null;
create index on round_players (user_id, round_id) where not shown;

create function date_line() returns trigger language plpgsql as $$
begin
  new.finished_at = case when new.finished then now() end;
  new.round_started_at = (
    select started_at from rounds where id = new.round_id and tournament_id is null and owner_id <> new.user_id);
  return new;
end $$;
create trigger date_new_line before insert on round_players for each row execute function date_line();
create trigger date_line before update of finished on round_players
  for each row when (old.finished <> new.finished) execute function date_line();

create function redate_lines() returns trigger language plpgsql as $$
begin
  update round_players set round_started_at = new.started_at where round_id = new.id and round_started_at is not null;
  return null;
end $$;
create trigger redate_lines after update of started_at on rounds
  for each row when (old.started_at <> new.started_at and new.tournament_id is null) execute function redate_lines();

-- How much of a round a golfer may see, or null for none of it. Viewers with the same answer share one rendering.
-- A block stops one golfer watching the other. On a card or an event that they share, it hides only the other's words.
create function round_audience(round uuid, viewer uuid) returns jsonb language plpgsql stable as $$
declare
  r record;
  part text;
  friend_ids uuid[];
  is_tagged boolean;
  blocked_ids uuid[];
begin
  select owner_id, tournament_id, visibility, lines.*,
    array(select hidden_id from hidden_users where user_id = viewer) as hidden into r
  from rounds, lateral (
    select array_agg(user_id) || owner_id as accounts,
      array_agg(coalesce(user_id, owner_id)) filter (where shown) as showing,
      array_agg(user_id) filter (where shown is not true) as hiding
    from round_players where round_id = round) lines
  where id = round;

  if viewer = any(r.accounts) then
    part = 'player';
  elsif r.tournament_id is not null and can_see_tournament(r.tournament_id, viewer) then
    part = 'entrant';
  elsif not found or r.hidden && r.accounts then
    return null;
  else
    if r.tournament_id is not null then
      r.accounts = r.accounts || (select organiser_id from tournaments where id = r.tournament_id);
    end if;
    select array_agg(friend_id order by friend_id), bool_or(tagger_id is not null) into friend_ids, is_tagged
    from friends f left join round_tags t on t.round_id = round and t.user_id = viewer and tagger_id = friend_id
    where f.user_id = viewer and friend_id = any(r.accounts)
      and (tagger_id is not null
           or friend_id = any(r.showing) and (friend_id = any(r.hiding)) is not true
             and (select shows_rounds from users where id = friend_id));
    return case when is_tagged or friend_ids is not null and r.visibility = 'circle' and r.tournament_id is null
      then jsonb_build_object('role', 'watcher', 'friendIds', friend_ids) end;
  end if;

  if r.hidden <> '{}' then
    blocked_ids = array(
      select distinct writer from round_players p left join score_writes w on w.player_id = p.id,
        unnest(array[user_id, named_by, tee_named_by, author_id]) writer
      where p.round_id = round and writer = any(r.hidden) order by writer);
  end if;
  if coalesce(blocked_ids, '{}') = '{}' then
    return jsonb_build_object('role', part);
  end if;
  return jsonb_build_object('role', part, 'blocks', jsonb_build_object(
    'viewerId', viewer, 'userIds', blocked_ids,
    'guestLineIds', array(select id from round_players where round_id = round and named_by = any(blocked_ids) order by id),
    'teeLineIds', array(select id from round_players where round_id = round and tee_named_by = any(blocked_ids) order by id)));
end $$;

create or replace function can_see_round(round uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return round_audience(round, viewer) is not null;
end $$;

-- A block changes who may score for whom, which is part of a round's set-up.
create function touch_shared_rounds() returns trigger language plpgsql as $$
declare
  one uuid = coalesce(new.blocker_id, old.blocker_id);
  other uuid = coalesce(new.blocked_id, old.blocked_id);
begin
  update rounds set version = version where id = any(array(
    select id from rounds where id = any(array(
      (select round_id from round_players where user_id = one union select id from rounds where owner_id = one)
      intersect
      (select round_id from round_players where user_id = other union select id from rounds where owner_id = other)))
    order by id for no key update));
  return null;
end $$;
create trigger touch_shared_rounds after insert or delete on blocks for each row execute function touch_shared_rounds();

create or replace view shared_totals as
  select line.id as player_id, line.user_id, r.started_at, totals.thru, totals.par, totals.gross, totals."toPar" as to_par
  from round_players line join rounds r on r.id = line.round_id join users u on u.id = line.user_id,
    jsonb_to_record(line.result) as totals (thru int, par int, gross int, "toPar" int)
  where line.finished and r.visibility = 'circle' and line.shown is not false and u.shows_rounds;

create trigger copy_shown_board_score after update of shown on round_players
  for each row when (new.finished and old.shown is distinct from new.shown) execute function copy_board_scores();

create function copy_golfers_board_scores() returns trigger language plpgsql as $$
begin
  delete from board_scores where user_id = new.id;
  insert into board_scores select * from shared_totals where user_id = new.id on conflict do nothing;
  return null;
end $$;
create trigger copy_board_scores after update of shows_rounds on users
  for each row when (old.shows_rounds <> new.shows_rounds) execute function copy_golfers_board_scores();
