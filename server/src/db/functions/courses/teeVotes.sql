-- Which of golfers' figures everyone sees. It is decided here, so that the editor's undo replays the very same rule.

create or replace view tee_dissent as
  select v.*, f.value as shown, f.source from tee_votes v join tee_figures f using (tee_id, figure) where v.value <> f.value;

-- `against` counts those who have backed the figure that is showing since the proposal was made.
create or replace view tee_proposals as
  select p.*, md5(figure || proposer || change_id)::uuid as id,
    (select count(*) from tee_votes v
     where (v.tee_id, v.figure, v.value) = (p.tee_id, p.figure, p.shown) and v.change_id > p.change_id) as against
  from (select tee_id, figure, value, shown, source, count(*) as backers, min(change_id) as change_id,
          (array_agg(voice order by change_id))[1] as proposer
        from tee_dissent group by tee_id, figure, value, shown, source) p;

create or replace function cast_tee_vote(change course_changes, kind text, given jsonb) returns void language sql as $$
  insert into tee_votes values (change.subject_id, kind, change.voice, given, change.id)
  on conflict (tee_id, figure, voice) do update set value = given, change_id = change.id
$$;

-- Votes for the figure that gives way go with it, and the editor's word ends every proposal.
create or replace function show_figure(change course_changes, kind text, given jsonb, author uuid, mendable boolean)
returns void language sql as $$
  with earlier as (delete from tee_figures where tee_id = change.subject_id and figure = kind returning value)
  delete from tee_votes where tee_id = change.subject_id and figure = kind and value is distinct from given
    and (change.source = 'editor' or value in (table earlier));
  insert into tee_figures select change.subject_id, kind, given, change.source, author, mendable where given is not null;
$$;

create or replace function weigh_figure(change course_changes, kind text, given jsonb) returns void language plpgsql as $$
declare
  tee uuid := change.subject_id;
  card jsonb := figures_showing(tee) || jsonb_build_object(kind, given);
  showing tee_figures := (select f from tee_figures f where tee_id = tee and figure = kind);
  proposal tee_proposals;
begin
  if given is not null then
    if not figure_fits(kind, given, card) then
      return;
    end if;
    perform cast_tee_vote(change, kind, given);
  end if;
  if kind = 'pars' and exists (
    select from tee_figures where tee_id = tee and source = 'editor' and not figure_fits(figure, value, card)) then
    return;
  end if;

  if showing.value is null or showing.mendable and showing.author = change.voice then
    perform show_figure(change, kind, given, change.voice, true);
    return;
  end if;
  select * into proposal from tee_proposals where (tee_id, figure, value) = (tee, kind, given) and source <> 'editor';
  if found and (only_fills_gaps(showing.value, given) or proposal.backers >= greatest(2, (
    select count(*) from tee_votes where (tee_id, figure, value) = (tee, kind, showing.value)))) then
    perform show_figure(change, kind, given, proposal.proposer, false);
  end if;
end $$;

create or replace function apply_tee_change(change course_changes) returns void language plpgsql as $$
declare
  tee uuid := change.subject_id;
  kind text;
  given jsonb;
begin
  if change.action = 'listed' then
    delete from tee_figures where tee_id = tee;
    delete from tee_votes where tee_id = tee;
  elsif change.action = 'withdrew' then
    delete from tee_votes where tee_id = tee and voice = change.voice
      and figure in (select figure from tee_dissent where tee_id = tee and voice = change.voice);
  elsif change.action = 'confirmed' then
    update tee_figures set mendable = false
    where tee_id = tee and mendable and value = change.agreed -> figure and author <> change.voice;
  end if;
  perform cast_tee_vote(change, figure, value) from tee_figures where tee_id = tee and value = change.agreed -> figure;

  for kind, given in
    select figure, nullif(change.figures -> figure, 'null') from tee_figure_kinds where change.figures ? figure order by turn
  loop
    if change.voice is null then
      perform show_figure(change, kind, given, null, false);
    else
      perform weigh_figure(change, kind, given);
    end if;
    delete from tee_figures where tee_id = tee and source <> 'editor' and not figure_fits(figure, value, figures_showing(tee));
  end loop;
end $$;

