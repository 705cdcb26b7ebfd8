-- Each span from a finish to the reopening that followed it.
alter table tournaments add earlier_finishes tstzrange[] not null default '{}';
