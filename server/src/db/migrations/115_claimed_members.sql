-- Set on a member's entries when their typed name is given to an account. Unlinking one of these takes the member back.
alter table tournament_entries add claimed_with_member boolean not null default false;
