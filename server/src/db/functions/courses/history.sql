create or replace view standing_changes as
  select * from course_changes c where action <> 'undid' and not exists (select from course_changes where undoes = c.id);

create or replace function voice_of(golfer uuid, thing uuid) returns uuid language sql stable as $$
  select voice from course_changes where user_id = golfer and subject_id = thing limit 1
$$;

create or replace function last_listing(kind text, thing uuid) returns course_changes language sql stable as $$
  select * from course_changes where subject = kind and subject_id = thing and action = 'listed' order by id desc limit 1
$$;

create or replace function complete_course_change() returns trigger language plpgsql as $$
begin
  if new.user_id is not null then
    new.voice = coalesce(voice_of(new.user_id, new.subject_id), gen_random_uuid());
  end if;
  if new.subject = 'tee' then
    select coalesce(jsonb_object_agg(figure, value), '{}') into new.was
    from tee_figures where tee_id = new.subject_id and new.figures ? figure;
  end if;
  return new;
end $$;
create trigger complete_course_change before insert on course_changes for each row execute function complete_course_change();

-- A row may still lose its golfer with their account, or move when two courses are merged.
create or replace function refuse_rewritten_history() returns trigger language plpgsql as $$
begin
  raise 'The history of courses is never changed. Use undo_course_change instead.';
end $$;
create trigger refuse_rewritten_history
  before delete or update of subject, subject_id, source, voice, action, figures, was, agreed, made_from, undoes, created_at
  on course_changes for each row execute function refuse_rewritten_history();

create or replace view course_history as
  select h.id as change, h.created_at, c.name as course, h.subject,
    case when h.subject = 'tee' then (last_listing('tee', h.subject_id)).figures #>> '{name, name}' end as tee,
    h.source, u.display_name as golfer, h.action, h.figures, h.was, h.undoes,
    exists (select from course_changes where undoes = h.id) as undone, h.user_id as golfer_id, h.course_id
  from course_changes h left join courses c on c.id = h.course_id left join users u on u.id = h.user_id;

create or replace view proposed_corrections as
  select p.id as proposal, c.name as course, t.name as tee, t.gender, p.figure, p.shown, p.value as proposed,
    p.source = 'editor' as needs_editor, p.backers, p.against, h.created_at as first_proposed, h.user_id as golfer_id
  from tee_proposals p join tee_sets t on t.id = p.tee_id join courses c on c.id = t.course_id
    join course_changes h on h.id = p.change_id
  where c.listed and t.owner_id is null;

-- Either way the figure becomes the editor's.
create or replace function settle_proposal(proposal uuid, accept boolean) returns void language plpgsql as $$
begin
  insert into course_changes (course_id, subject, subject_id, source, action, figures)
  select t.course_id, 'tee', t.id, 'editor', 'gave', jsonb_build_object(figure, case when accept then value else shown end)
  from tee_proposals p join tee_sets t on t.id = p.tee_id where p.id = proposal;
  if not found then
    raise 'There is no open proposal %.', proposal;
  end if;
end $$;

-- What the directory gave, and the card that a history starts from, are not changes to undo.
create or replace function undo_changes(changes bigint[]) returns bigint language sql as $$
  with undone as (
    insert into course_changes (course_id, subject, subject_id, source, action, undoes)
    select course_id, subject, subject_id, 'editor', 'undid', id from standing_changes
    where id = any (changes) and (num_nonnulls(voice, made_from) > 0 or (source, action) = ('editor', 'gave'))
      or made_from && changes
    order by id
    returning 1)
  select count(*) from undone
$$;

create or replace function undo_course_change(change bigint) returns void language plpgsql as $$
begin
  if undo_changes(array[change]) = 0 then
    raise 'There is no change % that can be undone.', change;
  end if;
end $$;

create or replace function undo_course_changes_by(golfer uuid) returns bigint language sql as $$
  select undo_changes(array(select id from course_changes where user_id = golfer))
$$;

create or replace function undo_golfers_changes_to(thing uuid) returns bigint language sql as $$
  select undo_changes(array(select id from course_changes where thing in (subject_id, course_id) and source = 'golfer'))
$$;
