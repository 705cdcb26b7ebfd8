create or replace function takes_part_in_series(asked uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from series_members where series_id = asked and user_id = viewer)
    or exists (select from series where id = asked and viewer in (organiser_id, second_organiser_id))
    or exists (select from tournaments t join tournament_entries e on e.tournament_id = t.id
               where t.series_id = asked and e.user_id = viewer);
end $$;

-- A group follows a series while one of its organisers is a member. A block with anyone in the series hides it there.
create or replace function can_see_series(asked uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  if takes_part_in_series(asked, viewer) or holds_pass('series', asked, viewer) then
    return true;
  end if;
  return exists (
    select from series s join group_members g on g.group_id = s.group_id and g.user_id = viewer
    where s.id = asked
      and exists (select from group_members where group_id = s.group_id and user_id in (s.organiser_id, s.second_organiser_id))
      and not exists (select from hidden_users where user_id = viewer and takes_part_in_series(asked, hidden_id)));
end $$;
create trigger end_passes after delete on series for each row execute function end_passes('series');

-- The member whom an entry stands for: the one with its account, or the only one with its typed name.
create or replace function member_entered_as(event uuid, account uuid, typed text) returns uuid language plpgsql as $$
begin
  return (
    select (array_agg(m.id))[1]
    from tournaments t join series_members m on m.series_id = t.series_id left join users u on u.id = m.user_id
    where t.id = event and (m.user_id = account or lower(coalesce(u.display_name, m.name)) = lower(typed))
    having count(*) = 1
    except select member_id from tournament_entries where tournament_id = event and gone is null and account is null);
end $$;

-- The handicap that a series gives a member: the one typed for them, or where a championship fixes indexes, the one that
-- their account was first entered on, or else has now.
create or replace function series_handicap(member uuid) returns numeric language plpgsql stable as $$
begin
  return (
    select coalesce(m.declared_index, case when s.scoring = 'total' and s.options @> '{"fixedIndexes": true}' then coalesce((
        select coalesce(e.declared_index, p.declared_index, p.index)
        from tournament_entries e left join round_players p on p.entry_id = e.id
        where e.member_id = m.id and u.id is not null order by e.seq limit 1), u.playing_index) end)
    from series_members m join series s on s.id = m.series_id left join users u on u.id = m.user_id where m.id = member);
end $$;

create or replace function recognise_member() returns trigger language plpgsql as $$
begin
  if exists (select from tournaments where id = new.tournament_id and series_id is not null) then
    new.member_id = member_entered_as(new.tournament_id, new.user_id, new.name);
  end if;
  return new;
end $$;
create trigger recognise_member before insert or update of user_id, name on tournament_entries
  for each row when (new.member_id is null) execute function recognise_member();

-- However a member comes to be entered. Triggers fire in the order of their names, so this follows `recognise_member`.
create or replace function take_series_handicap() returns trigger language plpgsql as $$
begin
  new.declared_index = series_handicap(new.member_id);
  return new;
end $$;
create trigger take_series_handicap before insert on tournament_entries
  for each row when (new.member_id is not null and new.declared_index is null) execute function take_series_handicap();
