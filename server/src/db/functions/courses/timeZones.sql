-- PostgreSQL also takes "BST" or "GMT+1", which ignore summer time and mean other places to a phone.
create or replace function refuse_zone_abbreviation() returns trigger language plpgsql as $$
begin
  raise 'The time zone "%" is not the name of a place. Write it like Europe/London.', new.time_zone
    using errcode = 'check_violation';
end $$;
create trigger refuse_zone_abbreviation before insert or update of time_zone on courses for each row
  when (new.time_zone !~ '/' and new.time_zone <> 'UTC')
  execute function refuse_zone_abbreviation();

-- Trying a name is instant, where pg_timezone_names reads every zone's file.
create or replace function time_zone_or_utc(name text) returns text language plpgsql stable as $$
begin
  perform now() at time zone name;
  return case when name ~ '^\D+/\D+$|^Etc/GMT[+-]\d\d?$' then name else 'UTC' end;
exception when invalid_parameter_value then
  return 'UTC';
end $$;