-- A tee is as confirmed as its least confirmed figure from a golfer. Whoever disputes any of it confirms none.
create or replace function count_confirmations(tee uuid) returns bigint language sql stable as $$
  select count(v.voice) from tee_figures f
    left join tee_votes v on (v.tee_id, v.figure) = (f.tee_id, f.figure) and v.voice is distinct from f.author
      and v.voice not in (select voice from tee_dissent where tee_id = tee)
  where f.tee_id = tee group by f.figure, f.source order by f.source = 'golfer' desc, 1 limit 1
$$;

create or replace function settle_tee(tee uuid) returns void language sql as $$
  update tee_sets set
    (name, gender, pars, stroke_indexes, course_rating, slope, front_rating, front_slope, back_rating, back_slope,
     lengths, length_unit) = (
      select name, gender, pars, stroke_indexes, course_rating, slope, front_rating, front_slope, back_rating, back_slope,
        lengths, coalesce(length_unit, tee_sets.length_unit)
      from jsonb_populate_record(null::tee_sets, (
        select jsonb_object_agg(key, field.value) from tee_figures f, jsonb_each(f.value) field where tee_id = tee))),
    source = (select source from tee_figures where tee_id = tee
              order by array_position('{golfer, editor, directory}', source) limit 1),
    confirmations = count_confirmations(tee),
    revision = revision + 1
  where id = tee;

  -- A proposer needs their own copy only until everyone sees its figures.
  delete from tee_sets own using tee_sets t
  where t.id = tee and own.course_id = t.course_id
    and lower(own.name) = lower(t.name) and own.gender is not distinct from t.gender
    and own.owner_id in (select user_id from course_changes where subject_id = tee and action = 'gave')
    and figures_of(t) || (figures_of(own) - 'name') = figures_of(t);
$$;

-- A tee whose sharing is undone goes back to the golfer who typed it, unless the editor's figures make a tee without it.
create or replace function replay_tee(tee uuid) returns void language plpgsql as $$
declare
  listing course_changes := last_listing('tee', tee);
  change course_changes;
begin
  delete from tee_figures where tee_id = tee;
  delete from tee_votes where tee_id = tee;
  if not exists (select from standing_changes where id = listing.id) and not array(
    select jsonb_object_keys(figures) from standing_changes
    where subject = 'tee' and subject_id = tee and id > listing.id and source = 'editor') @> '{name, pars}' then
    delete from tee_sets where id = tee and listing.user_id is null;
    update tee_sets set owner_id = listing.user_id, source = 'golfer', confirmations = 0 where id = tee;
    return;
  end if;
  for change in select * from standing_changes where subject = 'tee' and subject_id = tee and id >= listing.id order by id loop
    perform apply_tee_change(change);
  end loop;
  perform settle_tee(tee);
end $$;

create or replace function follow_tee_change() returns trigger language plpgsql as $$
begin
  perform from tee_sets t join courses c on c.id = t.course_id
  where t.id = new.subject_id and t.owner_id is null and c.listed for no key update of t;
  if not found then
    return null;
  elsif new.action = 'undid' then
    perform replay_tee(new.subject_id);
  else
    perform apply_tee_change(new);
    perform settle_tee(new.subject_id);
  end if;
  return null;
end $$;
create trigger follow_tee_change after insert on course_changes for each row when (new.subject = 'tee')
  execute function follow_tee_change();

-- Where one golfer stands on a listed tee. A proposal is put to them until they answer, or more are against it than for.
create or replace function tee_standing(tee uuid, viewer uuid) returns jsonb language plpgsql stable as $$
declare
  own uuid := voice_of(viewer, tee);
begin
  return (
    select jsonb_build_object(
      'isAuthor', coalesce(bool_and(mendable and author is not distinct from own), false),
      'checked', coalesce(bool_and(v.value is not distinct from f.value), false),
      'proposes', coalesce(bool_or(v.value <> f.value), false),
      'asked', array(
        select jsonb_build_object('id', id, 'columns', value) from tee_proposals p
        where tee_id = tee and source <> 'editor' and against <= backers and figure_fits(figure, value, figures_showing(tee))
          and not exists (select from tee_votes where (tee_id, figure, voice) = (tee, p.figure, own) and change_id >= p.change_id)
        order by backers desc, change_id, figure limit 3))
    from tee_figures f left join tee_votes v on (v.tee_id, v.figure, v.voice) = (tee, f.figure, own)
    where f.tee_id = tee);
end $$;
