-- For figures taken from a club's other cards, the golfers' changes that put them there. They are undone together.
alter table course_changes add column made_from bigint[];
create index on course_changes using gin (made_from) where made_from is not null;
