-- True once an account has taken this listed name.
alter table tournament_entries add column linked boolean not null default false;

-- after functions
-- The triggers hand on the groups of those who are suspended already.
update users set suspended = true where suspended;
