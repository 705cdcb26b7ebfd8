create table hole_tips (
  id uuid primary key,
  course_id uuid not null references courses on delete cascade,
  number int not null check (number between 1 and 18),
  author_id uuid not null references users on delete cascade,
  text text not null check (length(text) <= 500),
  helpful_count int not null default 0,
  created_at timestamptz not null default now()
);
create index on hole_tips (course_id, number);
create index on hole_tips (author_id);

create table tip_votes (
  tip_id uuid not null references hole_tips on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (tip_id, user_id)
);
create index on tip_votes (user_id);

alter table reviews
  add condition int check (condition between 1 and 5),
  add pace int check (pace between 1 and 5),
  add value int check (value between 1 and 5),
  add has_photos boolean not null default false;
-- Most reviews are stars alone, and a course's page reads past them.
create index on reviews (course_id) include (condition, pace, value) where coalesce(condition, pace, value) is not null;
create index on reviews (course_id, created_at) where has_photos;

alter table media
  drop constraint media_audience_check,
  add check (audience in ('public', 'course', 'avatar', 'private')),
  -- Kept by triggers. With foreign keys, truncating reviews would cascade through avatars to every account.
  add tip_id uuid,
  add review_id uuid;
create index on media (tip_id) where tip_id is not null;
create index on media (review_id) where review_id is not null;
