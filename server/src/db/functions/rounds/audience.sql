-- How much of a round a golfer may see, or null for none of it. Viewers with the same answer share one rendering.
-- A block stops one golfer watching the other. On a card or an event that they share, it hides only the other's words.
-- `r` is what ties the two together, as `round_audience_row` finds it.
create or replace function audience_by_ties(round uuid, viewer uuid, r record) returns jsonb
language plpgsql stable as $$
declare
  part text;
  blocked_ids uuid[];
begin
  if viewer = any(r.accounts) then
    part = 'player';
  elsif r.has_passes
    and round_markers(round, coalesce(r.tournament_id, round)) @> jsonb_build_array(jsonb_build_object('id', viewer)) then
    part = 'player';
  elsif r.tournament_id is not null and tournament_audience(r.tournament_id, viewer) is not null then
    part = 'entrant';
  elsif r.hidden && r.accounts then
    return null;
  else
    -- The owner made the link, so it shows their line, and any other that its player shows to friends.
    if r.has_passes and holds_pass('round', round, viewer) then
      return jsonb_build_object('role', 'watcher', 'friendIds', array(
        select id from users where id = any(r.hosts)
          and (id = r.owner_id or id = any(r.friend_ids) or shows_rounds and (id = any(r.hiding)) is not true)
        order by id));
    end if;
    return case when r.is_tagged or r.friend_ids is not null and r.visibility = 'circle' and r.tournament_id is null
      then jsonb_build_object('role', 'watcher', 'friendIds', r.friend_ids) end;
  end if;

  if r.hidden <> '{}' then
    -- A visitor signs with the name of a line, so they are hidden with whoever that name is from.
    blocked_ids = array(
      select writer from (
        select unnest(array[user_id, named_by, tee_named_by, author_id]) as writer
        from round_players p left join score_writes w on w.player_id = p.id where p.round_id = round
        union select author_id from call_writes where round_id = round
        offset 0) writers -- Keeps the condition from being tried on every write.
      where r.hidden && (writer || array(
        select coalesce(p.user_id, p.named_by) from marker_lines m join round_players p on p.id = m.player_id
        where m.holder_id = writer and m.subject_id = coalesce(r.tournament_id, round)
          and not exists (select from users where id = writer)))
      order by writer);
  end if;
  if coalesce(blocked_ids, '{}') = '{}' then
    return jsonb_build_object('role', part);
  end if;
  return jsonb_build_object('role', part, 'blocks', jsonb_build_object(
    'viewerId', viewer, 'userIds', blocked_ids,
    'guestLineIds', array(
      select id from round_players where round_id = round and user_id is null and named_by = any(blocked_ids) order by id),
    'teeLineIds', array(select id from round_players where round_id = round and tee_named_by = any(blocked_ids) order by id)));
end $$;

-- In plain SQL, so that a statement which asks for many viewers takes this query in and starts it only once.
create or replace function round_audience_row(round uuid, viewer uuid) returns setof jsonb language sql stable as $$
  select audience_by_ties(round, viewer, ties) from (
    select owner_id, tournament_id, visibility, has_passes, accounts, hosts, hiding, friend_ids, is_tagged,
      array(select hidden_id from hidden_users where user_id = viewer) as hidden
    from rounds r,
      lateral (
        select array_agg(user_id) || owner_id as accounts,
          array_agg(user_id) || owner_id || array(select organiser_id from tournaments where id = r.tournament_id) as hosts,
          array_agg(coalesce(user_id, owner_id)) filter (where shown) as showing,
          array_agg(user_id) filter (where shown is not true) as hiding
        from round_players where round_id = round) lines,
      lateral (
        select array_agg(friend_id order by friend_id) as friend_ids, bool_or(tagger_id is not null) as is_tagged
        from friends f left join round_tags t on t.round_id = round and t.user_id = viewer and tagger_id = friend_id
        where f.user_id = viewer and friend_id = any(hosts) and (viewer = any(accounts)) is not true
          and (tagger_id is not null
               or friend_id = any(showing) and (friend_id = any(hiding)) is not true
                 and (select shows_rounds from users where id = friend_id))) circle
    where r.id = round) ties
$$;

create or replace function round_audience(round uuid, viewer uuid) returns jsonb language plpgsql stable as $$
begin
  return (select * from round_audience_row(round, viewer));
end $$;

create or replace function can_see_round(round uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return round_audience(round, viewer) is not null;
end $$;
