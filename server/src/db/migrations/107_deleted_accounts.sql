-- True of the nameless row that stands for a deleted account until its rounds have been erased.
alter table users add deleted boolean not null default false;
create index on users (id) where deleted;
