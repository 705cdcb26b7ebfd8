-- The id of a duplicate leads to the course that it was merged into, since links and phones still hold it.
create table merged_courses (
  id uuid primary key,
  course_id uuid not null references courses on delete cascade
);
create index on merged_courses (course_id);
