-- The rules' registry says which games there are, so a new one needs no migration.
alter table rounds drop constraint rounds_game_check;
alter table tournaments drop constraint tournaments_format_check;
