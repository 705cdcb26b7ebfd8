-- `from_golfer` outlives `shared_by`, which goes with the account.
alter table courses
  add column from_golfer boolean not null default false,
  add column shared_by uuid references users on delete set null;
create index on courses (shared_by) where shared_by is not null;
create index on courses (time_zone, id) where listed;

alter table tee_sets
  -- `golfer` if any figure is a golfer's, and `directory` only while all are the directory's.
  add column source text not null default 'editor' check (source in ('directory', 'editor', 'golfer')),
  add column confirmations int not null default 0,
  -- The directory import and the history count it up, so a write that leaves it alone is the editor's.
  add column revision int not null default 0;

update tee_sets set source = 'golfer' where owner_id is not null or course_id in (select id from courses where not listed);

-- The directory's tee has an id that follows from its course. A figure that contradicts its sources is the editor's.
update tee_sets t set source = 'directory'
where owner_id is null and id = overlay(overlay(md5(course_id::text) placing '3' from 13) placing '8' from 17)::uuid
  and name = 'Standard' and num_nonnulls(gender, course_rating, lengths) = 0
  and not exists (
    select from course_sources, generate_subscripts(t.pars, 1) n where course_id = t.course_id group by n
    having not bool_or(facts -> 'pars' ->> (n - 1) = t.pars[n]::text)
      or not bool_or(facts -> 'strokeIndexes' ->> (n - 1) = t.stroke_indexes[n]::text)
        filter (where facts -> 'strokeIndexes' @> to_jsonb(t.stroke_indexes)));

-- The history of what everyone sees of a course. Rows are only ever added: an undo is one more.
create table course_changes (
  id bigint generated always as identity primary key,
  course_id uuid references courses on delete set null,
  subject text not null,
  subject_id uuid not null,
  source text not null check (source in ('directory', 'editor', 'golfer')),
  user_id uuid references users on delete set null,
  -- Stands for one account on one subject, so that accounts are still told apart once they are deleted.
  voice uuid,
  action text not null,
  figures jsonb not null default '{}',
  was jsonb not null default '{}',
  -- Figures already showing that the golfer went along with. They back those figures, and can never set one.
  agreed jsonb not null default '{}',
  undoes bigint unique references course_changes,
  created_at timestamptz not null default now()
);
create index on course_changes (course_id);
create index on course_changes (subject_id, id);
create index on course_changes (user_id, created_at);

-- The next two tables follow from the history, and are worked out again after an undo.
create table tee_figures (
  tee_id uuid references tee_sets on delete cascade,
  figure text,
  value jsonb not null,
  source text not null,
  author uuid,
  mendable boolean not null,
  primary key (tee_id, figure)
);

create table tee_votes (
  tee_id uuid references tee_sets on delete cascade,
  figure text,
  voice uuid,
  value jsonb not null,
  change_id bigint not null,
  primary key (tee_id, figure, voice)
);

-- A reported course or tee has no one author.
alter table reports alter column author_id drop not null;
