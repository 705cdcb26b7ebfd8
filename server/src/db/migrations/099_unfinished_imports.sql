-- True from an import's first batch, or its undoing's, until the golfer's handicap has been worked out.
alter table round_imports add unfinished boolean not null default false;
create index on round_imports (id) where unfinished;
