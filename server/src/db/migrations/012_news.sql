-- The editor writes these two tables by hand, so their checks refuse what the app could not show.
create table news_items (
  id uuid primary key default gen_random_uuid(),
  type text not null check (type in ('article', 'album', 'video', 'poll', 'quiz')),
  category text not null check (category in ('breaking', 'soft', 'events', 'pro_events')),
  title text not null check (length(title) between 1 and 200),
  body text check (length(body) <= 50000),
  media_urls text[] not null default '{}'
    check (cardinality(media_urls) <= 50 and array_position(media_urls, null) is null),
  options text[] not null default '{}' check (array_position(options, null) is null),
  published_at timestamptz not null default now() check (isfinite(published_at)),
  sample boolean not null default false,
  constraint albums_and_videos_need_media check (type not in ('album', 'video') or cardinality(media_urls) > 0),
  constraint only_polls_have_2_to_10_options
    check (case when type = 'poll' then cardinality(options) between 2 and 10 else options = '{}' end)
);
create index on news_items (published_at, id);
create index on news_items (category, published_at, id);
create index on news_items (type, published_at, id);

create table quiz_questions (
  item_id uuid not null references news_items on delete cascade,
  number int not null check (number between 1 and 50),
  prompt text not null check (length(prompt) between 1 and 500),
  options text[] not null check (cardinality(options) between 2 and 10 and array_position(options, null) is null),
  answer text not null,
  primary key (item_id, number),
  constraint answer_is_one_of_the_options check (answer = any (options))
);

create table poll_votes (
  item_id uuid not null references news_items on delete cascade,
  user_id uuid not null references users on delete cascade,
  choice int not null,
  primary key (item_id, user_id)
);
create index on poll_votes (item_id, choice);
create index on poll_votes (user_id);

-- A golfer's best attempt only.
create table quiz_attempts (
  item_id uuid not null references news_items on delete cascade,
  user_id uuid not null references users on delete cascade,
  score int not null,
  primary key (item_id, user_id)
);
create index on quiz_attempts (user_id);

create table forum_threads (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  title text not null,
  created_at timestamptz not null default now()
);
create index on forum_threads (created_at, id);
create index on forum_threads (author_id);

create table forum_replies (
  id uuid primary key,
  thread_id uuid not null references forum_threads on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null,
  created_at timestamptz not null default now()
);
create index on forum_replies (thread_id, created_at, id);
create index on forum_replies (author_id);
