-- The limits that the operator has changed with set_limit().
create table limit_settings (
  name text primary key,
  most int not null check (most >= 0)
);

-- With its thumbnail. The size of a file that is already stored is not known, and counts as nothing.
alter table media add column bytes bigint not null default 0;

create index on comments (author_id, post_id);
drop index comments_author_id_idx;
create index on forum_replies (author_id, thread_id);
drop index forum_replies_author_id_idx;
